import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CARD_CLASSES } from "@/components/ui/card";
import { formatMissing, PAYMENT_WINDOW_DAYS, type Total } from "@/domain/totals";
import { useCurrency } from "@/hooks/use-currency";
import { formatAmount, pluralize } from "@/lib/format";
import { mergeClasses } from "@/theme/merge-classes";

export function ToPayTile({ total }: { total: Total }): ReactElement {
  const { count, amount, missing } = total;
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
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText
          variant="headline"
          color={missing === count ? "ink-soft" : "ink"}
          className="max-w-full"
        >
          {figure}
        </AppText>
        {missing > 0 && (
          <AppText variant="caption" className="max-w-full">
            {`${missing < count ? "plus " : ""}${formatMissing(missing)}`}
          </AppText>
        )}
      </View>
    </View>
  );
}
