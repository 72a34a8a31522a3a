import { router, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ExpectedRow } from "@/components/dashboard/expected-row";
import { YearAhead } from "@/components/dashboard/year-ahead";
import { renderDeadlineRow } from "@/components/deadlines/deadline-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenSectionList, type ListSection } from "@/components/ui/screen-section-list";
import { sortByDateAndPlate } from "@/domain/agenda";
import type { ExpectedRepeat, MonthSummary } from "@/domain/forecast";
import { getVehicleLabel } from "@/domain/household";
import { formatMonth, formatTotal, getTotal, type Month } from "@/domain/totals";
import { useCurrency } from "@/hooks/use-currency";
import { useForecast } from "@/hooks/use-forecast";
import { useHousehold, useRecord } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import { goBack } from "@/navigation/routes";
import type { Deadline, Household } from "@/schema/current";

const showMonth = (month: Month): void => router.setParams({ month });

interface MonthStepperProps {
  shown: MonthSummary;
  months: readonly MonthSummary[];
}

function MonthStepper({ shown, months }: MonthStepperProps): ReactElement {
  const currency = useCurrency();
  const stepButton = (label: string, step: -1 | 1): ReactElement => {
    const target = months[months.indexOf(shown) + step];
    return (
      <Button
        label={label}
        icon={step < 0 ? ChevronLeft : ChevronRight}
        shape="round"
        isRepeatable
        disabled={!target}
        onPress={() => target && showMonth(target.month)}
      />
    );
  };
  return (
    <View className="flex-row items-center gap-2 py-1">
      {stepButton("Previous month", -1)}
      <View className="flex-1">
        <AppText variant="title" role="heading" aria-level={2} className="text-center">
          {formatMonth(shown.month)}
        </AppText>
        <AppText className="text-center">
          {shown.count > 0 ? formatTotal(shown, currency) : "Nothing due"}
        </AppText>
        {shown.overdue.length > 0 && (
          <AppText variant="caption" color="danger" className="text-center">
            {`plus ${formatCount(shown.overdue.length)} overdue`}
          </AppText>
        )}
      </View>
      {stepButton("Next month", 1)}
    </View>
  );
}

function getSections(
  { overdue, deadlines, expected }: MonthSummary,
  { vehicles, settings: { currency } }: Household,
): ListSection<Deadline | ExpectedRepeat>[] {
  const parts = Object.entries({
    Overdue: overdue,
    Due: deadlines,
    "Expected repeats": expected,
  }).filter(([, data]) => data.length > 0);
  // A month's only part has its total above it already.
  const hasSubtotals = parts.length > 1 || overdue.length > 0;
  return parts.map(([title, data]) => ({
    key: title,
    data: sortByDateAndPlate<Deadline | ExpectedRepeat>(data, vehicles),
    ...(hasSubtotals && { title, summary: formatTotal(getTotal(data), currency) }),
  }));
}

/** One month of the year ahead. A month that is not in it gives way to the current one. */
export function MonthScreen(): ReactElement {
  const params = useLocalSearchParams<{ month?: string; vehicle?: string }>();
  const vehicle = useRecord("vehicles", params.vehicle);
  const household = useHousehold();
  const forecast = useForecast(vehicle?.id ?? null);
  const { months } = forecast;
  const shown = months.find(({ month }) => month === params.month) ?? months[0]!;
  return (
    <Screen
      header={
        <ScreenTitle
          title="By month"
          caption={vehicle ? getVehicleLabel(vehicle) : "All vehicles"}
          onBack={goBack}
        />
      }
    >
      <ScreenSectionList
        header={
          <>
            <YearAhead forecast={forecast} selected={shown.month} onSelect={showMonth} />
            <MonthStepper shown={shown} months={months} />
          </>
        }
        sections={getSections(shown, household)}
        renderItem={(item) =>
          "source" in item ? <ExpectedRow repeat={item} /> : renderDeadlineRow(item)
        }
      />
    </Screen>
  );
}
