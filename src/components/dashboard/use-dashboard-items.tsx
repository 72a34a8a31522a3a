import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { deadlineItems } from "@/components/deadlines/deadline-row";
import { ReminderBanner, useReminderWarning } from "@/components/reminders/reminder-banner";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Banner, Callout } from "@/components/ui/callout";
import { EmptyView } from "@/components/ui/empty-view";
import type { Notice } from "@/components/ui/notice";
import { listItem, listSection, type ListItem } from "@/components/ui/screen-content";
import { NoVehicles } from "@/components/vehicles/no-vehicles";
import type { Agenda } from "@/domain/agenda";
import type { Household } from "@/format/current";
import { groupByKey } from "@/lib/collections";
import { formatCount, pluralize } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import { DISCLAIMER } from "@/registry/disclaimer";

import { fitAboveFirstRow } from "./fit-above-first-row";
import { CountTiles, HeroCard } from "./hero-card";
import { useNotices } from "./use-notices";

const NOTICES_AT_A_TIME = 2;
const LINES_BEFORE_NOTICES = 6;

const FOOTER = listItem("footer", () => (
  <AppText variant="caption" className="px-4 pt-3 text-center">
    {DISCLAIMER}
  </AppText>
));

const when = (isShown: boolean, shown: ListItem): ListItem[] => (isShown ? [shown] : []);

function useNoticeItems(): {
  items: ListItem[];
  folded: number;
  total: number;
  areUrgent: boolean;
} {
  const notices = useNotices();
  const [areAllShown, setAllShown] = useState(false);
  const leading = [...groupByKey(notices, ({ kind }) => kind).values()].slice(0, NOTICES_AT_A_TIME);
  const hidden = notices.length - leading.length;
  const card = (notice: Notice, others: number): ListItem =>
    listItem(`${notice.kind} ${notice.id}`, () => (
      <Callout
        {...notice}
        detail={others > 0 ? `And ${formatCount(others)} like it.` : notice.detail}
      />
    ));
  const cards = areAllShown
    ? notices.map((notice) => card(notice, 0))
    : leading.flatMap((group) => group.slice(0, 1).map((notice) => card(notice, group.length - 1)));
  const toggle = listItem("more notices", () => (
    <Button
      variant="link"
      label={areAllShown ? "Show fewer" : `${formatCount(hidden)} more`}
      onPress={() => setAllShown(!areAllShown)}
    />
  ));
  return {
    items: [...cards, ...when(hidden > 0, toggle)],
    folded: leading.length,
    total: notices.length,
    areUrgent: notices.some(({ tone }) => tone !== "neutral"),
  };
}

function useSections(
  { overdue, upcoming, later }: Agenda,
  windowDays: number,
): { due: ListItem[]; later: ListItem[] } {
  const [isLaterShown, setLaterShown] = useState(false);
  const nothingUpcoming = [
    listItem("nothing upcoming", () => (
      <AppText className="px-1">{`Nothing is due in the next ${pluralize(windowDays, "day")}.`}</AppText>
    )),
  ];
  const laterToggle = listItem("later", () => (
    <Button
      label={`Later (${formatCount(later.length)})`}
      icon={isLaterShown ? ChevronUp : ChevronDown}
      isExpanded={isLaterShown}
      onPress={() => setLaterShown(!isLaterShown)}
    />
  ));
  return {
    due: [
      ...listSection("Overdue", deadlineItems(overdue)),
      ...listSection("Upcoming", upcoming.length > 0 ? deadlineItems(upcoming) : nothingUpcoming),
    ],
    later: [...when(later.length > 0, laterToggle), ...(isLaterShown ? deadlineItems(later) : [])],
  };
}

interface Dashboard {
  household: Household;
  agenda: Agenda;
  vehicleId: string | null;
  showAllVehicles(): void;
}

/** Answers in order: is anything wrong, what is next, and will a reminder really come. */
export function useDashboardItems({
  household,
  agenda,
  vehicleId,
  showAllVehicles,
}: Dashboard): ListItem[] {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const warning = useReminderWarning();
  const notices = useNoticeItems();
  const { due, later } = useSections(agenda, household.settings.upcomingWindowDays);
  const first = agenda.overdue[0] ?? agenda.upcoming[0] ?? agenda.later[0];

  const warnings = [
    ...(warning ? [listItem("banner", () => <ReminderBanner warning={warning} />)] : []),
    ...when(
      agenda.overdueElsewhere > 0,
      listItem("elsewhere", () => (
        <Banner
          title={`${formatCount(agenda.overdueElsewhere)} overdue on other vehicles`}
          onPress={showAllVehicles}
        />
      )),
    ),
  ];
  if (household.vehicles.length === 0)
    return [...warnings, listItem("no vehicles", () => <NoVehicles />), FOOTER];
  if (!first) {
    const noDeadlines = listItem("no deadlines", () => (
      <EmptyView
        icon={CalendarPlus}
        title="No deadlines"
        message="Add the next insurance, road tax or inspection date to be reminded in time."
      >
        <Button
          label="Add deadline"
          icon={Plus}
          variant="primary"
          onPress={() => goTo.newDeadline(vehicleId)}
        />
      </EmptyView>
    ));
    return [...warnings, ...notices.items, noDeadlines, FOOTER];
  }

  const { hasTiles, hasNotices } = fitAboveFirstRow((height - top - bottom) / fontScale, {
    warnings: warnings.length,
    notices: notices.areUrgent ? notices.folded : 0,
    hasMoreButton: notices.areUrgent && notices.total > notices.folded,
  });
  // Notices that can wait or do not fit follow the first few rows, so a long list cannot bury them.
  const endsInTitle = due[LINES_BEFORE_NOTICES - 1]?.key === "Upcoming";
  const noticesAt =
    hasNotices && notices.areUrgent ? 0 : LINES_BEFORE_NOTICES - Number(endsInTitle);
  return [
    listItem("hero", () => <HeroCard first={first} overdue={agenda.overdue.length} />),
    ...when(
      hasTiles,
      listItem("tiles", () => <CountTiles agenda={agenda} />),
    ),
    ...warnings,
    ...due.slice(0, noticesAt),
    ...notices.items,
    ...due.slice(noticesAt),
    ...later,
    FOOTER,
  ];
}
