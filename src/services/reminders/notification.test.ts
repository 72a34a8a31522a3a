import { shiftDays } from "@/domain/calendar";
import { planReminders } from "@/domain/reminder-plan";
import { selectSchedules } from "@/domain/reminder-schedule";
import type { Household } from "@/schema/current";
import { dueIn, householdWith } from "@tests/support/households";
import { NOW, TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { buildNotifications } from "./notification";

function notificationsOf(household: Household) {
  const plan = planReminders(selectSchedules(household), { now: Date.parse(NOW), zone: "UTC" });
  return buildNotifications(plan, household, false);
}

test("the odometer reminder gives the threshold in the vehicle's unit, and takes a place under the cap", () => {
  const readings = [
    { day: shiftDays(TODAY, -20), km: 44_000 },
    { day: TODAY, km: 45_000 },
  ];
  const panda = sampleVehicle({ readings, distanceUnit: "mi" });
  const oil = dueIn(panda, "maintenance", 200, { title: "Oil change", mileageThresholdKm: 48_280 });
  const crowd = Array.from({ length: 15 }, () => dueIn(panda, "custom", 120));
  const notifications = notificationsOf(householdWith([panda], [oil, ...crowd]));
  expect(notifications).toHaveLength(60);
  expect(notifications[0]).toMatchObject({
    fireAt: Date.parse("2027-03-13T09:00Z"),
    title: "Check the odometer · AB123CD",
    body: "Fiat Panda. Oil change is due by Sun 25 Jul or at 30,000 mi, which is about now at your pace.",
  });
});

test("a snoozed odometer reminder still asks for the odometer", () => {
  const readings = [
    { day: shiftDays(TODAY, -20), km: 44_000 },
    { day: shiftDays(TODAY, -5), km: 45_000 },
  ];
  const panda = sampleVehicle({ readings });
  const changes = { mileageThresholdKm: 45_100, snoozedUntil: shiftDays(TODAY, 1) };
  const household = householdWith([panda], [dueIn(panda, "maintenance", 200, changes)]);
  expect(notificationsOf(household).slice(0, 3)).toMatchObject([
    { title: "Check the odometer · AB123CD" },
    { body: expect.stringContaining("Tap to enter the mileage.") },
    { title: "Maintenance due in 30 days · AB123CD" },
  ]);
});

test.each([
  [0, null, 1],
  [-1, null, 1],
  [-400, null, 1],
  [0, 7, 7],
])(
  "past its threshold by a reading of day %i, and snoozed to %s, a job has one reminder on day %i",
  (readOn, snoozed, expected) => {
    const panda = sampleVehicle({ readings: [{ day: shiftDays(TODAY, readOn), km: 45_000 }] });
    const snoozedUntil = snoozed && shiftDays(TODAY, snoozed);
    const service = dueIn(panda, "maintenance", 200, { mileageThresholdKm: 40_000, snoozedUntil });
    const [first, ...usual] = notificationsOf(householdWith([panda], [service]));
    expect(first).toMatchObject({
      fireAt: Date.parse(`${shiftDays(TODAY, expected)}T09:00Z`),
      title: "Maintenance: mileage reached · AB123CD",
      body: "Fiat Panda. It was due at 40,000 km.",
    });
    expect(usual.map(({ data }) => data.offsetDays)).toEqual(["30", "7", "1", "0"]);
  },
);

test("a reading that turns 90 days old is asked about once for the vehicle", () => {
  const panda = sampleVehicle({ readings: [{ day: TODAY, km: 45_000 }] });
  const jobs = [50, 300, 200].map((days) =>
    dueIn(panda, "tyres", days, { mileageThresholdKm: 60_000 }),
  );
  const asking = notificationsOf(householdWith([panda], jobs)).filter(({ title }) =>
    title.startsWith("Check the odometer"),
  );
  expect(asking.map(({ fireAt }) => fireAt)).toEqual([Date.parse("2027-04-06T09:00Z")]);
});

test("the last reminder of a crowded minute names no date if the rest have several", () => {
  const panda = sampleVehicle();
  const withNotice = (days: number, count: number) =>
    Array.from({ length: count }, () =>
      dueIn(panda, "custom", 1 + days, { reminderOffsetsDays: [days] }),
    );
  const crowd = [...withNotice(0, 61), ...withNotice(7, 2)];
  expect(notificationsOf(householdWith([panda], crowd)).at(-1).body).toContain(
    "Fiat Panda, and 3 more on several dates.",
  );
});
