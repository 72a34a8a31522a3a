import { groupBy } from "es-toolkit/array/groupBy";
import { router, useLocalSearchParams } from "expo-router";
import History from "lucide-react-native/icons/history";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactElement } from "react";

import { DEADLINE_HUES, DEADLINE_ICONS } from "@/components/deadlines/deadline-icons";
import { renderDeadlineRow } from "@/components/deadlines/deadline-row";
import { ExportHistoryButton } from "@/components/spreadsheets/spreadsheet-buttons";
import { Columns } from "@/components/ui/columns";
import { EmptyView } from "@/components/ui/empty-view";
import { FilterPill } from "@/components/ui/filter-pill";
import { showOptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenSectionList, type ListSection } from "@/components/ui/screen-section-list";
import { VehicleFilter } from "@/components/vehicles/vehicle-filter";
import { selectCompletedDeadlines } from "@/domain/agenda";
import { formatTotal, getTotal } from "@/domain/totals";
import { useHousehold, useRecord } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES, type DeadlineType } from "@/registry/deadline-types";
import type { Deadline } from "@/schema/current";

const ALL_TYPES = "All types";
const FILTER_WIDTH = 155;

const TYPE_OPTIONS: SheetOption<DeadlineType | null>[] = [
  { value: null, label: ALL_TYPES, icon: LayoutGrid },
  ...DEADLINE_TYPES.map((type) => ({
    value: type,
    label: DEADLINE_TYPE_LABELS[type],
    icon: DEADLINE_ICONS[type],
    hue: DEADLINE_HUES[type],
  })),
];

/** By the year of completion, which is when the money was spent. */
function groupByYear(completed: Deadline[], currency: string | null): ListSection<Deadline>[] {
  const years = groupBy(completed, ({ completedAt }) => completedAt?.slice(0, 4) ?? "");
  // An object lists keys that are numbers in rising order.
  return Object.entries(years)
    .reverse()
    .map(([year, data]) => ({
      key: year,
      title: year,
      summary: formatTotal(getTotal(data), currency),
      data,
    }));
}

function HistoryEmpty({ isFiltered }: { isFiltered: boolean }): ReactElement {
  return (
    <EmptyView
      icon={History}
      title={isFiltered ? "Nothing matches" : "No history yet"}
      message={
        isFiltered
          ? "Choose another vehicle or type above."
          : "Deadlines that you mark completed are kept here, with their attachments."
      }
    />
  );
}

export function HistoryScreen(): ReactElement {
  // Both filters are in the address, so that a link from a vehicle sets one and clears the other.
  const params = useLocalSearchParams<{ vehicle?: string; type?: string }>();
  const vehicle = useRecord("vehicles", params.vehicle);
  const type = DEADLINE_TYPES.find((known) => known === params.type) ?? null;
  const { deadlines, settings } = useHousehold();
  const completed = selectCompletedDeadlines(deadlines);
  const shown = completed.filter(
    (deadline) =>
      (!vehicle || deadline.vehicleId === vehicle.id) && (!type || deadline.type === type),
  );

  const filters = (
    <Columns minWidth={FILTER_WIDTH}>
      <VehicleFilter
        includesSold
        vehicle={vehicle}
        onChange={(id) => router.setParams({ vehicle: id ?? undefined })}
      />
      <FilterPill
        purpose="Filter by type"
        value={type ? DEADLINE_TYPE_LABELS[type] : ALL_TYPES}
        isActive={type !== null}
        onPress={() =>
          showOptionSheet("Filter by type", TYPE_OPTIONS, type, (chosen) =>
            router.setParams({ type: chosen ?? undefined }),
          )
        }
      />
    </Columns>
  );
  return (
    <Screen
      header={
        <>
          <ScreenTitle title="History" caption={pluralize(shown.length, "completed deadline")} />
          {shown.length > 0 && <ExportHistoryButton shown={shown} />}
        </>
      }
      pinned={completed.length > 0 && filters}
    >
      <ScreenSectionList
        sections={groupByYear(shown, settings.currency)}
        renderItem={renderDeadlineRow}
        footer={shown.length === 0 && <HistoryEmpty isFiltered={completed.length > 0} />}
        resetKey={`${vehicle?.id} ${type}`}
      />
    </Screen>
  );
}
