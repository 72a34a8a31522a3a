import { router, useLocalSearchParams } from "expo-router";
import History from "lucide-react-native/icons/history";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { DEADLINE_ICONS } from "@/components/deadlines/deadline-icons";
import { deadlineItems } from "@/components/deadlines/deadline-row";
import { EmptyView } from "@/components/ui/empty-view";
import { FilterPill } from "@/components/ui/filter-pill";
import { showOptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { listItem, ScreenList } from "@/components/ui/screen-content";
import { VehicleFilter } from "@/components/vehicles/vehicle-filter";
import { selectCompletedDeadlines } from "@/domain/agenda";
import { useHousehold, useRecord } from "@/hooks/use-store";
import { pluralize } from "@/lib/format";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES, type DeadlineType } from "@/registry/deadline-types";

const ALL_TYPES = "All types";

const TYPE_OPTIONS: SheetOption<DeadlineType | null>[] = [
  { value: null, label: ALL_TYPES, icon: LayoutGrid },
  ...DEADLINE_TYPES.map((type) => ({
    value: type,
    label: DEADLINE_TYPE_LABELS[type],
    icon: DEADLINE_ICONS[type],
  })),
];

export function HistoryScreen(): ReactElement {
  const vehicle = useRecord("vehicles", useLocalSearchParams<{ vehicle?: string }>().vehicle);
  const [type, setType] = useState<DeadlineType | null>(null);
  const completed = selectCompletedDeadlines(useHousehold().deadlines);
  const shown = completed.filter(
    (deadline) =>
      (!vehicle || deadline.vehicleId === vehicle.id) && (!type || deadline.type === type),
  );

  const nothing = listItem("nothing", () => (
    <EmptyView
      icon={History}
      title={completed.length > 0 ? "Nothing matches" : "No history yet"}
      message={
        completed.length > 0
          ? "Choose another vehicle or type above."
          : "Deadlines that you mark completed are kept here, with their attachments."
      }
    />
  ));
  return (
    <Screen
      header={
        <ScreenTitle title="History" caption={pluralize(shown.length, "completed deadline")} />
      }
      pinned={
        completed.length > 0 && (
          <View className="flex-row gap-2.5">
            <VehicleFilter
              vehicle={vehicle}
              onChange={(id) => router.setParams({ vehicle: id ?? undefined })}
            />
            <FilterPill
              purpose="Filter by type"
              value={type ? DEADLINE_TYPE_LABELS[type] : ALL_TYPES}
              isActive={type !== null}
              onPress={() => showOptionSheet("Filter by type", TYPE_OPTIONS, type, setType)}
            />
          </View>
        )
      }
    >
      <ScreenList
        items={shown.length > 0 ? deadlineItems(shown) : [nothing]}
        resetKey={`${vehicle?.id} ${type}`}
      />
    </Screen>
  );
}
