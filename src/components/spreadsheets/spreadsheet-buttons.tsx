import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileDown from "lucide-react-native/icons/file-down";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { runOrAlert } from "@/components/ui/dialog";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { useAppStore } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";
import type { Deadline } from "@/schema/current";

const IMPORT = { label: "Import spreadsheet", icon: FileDown };
const EXPORT = { label: "Export spreadsheet", icon: FileSpreadsheet };
const NOT_EXPORTED = "Nothing was exported";
export const NOT_IMPORTED = "Nothing was imported";

function usePickSheet(): () => Promise<void> {
  const { spreadsheets } = useAppStore();
  return () =>
    runOrAlert(NOT_IMPORTED, async () => (await spreadsheets.pick()) && goTo.importPreview());
}

export function ImportButton(): ReactElement {
  return <Button {...IMPORT} onPress={usePickSheet()} />;
}

export function ExportHistoryButton({ shown }: { shown: readonly Deadline[] }): ReactElement {
  const { spreadsheets } = useAppStore();
  return (
    <Button
      label="Export"
      accessibilityLabel={EXPORT.label}
      icon={EXPORT.icon}
      shape="pill"
      onPress={() => runOrAlert(NOT_EXPORTED, () => spreadsheets.exportSpreadsheet(shown))}
    />
  );
}

export function SpreadsheetMenu(): ReactElement {
  const { exportSpreadsheet, exportCalendar } = useAppStore().spreadsheets;
  return (
    <MenuGroup title="Import and export">
      <MenuRow {...IMPORT} onPress={usePickSheet()} />
      <MenuRow {...EXPORT} onPress={() => runOrAlert(NOT_EXPORTED, exportSpreadsheet)} />
      <MenuRow
        icon={CalendarDays}
        label="Export calendar"
        value="Does not follow later changes"
        onPress={() => runOrAlert(NOT_EXPORTED, exportCalendar)}
      />
    </MenuGroup>
  );
}
