import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CARD_CLASSES, SectionTitle } from "@/components/ui/card";
import { Columns } from "@/components/ui/columns";
import type { TextColor } from "@/components/ui/tone";
import { Touchable } from "@/components/ui/touchable";
import type { Forecast, MonthSummary } from "@/domain/forecast";
import { formatMonth, formatTotal, getTotal, type Month } from "@/domain/totals";
import { useCurrency } from "@/hooks/use-currency";
import { formatCompact } from "@/lib/format";
import { mergeClasses } from "@/theme/merge-classes";
import { useTextScale } from "@/theme/use-text-scale";

/** In points, at the usual text size. The shortest bar is a circle that holds its count. */
const BAR_WIDTH = 19;
const TRACK_HEIGHT = 48;
const HALF_YEAR_WIDTH = 144;

/** Six bars fill the smallest phone at this text size. */
const MAX_SCALE = 2;

function ChartText({ color, children }: { color: TextColor; children: string }): ReactElement {
  return (
    <AppText variant="chart" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_SCALE}>
      {children}
    </AppText>
  );
}

interface MonthBarProps {
  summary: MonthSummary;
  /** From 0 to 1. */
  share: number;
  /** Undefined while no month is selected. */
  isSelected: boolean | undefined;
  onPress(): void;
}

function MonthBar({ summary, share, isSelected, onPress }: MonthBarProps): ReactElement {
  const { month, count, amount, missing, overdue } = summary;
  const currency = useCurrency();
  const width = BAR_WIDTH * Math.min(useTextScale(), MAX_SCALE);
  const rise = TRACK_HEIGHT - BAR_WIDTH;
  const isMuted = isSelected === false;
  const late = overdue.length > 0 ? `. Overdue: ${formatTotal(getTotal(overdue), currency)}` : "";
  return (
    <Touchable
      testID="month-bar"
      aria-label={`${formatMonth(month)}: ${count > 0 ? formatTotal(summary, currency) : "nothing due"}${late}`}
      isRepeatable={isSelected !== undefined}
      className="min-w-0 flex-1 items-center justify-end gap-1"
      onPress={onPress}
    >
      <ChartText color="ink">{missing < count ? formatCompact(amount) : "\u00a0"}</ChartText>
      <View
        className="justify-end rounded-full bg-pressed"
        style={{ width, minHeight: width + rise }}
      >
        {count > 0 && (
          <View
            testID="month-bar-fill"
            className={mergeClasses(
              "justify-end rounded-full",
              isMuted ? "bg-brand/30" : "bg-brand",
            )}
            style={{
              height: width + Math.min(rise * share, late ? Math.max(0, rise - width) : rise),
            }}
          >
            <View className="items-center justify-center" style={{ height: width }}>
              <ChartText color={isMuted ? "ink" : "on-brand"}>{formatCompact(count)}</ChartText>
            </View>
          </View>
        )}
        {overdue.length > 0 && (
          <View
            className="items-center justify-center rounded-full bg-danger"
            style={{ height: width }}
          >
            <ChartText color="page">{formatCompact(overdue.length)}</ChartText>
          </View>
        )}
      </View>
      <ChartText color={isSelected ? "accent" : "ink-faint"}>{formatMonth(month, "MMM")}</ChartText>
    </Touchable>
  );
}

interface YearAheadProps {
  forecast: Forecast;
  selected?: Month;
  onSelect(month: Month): void;
}

/** A bar's height is its month's amount, or its count where the year has no amounts. */
export function YearAhead({ forecast, selected, onSelect }: YearAheadProps): ReactElement {
  const currency = useCurrency();
  const { months, year } = forecast;
  const measure = year.amount > 0 ? "amount" : "count";
  const highest = Math.max(...months.map((summary) => summary[measure]));
  const halves = [months.slice(0, months.length / 2), months.slice(months.length / 2)];
  return (
    <View className={mergeClasses(CARD_CLASSES, "gap-1.5 px-2 pb-2.5 pt-1")}>
      <View className="px-1">
        <SectionTitle summary={formatTotal(year, currency)}>Year ahead</SectionTitle>
      </View>
      <Columns minWidth={HALF_YEAR_WIDTH} className="gap-x-0">
        {halves.map((half, index) => (
          <View key={index} className="flex-row">
            {half.map((summary) => (
              <MonthBar
                key={summary.month}
                summary={summary}
                share={summary[measure] / highest}
                isSelected={selected ? selected === summary.month : undefined}
                onPress={() => onSelect(summary.month)}
              />
            ))}
          </View>
        ))}
      </Columns>
    </View>
  );
}
