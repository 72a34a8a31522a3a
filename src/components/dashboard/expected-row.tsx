import type { ReactElement } from "react";
import { View } from "react-native";

import { DEADLINE_ICONS } from "@/components/deadlines/deadline-icons";
import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { VehicleLabel } from "@/components/vehicles/vehicle-label";
import { formatDay } from "@/domain/calendar";
import type { ExpectedRepeat } from "@/domain/forecast";
import { useCurrency } from "@/hooks/use-currency";
import { useRecord } from "@/hooks/use-store";
import { formatAmount } from "@/lib/format";
import { goTo } from "@/navigation/routes";

/** It opens the deadline that it comes from, and its icon has no tint, since it is no record. */
export function ExpectedRow({ repeat }: { repeat: ExpectedRepeat }): ReactElement {
  const { source, dueDate, amount } = repeat;
  const vehicle = useRecord("vehicles", source.vehicleId);
  const currency = useCurrency();
  return (
    <ListRow
      leading={<IconTile icon={DEADLINE_ICONS[source.type]} />}
      title={source.title}
      status={<Tag>Expected</Tag>}
      onPress={() => goTo.deadline(source.id)}
    >
      <AppText variant="caption" color="ink-soft">
        {vehicle && <VehicleLabel vehicle={vehicle} />}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="caption">{formatDay(dueDate)}</AppText>
        {amount !== null && (
          <AppText variant="tag" color="ink" className="max-w-full">
            {formatAmount(amount, currency)}
          </AppText>
        )}
      </View>
    </ListRow>
  );
}
