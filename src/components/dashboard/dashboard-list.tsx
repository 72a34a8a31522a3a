import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { renderDeadlineRow } from "@/components/deadlines/deadline-row";
import { ReminderBanner, useReminderWarning } from "@/components/reminders/reminder-banner";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ScreenSectionList } from "@/components/ui/screen-section-list";
import type { Agenda } from "@/domain/agenda";
import { useForecast } from "@/hooks/use-forecast";
import { useHousehold } from "@/hooks/use-store";
import { formatCount } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import { DISCLAIMER } from "@/registry/disclaimer";
import { SHORT_SCREEN_HEIGHT } from "@/theme/tokens";
import { useTextScale } from "@/theme/use-text-scale";

import { getDueSections, getLaterSections, LATER_ALWAYS_SHOWN } from "./agenda-sections";
import { DashboardEmpty } from "./dashboard-empty";
import { ElsewhereBanner } from "./elsewhere-banner";
import { HeroCard } from "./hero-card";
import { NoticeList } from "./notice-list";
import { SetupChecklist } from "./setup-checklist";
import { ToPayTile } from "./to-pay-tile";
import { useNotices } from "./use-notices";
import { useSetupSteps } from "./use-setup-steps";
import { YearAhead } from "./year-ahead";

/** In points. The hero card is taller once its text outgrows the ring. */
const COMPACT_HERO_HEIGHT = 124;

interface DashboardListProps {
  agenda: Agenda;
  vehicleId: string | null;
  onClearFilter(): void;
}

/**
 * Everything that asks for the owner's attention. On a short screen the checklist gives way to
 * notices, and is `deferred` to stand with the overview.
 */
function useMessages(
  { agenda, vehicleId, onClearFilter }: DashboardListProps,
  isShort: boolean,
): { messages: ReactNode; deferred: ReactNode } {
  const warning = useReminderWarning();
  const steps = useSetupSteps();
  const needsSetup = steps.length > 0 && agenda.open.length > 0;
  const notices = useNotices(needsSetup);
  const hasElsewhere = Object.values(agenda.elsewhere).some((count) => count > 0);
  const hasNotices = warning !== null || hasElsewhere || notices.length > 0;
  // It is kept here, since a step can clear a notice and so move the checklist.
  const [isExpanded, setExpanded] = useState<boolean | null>(null);
  const checklist = needsSetup && vehicleId === null && (
    <SetupChecklist
      steps={steps}
      isExpanded={isExpanded ?? (!isShort && !hasNotices)}
      onExpand={setExpanded}
    />
  );
  const isCrowded = isShort && hasNotices;
  const messages = (hasNotices || checklist) && (
    <>
      {warning && <ReminderBanner warning={warning} />}
      {hasElsewhere && <ElsewhereBanner counts={agenda.elsewhere} onPress={onClearFilter} />}
      <NoticeList notices={notices} />
      {!isCrowded && checklist}
    </>
  );
  return { messages, deferred: isCrowded && checklist };
}

/** Answers in order: is anything wrong, what will it cost, and what is next. */
export function DashboardList(props: DashboardListProps): ReactElement {
  const { agenda, vehicleId } = props;
  const { settings } = useHousehold();
  const [isUnfolded, setUnfolded] = useState(false);
  const [isHeroTall, setHeroTall] = useState(false);
  const isShort = useWindowDimensions().height / useTextScale() < SHORT_SCREEN_HEIGHT;
  const { messages, deferred } = useMessages(props, isShort);
  const forecast = useForecast(vehicleId);
  const [first] = agenda.open;

  const canUnfold = agenda.later.length > LATER_ALWAYS_SHOWN;
  const due = first ? getDueSections(agenda, settings) : [];
  const later = getLaterSections(agenda, settings, canUnfold && isUnfolded);
  const overview = (first || forecast.year.count > 0) && (
    <>
      {deferred}
      <ToPayTile total={forecast.toPay} />
      <YearAhead forecast={forecast} onSelect={(month) => goTo.month(month, vehicleId)} />
    </>
  );
  // The first row must show without scrolling, so on a short screen the overview gives way to
  // messages and to a tall hero card. It then follows what is due, or the whole list if nothing is.
  const overviewPlace =
    first && !(isShort && (messages || isHeroTall))
      ? "header"
      : agenda.later.length < agenda.open.length
        ? "due"
        : "footer";

  return (
    <ScreenSectionList
      resetKey={vehicleId}
      sections={[
        ...due,
        { key: "overview", data: [], footer: overviewPlace === "due" && overview },
        ...later,
      ]}
      renderItem={renderDeadlineRow}
      header={
        <>
          {first && (
            <View
              onLayout={({ nativeEvent }) =>
                setHeroTall(nativeEvent.layout.height > COMPACT_HERO_HEIGHT)
              }
            >
              <HeroCard agenda={agenda} />
            </View>
          )}
          {messages}
          {overviewPlace === "header" && overview}
          {!first && <DashboardEmpty vehicleId={vehicleId} />}
        </>
      }
      footer={
        <>
          {canUnfold && (
            <Button
              label={
                isUnfolded ? "Show fewer" : `Show all ${formatCount(agenda.later.length)} by month`
              }
              icon={isUnfolded ? ChevronUp : ChevronDown}
              isExpanded={isUnfolded}
              onPress={() => setUnfolded(!isUnfolded)}
            />
          )}
          {overviewPlace === "footer" && overview}
          <AppText variant="caption" className="px-4 pt-3 text-center">
            {DISCLAIMER}
          </AppText>
        </>
      }
    />
  );
}
