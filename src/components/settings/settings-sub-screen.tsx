import type { ReactElement, ReactNode } from "react";

import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import { goBack } from "@/navigation/routes";

interface SettingsSubScreenProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

/** The frame of a page that is one tap below Settings. */
export function SettingsSubScreen({ children, ...heading }: SettingsSubScreenProps): ReactElement {
  return (
    <Screen header={<ScreenTitle {...heading} onBack={goBack} />}>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
