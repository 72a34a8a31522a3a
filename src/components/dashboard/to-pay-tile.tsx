import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CARD_CLASSES } from "@/components/ui/card";
import { PAYMENT_WINDOW_DAYS, type Forecast } from "@/domain/forecast";
import { formatMissing } from "@/domain/totals";
import { useCurrency } from "@/hooks/use-currency";
import { formatAmount, pluralize } from "@/lib/format";
import { mergeClasses } from "@/theme/merge-classes";

export function ToPayTile({ total }: { total: Forecast["toPay"] }): ReactElement {
  const { count, amount, missing, expected } = total;
  const currency = useCurrency();
  const figure =
    count === 0 ? "Nothing" : missing === count ? "Not known" : formatAmount(amount, currency);
  return (
    <View accessible className={mergeClasses(CARD_CLASSES, "px-4 py-2.5")}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="eyebrow">To pay</AppText>
        <AppText variant="caption" color="ink-soft" className="max-w-full">
          {`Overdue and next ${pluralize(PAYMENT_WINDOW_DAYS, "day")}`}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText
          variant="headline"
          color={missing === count ? "ink-soft" : "ink"}
          className="max-w-full"
        >
          {figure}
        </AppText>
        <View className="max-w-full items-end">
          {expected > 0 && (
            <AppText variant="caption">{`with ${pluralize(expected, "expected repeat")}`}</AppText>
          )}
          {missing > 0 && (
            <AppText variant="caption">
              {`${missing < count ? "plus " : ""}${formatMissing(missing)}`}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}
