import { familyHousehold, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { isBackupDue } from "./backup-due";
import { shiftDays } from "./calendar";

const NEVER = { lastBackup: null, dismissedOn: null };
const daysAgo = (days: number) => shiftDays(TODAY, -days);

test.each([
  ["never backed up", {}, true],
  ["changes after 30 days", { lastBackup: { day: daysAgo(30), isCurrent: false } }, true],
  ["changes after 29 days", { lastBackup: { day: daysAgo(29), isCurrent: false } }, false],
  ["an old backup and no changes", { lastBackup: { day: "2020-01-01", isCurrent: true } }, false],
  ["dismissed lately", { dismissedOn: daysAgo(29) }, false],
  ["dismissed a month ago", { dismissedOn: daysAgo(30) }, true],
])("a backup is asked for: %s", (_name, history, isDue) => {
  expect(isBackupDue(familyHousehold(), { ...NEVER, ...history }, TODAY)).toBe(isDue);
});

test("one bare vehicle is not yet worth a backup notice", () => {
  expect(isBackupDue(householdWith([sampleVehicle()]), NEVER, TODAY)).toBe(false);
});
