import { screen } from "@testing-library/react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { phone } from "@tests/stand-ins/native/phone";
import {
  dueIn,
  familyHousehold,
  generatedHousehold,
  householdWith,
  quietHousehold,
} from "@tests/support/households";
import { drawWholeLists } from "@tests/support/lists";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";
import {
  choose,
  comeToForeground,
  currentPath,
  fill,
  openApp,
  openTab,
  press,
  visibleText,
  wait,
} from "@tests/support/screens";

const panda = sampleVehicle();

beforeEach(() => (phone.permission = "granted"));

const inEuros = (household) => ({
  ...household,
  settings: { ...household.settings, currency: "EUR" },
});

test("with nothing due, five of Later show and the rest unfold by month", async () => {
  await openApp(inEuros(quietHousehold()));
  expect(visibleText()).toContain(
    "Next deadline | Summer tyres | 15 Apr 2027 · AB123CD | 99 | days to go | Reminder 16 Mar 2027, 09:00",
  );
  expect(visibleText()).toContain("Upcoming | Nothing in the next 60 days | Later");
  await drawWholeLists();
  expect(screen.getAllByText(/days left$/)).toHaveLength(5);
  await press("Show all 6 by month");
  await drawWholeLists();
  expect(visibleText()).toContain("March 2028 | 1 deadline · €79.02 | Inspection | 420 days left");
});

test("the hero follows the phone's 12 or 24 hours", async () => {
  await openApp(quietHousehold());
  phone.uses24hourClock = false;
  await comeToForeground();
  expect(visibleText()).toContain("Reminder 16 Mar 2027, 9:00\u00a0AM");
});

test("the hero does not promise a reminder that waits beyond the cap", async () => {
  const vespa = sampleVehicle({ plate: "EX40917" });
  const crowd = Array.from({ length: 20 }, (_, index) => dueIn(panda, "tyres", 40 + index));
  await openApp(householdWith([panda, vespa], [...crowd, dueIn(vespa, "insurance", 300)]));
  await press(/^Filter by vehicle/);
  await choose(/^EX40917/);
  expect(visibleText()).toContain("300 | days to go | Its reminder is not scheduled yet");
});

test("the tile adds up what is to pay, and a month's bar opens that month", async () => {
  await openApp(inEuros(familyHousehold()));
  await drawWholeLists();
  expect(visibleText()).toContain("€476.70 | plus 2 without an amount");
  expect(screen.getAllByRole("button", { name: /^\w+ 2027: / })).toHaveLength(12);
  await press("January 2027: 2 deadlines · at least €412.50. Overdue: 1 deadline · €64.20");
  expect(currentPath()).toBe("/month");
  expect(visibleText()).toMatch(
    /January 2027.*Overdue.*Road tax.*Due.*Insurance.*€412.50.*Maintenance/,
  );
  expect(visibleText()).not.toMatch(/Inspection/);
  await press("Next month");
  expect(visibleText()).toContain("February 2027 | 1 deadline | Inspection");
  await press("March 2027: nothing due");
  expect(visibleText()).toContain("March 2027 | Nothing due");
});

test("only a row with files has a paperclip", async () => {
  const household = generatedHousehold({
    seed: 2,
    vehicles: 1,
    deadlines: 3,
    attachments: 1,
    completed: 0,
  });
  await openApp(household);
  await drawWholeLists();
  expect(screen.getAllByText(/days? (left|overdue)$/)).toHaveLength(3);
  expect(screen.getAllByLabelText("Has attachments")).toHaveLength(1);
});

test("a row gives the distance in the vehicle's unit, and the day at its pace", async () => {
  const readings = [
    { day: "2026-12-07", km: 43_000 },
    { day: TODAY, km: 46_000 },
  ];
  const van = sampleVehicle({ distanceUnit: "mi", mileageKm: 46_000, readings });
  await openApp(householdWith([van], [dueIn(van, "tyres", 50, { mileageThresholdKm: 47_609 })]));
  expect(visibleText()).toContain("1,000 mi to go, about 23 Jan at your pace");
});

test("a filter tells of what is due today elsewhere, and a tap clears it", async () => {
  const vespa = sampleVehicle({ plate: "EX40917" });
  await openApp(householdWith([panda, vespa], [dueIn(vespa, "road_tax", 0)]));
  await press(/^Filter by vehicle/);
  await choose(/^AB123CD/);
  expect(visibleText()).toContain("No deadlines");
  await press("1 due today on other vehicles");
  expect(visibleText()).toContain("Road tax | Due today");
});

