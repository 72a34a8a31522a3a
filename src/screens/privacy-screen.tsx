import type { ReactElement } from "react";

import { SettingsSubScreen } from "@/components/settings/settings-sub-screen";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { PRIVACY_SECTIONS } from "@/registry/privacy";

export function PrivacyScreen(): ReactElement {
  return (
    <SettingsSubScreen title="Privacy">
      {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
        <Card key={title} title={title} className="gap-3">
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </SettingsSubScreen>
  );
}
