import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { runOrAlert } from "@/components/ui/dialog";
import { useAppStore } from "@/hooks/use-store";

const LABELS = { app: "Open system settings", alarms: "Open “Alarms & reminders”" };

/** Draws nothing where the system has no such page. */
export function SystemPageButton({ page }: { page: keyof typeof LABELS }): ReactElement | null {
  const open = useAppStore().reminders.systemPages[page];
  return (
    open && (
      <Button
        label={LABELS[page]}
        icon={ExternalLink}
        onPress={() => runOrAlert("The settings did not open", open)}
      />
    )
  );
}
