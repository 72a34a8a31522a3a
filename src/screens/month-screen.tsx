import { router, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { YearAhead } from "@/components/dashboard/year-ahead";
import { renderDeadlineRow } from "@/components/deadlines/deadline-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenSectionList } from "@/components/ui/screen-section-list";
import { getAgenda } from "@/domain/agenda";
import { getVehicleLabel } from "@/domain/household";
import {
  formatMonth,
  formatTotal,
  getYearAhead,
  type Month,
  type MonthSummary,
} from "@/domain/totals";
import { useCurrency } from "@/hooks/use-currency";
import { useHousehold, useRecord, useStoreState } from "@/hooks/use-store";
import { goBack } from "@/navigation/routes";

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
      </View>
      {stepButton("Next month", 1)}
    </View>
  );
}

/** One month of the year ahead. A month that is not in it gives way to the current one. */
export function MonthScreen(): ReactElement {
  const params = useLocalSearchParams<{ month?: string; vehicle?: string }>();
  const vehicle = useRecord("vehicles", params.vehicle);
  const today = useStoreState((state) => state.today);
  const months = getYearAhead(getAgenda(useHousehold(), today, vehicle?.id ?? null).open, today);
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
            <YearAhead months={months} selected={shown.month} onSelect={showMonth} />
            <MonthStepper shown={shown} months={months} />
          </>
        }
        sections={[{ key: "month", data: shown.deadlines }]}
        renderItem={renderDeadlineRow}
      />
    </Screen>
  );
}
