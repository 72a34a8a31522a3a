import { dueIn, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { shiftDays } from "./calendar";
import { getNotices } from "./notices";

const panda = sampleVehicle({ mileageKm: 60_000 });
const service = dueIn(panda, "maintenance", 300, { mileageThresholdKm: 60_000 });
const quiet = householdWith(
  [panda],
  [dueIn(panda, "tyres", 9, { mileageThresholdKm: 60_001 }), dueIn(panda, "custom", 9)],
);

const kindsOf = (household, changes = {}) =>
  getNotices(household, {
    today: TODAY,
    schedulingFailed: false,
    openBy: null,
    skippedByZone: [],
    recordsNearlyFull: false,
    lastBackup: { day: TODAY, isCurrent: true },
    backupNoticeDismissedOn: null,
    overdueOfferAnswered: true,
    ...changes,
  }).map(({ kind }) => kind);

test("notices are ranked", () => {
  const household = householdWith(
    [panda],
    [dueIn(panda, "insurance", -9, { completedAt: TODAY }), service],
  );
  const everything = {
    schedulingFailed: true,
    openBy: shiftDays(TODAY, 30),
    skippedByZone: [service.id],
    recordsNearlyFull: true,
    lastBackup: null,
    overdueOfferAnswered: false,
  };
  expect(kindsOf(household, everything)).toEqual([
    "scheduling failed",
    "reminders run out",
    "skipped by zone",
    "mileage reached",
    "no next date",
    "records nearly full",
    "backup due",
    "overdue offer",
  ]);
});

test("nothing is said about far-off limits or deadlines that are gone", () => {
  expect(kindsOf(quiet, { openBy: shiftDays(TODAY, 31), skippedByZone: [service.id] })).toEqual([]);
});

test.each([
  ["never backed up", { lastBackup: null }, true],
  ["changes after 30 days", { lastBackup: { day: shiftDays(TODAY, -30), isCurrent: false } }, true],
  [
    "changes after 29 days",
    { lastBackup: { day: shiftDays(TODAY, -29), isCurrent: false } },
    false,
  ],
  ["an old backup and no changes", { lastBackup: { day: "2020-01-01", isCurrent: true } }, false],
  ["dismissed lately", { lastBackup: null, backupNoticeDismissedOn: shiftDays(TODAY, -29) }, false],
  [
    "dismissed a month ago",
    { lastBackup: null, backupNoticeDismissedOn: shiftDays(TODAY, -30) },
    true,
  ],
])("backup notice: %s", (_name, changes, isDue) => {
  expect(kindsOf(quiet, changes)).toEqual(isDue ? ["backup due"] : []);
});

test("one bare vehicle is not yet worth a backup notice", () => {
  expect(kindsOf(householdWith([panda]), { lastBackup: null })).toEqual([]);
});
