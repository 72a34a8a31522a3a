import { router, useLocalSearchParams } from "expo-router";
import History from "lucide-react-native/icons/history";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { DEADLINE_ICONS } from "@/components/deadlines/deadline-icons";
import { deadlineLines } from "@/components/deadlines/deadline-row";
import { BlankSlate } from "@/components/ui/blank-slate";
import { choose, type Choice } from "@/components/ui/choice-sheet";
import { FilterPill } from "@/components/ui/filter-pill";
import { Page, PageTitle } from "@/components/ui/page";
import { line, ListBody } from "@/components/ui/page-body";
import { VehicleFilter } from "@/components/vehicles/vehicle-filter";
import { completedDeadlines } from "@/domain/agenda";
import { useHousehold, useRecord } from "@/hooks/use-tracker";
import { countOf } from "@/lib/format";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES, type DeadlineType } from "@/registry/deadline-types";

const EVERY_TYPE = "All types";

const TYPE_CHOICES: Choice<DeadlineType | null>[] = [
  { value: null, label: EVERY_TYPE, icon: LayoutGrid },
  ...DEADLINE_TYPES.map((type) => ({
    value: type,
    label: DEADLINE_TYPE_LABELS[type],
    icon: DEADLINE_ICONS[type],
  })),
];

export function HistoryPage(): ReactElement {
  const vehicle = useRecord("vehicles", useLocalSearchParams<{ vehicle?: string }>().vehicle);
  const [type, setType] = useState<DeadlineType | null>(null);
  const completed = completedDeadlines(useHousehold().deadlines);
  const shown = completed.filter(
    (deadline) =>
      (!vehicle || deadline.vehicleId === vehicle.id) && (!type || deadline.type === type),
  );

  const nothing = line("nothing", () => (
    <BlankSlate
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
    <Page
      header={<PageTitle title="History" caption={countOf(shown.length, "completed deadline")} />}
      pinned={
        completed.length > 0 && (
          <View className="flex-row gap-2.5">
            <VehicleFilter
              vehicle={vehicle}
              onChange={(id) => router.setParams({ vehicle: id ?? undefined })}
            />
            <FilterPill
              purpose="Filter by type"
              value={type ? DEADLINE_TYPE_LABELS[type] : EVERY_TYPE}
              isNarrowed={type !== null}
              onPress={() => choose("Filter by type", TYPE_CHOICES, type, setType)}
            />
          </View>
        )
      }
    >
      <ListBody
        lines={shown.length > 0 ? deadlineLines(shown) : [nothing]}
        startsOver={`${vehicle?.id} ${type}`}
      />
    </Page>
  );
}
