import { screen } from "@testing-library/react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { phone } from "@tests/stand-ins/native/phone";
import {
  dueIn,
  familyHousehold,
  generatedHousehold,
  householdWith,
} from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";
import {
  choose,
  comeToForeground,
  currentPath,
  fill,
  openApp,
  openTab,
  pickDateTime,
  press,
  visibleText,
  wait,
} from "@tests/support/screens";

const panda = sampleVehicle();

beforeEach(() => (phone.permission = "granted"));

test("a distant deadline leads the hero card, and its row is behind Later", async () => {
  await openApp(householdWith([panda], [dueIn(panda, "inspection", 400)]));
  expect(visibleText()).toContain(
    "Next deadline | 400 days | Inspection | 10 Feb 2028 · AB123CD · Fiat Panda | Next reminder 11 Jan 2028, 09:00",
  );
  expect(visibleText()).not.toContain("400 days left");
  await press("Later (1)");
  expect(visibleText()).toContain("400 days left");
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
  fill({ Mileage: "46.200 km" });
  await press("Save");
  await press("Back");
  expect(visibleText()).toContain("Mileage reached for Maintenance · AB123CD");
  expect(visibleText()).toContain("Next deadline");
});

test("notices come two kinds at a time, and Not needed lasts", async () => {
  const ended = ["insurance", "tyres"].map((type, age) =>
    dueIn(panda, type, -5 - age, { completedAt: TODAY }),
  );
  await openApp(householdWith([panda], [...ended, dueIn(panda, "road_tax", 20)]));
  expect(visibleText()).toMatch(
    /No next date for Insurance · AB123CD \| And 1 like it.*You have no backup yet.*2 more/,
  );
  await press("2 more");
  expect(visibleText()).toContain("No next date for Tyres");
  await press("Not needed");
  expect(visibleText()).toContain("No next date for Insurance");
  for (const step of ["Not needed", "Dismiss", "No thanks"]) await press(step);
  await openApp();
  expect(visibleText()).not.toMatch(/No next date|no backup|Keep reminding/);
});

test("a renewal explains its date, can count from completion, and never forks", async () => {
  const service = dueIn(panda, "maintenance", -500, {
    amount: 289.9,
    mileageThresholdKm: 45_000,
    notes: "Oil",
  });
  await openApp(householdWith([panda], [service]), `/deadline?id=${service.id}`);
  await press("Mark completed");
  await pickDateTime("Completion date", "2027-01-07");
  await press("Confirm");
  expect(visibleText()).toContain("cannot be in the future");
  await pickDateTime("Completion date", "2027-01-04");
  await press("Confirm");
  await press("Prepare next");
  expect(visibleText()).toMatch(
    /This date is in the past.*12 months after the last due date, 24 Aug 2025.*The last threshold was 45,000 km/,
  );
  expect(
    ["Amount", "Mileage threshold", "Notes"].map(
      (label) => screen.getByLabelText(label).props.value,
    ),
  ).toEqual(["289.90", "", ""]);
  await press("Back");
  await press("Keep editing");
  await press("Count from the completion date: 4 Jan 2028");
  await press("Save");

  await openTab("History");
  for (const step of [/^Maintenance/, "Reopen", "Mark completed", "Confirm", "Prepare next"])
    await press(step);
  expect([currentPath(), visibleText()]).toEqual([
    "/deadline",
    expect.stringContaining("Due date | 4 Jan 2028"),
  ]);
});

test("an interval changed in Settings is the one proposed", async () => {
  await openApp(
    householdWith([panda], [dueIn(panda, "inspection", 0, { completedAt: TODAY })]),
    "/settings",
  );
  await press(/^Inspection/);
  fill({ Months: "12" });
  await press("Save");
  await openTab("Dashboard");
  await press("Prepare next");
  expect(screen.getByLabelText("Due date: 6 Jan 2028")).toBeOnTheScreen();
});

test("History opens on a vehicle from its link, and filters by type", async () => {
  const family = familyHousehold();
  await openApp(family, `/vehicle?id=${family.vehicles[0].id}`);
  await press("History of this vehicle");
  expect(visibleText()).toMatch(/2 completed deadlines.*Tyres.*Insurance/);
  await press(/^Filter by type/);
  await choose("Tyres");
  expect(visibleText()).toContain("1 completed deadline |");
  await press(/^Tyres/);
  expect(screen.queryByRole("button", { name: /Edit|Delete/ })).toBeNull();
});

test("a long list draws only its first rows", async () => {
  await openApp(generatedHousehold({ seed: 1, vehicles: 50, deadlines: 2_000, completed: 0 }));
  expect(screen.getAllByText(/days? (left|overdue)$/).length).toBeLessThan(40);
});