test("a filter shows the trouble that it hides, and lets go of a deleted vehicle", async () => {
  await openApp(familyHousehold());
  await press(/^Filter by vehicle/);
  expect(visibleText()).toContain("EX40917 | 1 overdue | Vespa GTS 300");
  await choose(/^AB123CD/);
  expect(visibleText()).toContain("1 overdue on other vehicles");
  expect(visibleText()).not.toContain("Road tax");
  await openTab("Vehicles");
  for (const step of [/^Fiat Panda/, "Edit", "Delete", "Delete vehicle"]) await press(step);
  await openTab("Dashboard");
  expect(screen.getByRole("button", { name: "Filter by vehicle: All vehicles" })).toBeOnTheScreen();
  expect(visibleText()).toContain("3 days overdue");
});

test("today turns over at midnight, on foreground and with the zone", async () => {
  jest.setSystemTime(Date.parse("2027-01-06T22:59:50Z"));
  await openApp(householdWith([panda], [dueIn(panda, "tyres", 1)]));
  expect(visibleText()).toContain("1 day left");
  await wait(12_000);
  expect(visibleText()).toContain("Due today");
  phone.zone = "America/New_York";
  await wait(15_000);
  expect(visibleText()).toContain("1 day left");
  expect(system.upcomingTimes()).toEqual(["2027-01-07T14:00:00.000Z"]);
  jest.setSystemTime(Date.parse("2027-01-09T12:00:00Z"));
  await comeToForeground();
  expect(visibleText()).toMatch(/2 days overdue.*No reminder to come/);
});

test("updating the odometer raises Mileage reached, which is not overdue", async () => {
  await openApp(
    householdWith([panda], [dueIn(panda, "maintenance", 300, { mileageThresholdKm: 46_200 })]),
  );
  await press(/^Next deadline/);
  expect(visibleText()).toContain("1,200 km to go");
  await press("Update mileage");
  fill({ Mileage: "46.700 km" });
  await press("Save");
  expect(visibleText()).toMatch(/Due by mileage \| 300 days left.*500 km over/);
  await press("Back");
  expect(visibleText()).toMatch(
    /1 due by mileage.*Mileage reached \| Maintenance.*500 km over.*Upcoming/,
  );
  expect(screen.queryByRole("heading", { name: "Overdue" })).toBeNull();
});

test("an old reading is asked about once, one tap from the field", async () => {
  const van = sampleVehicle({ readings: [{ day: "2026-10-09", km: 45_000 }] });
  await openApp(householdWith([van], [dueIn(van, "tyres", 300, { mileageThresholdKm: 60_000 })]));
  expect(visibleText()).not.toContain("odometer");
  jest.setSystemTime(Date.parse("2027-01-07T12:00:00Z"));
  await comeToForeground();
  await press("Update mileage");
  expect(visibleText()).toContain("Update mileage of AB123CD");
  await press("Cancel");
  await press("Not now");
  await openApp();
  expect(visibleText()).not.toContain("odometer");
});

test("an expected repeat counts in its month, and opens the deadline that it comes from", async () => {
  await openApp(inEuros(householdWith([panda], [dueIn(panda, "tyres", 9, { amount: 110 })])));
  await press("July 2027: 1 deadline · €110.00");
  await drawWholeLists();
  expect(visibleText()).toContain("Tyres | Expected | AB123CD | 15 Jul 2027 | €110.00");
  await press("Expected");
  expect(visibleText()).toContain("Due date | 15 Jan 2027");
});

test("notices stand before the rows, one at a time until more are asked for", async () => {
  const ended = ["insurance", "tyres"].map((type, age) =>
    dueIn(panda, type, -5 - age, { completedAt: TODAY }),
  );
  await openApp(householdWith([panda], [...ended, dueIn(panda, "road_tax", 20)]));
  expect(screen.getAllByText(/^No next date/)).toHaveLength(1);
  await press("Show 1 more notice");
  expect(visibleText()).toMatch(/No next date.*No next date.*Upcoming \| Road tax/);
  await press("Show fewer notices");
  expect(screen.getAllByText(/^No next date/)).toHaveLength(1);
});

test("a long list draws only its first rows", async () => {
  await openApp(generatedHousehold({ seed: 1, vehicles: 50, deadlines: 2_000, completed: 0 }));
  expect(screen.getAllByText(/days? (left|overdue)$/).length).toBeLessThan(40);
  await press(/^Filter by vehicle/);
  expect(screen.getAllByRole("radio").length).toBeLessThan(20);
});
