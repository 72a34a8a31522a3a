import { screen } from "@testing-library/react-native";

import { phone } from "@tests/stand-ins/native/phone";
import { familyHousehold } from "@tests/support/households";
import { drawWholeLists } from "@tests/support/lists";
import { choose, fill, openApp, openTab, press, visibleText } from "@tests/support/screens";

beforeEach(() => (phone.permission = "granted"));

/** The family, with the vehicles of these plates sold. */
function withSold(...plates: string[]) {
  const family = familyHousehold();
  const vehicles = family.vehicles.map((vehicle) =>
    plates.includes(vehicle.plate) ? { ...vehicle, soldOn: "2026-12-01" } : vehicle,
  );
  return { ...family, vehicles };
}

test("a vehicle leads with its three dates, and Add date opens the form on that type", async () => {
  await openApp(familyHousehold(), "/vehicles");
  expect(visibleText()).toContain("2 open deadlines | Next: 12 Jan 2027 · Insurance");
  await press(/^Fiat Panda/);
  expect(visibleText()).toContain(
    "Fiat Panda | AB123CD | Edit | Insurance | 12 Jan 2027 | 6 days left | Road tax | Add date | Inspection | Add date",
  );
  expect(visibleText()).toMatch(
    /Car.*2019.*Petrol.*45,000 km.*Insurance \| Insurance.*Tyres \| Tyres/,
  );
  await press(/^Inspection/);
  expect(screen.getByRole("radio", { name: "Inspection", checked: true })).toBeOnTheScreen();
});

test("History totals each year of completion, and a vehicle's link clears the type", async () => {
  await openApp(familyHousehold(), "/history");
  expect(visibleText()).toMatch(/2026 \| 4 deadlines · 1,387.90 \| Tyres.*45.00/);
  await press(/^Filter by type/);
  await choose("Maintenance");
  expect(visibleText()).toContain("2026 | 1 deadline · 289.90");
  await openTab("Settings");
  await openTab("History");
  expect(visibleText()).toContain("2026 | 1 deadline · 289.90");
  await openTab("Vehicles");
  await press(/^Fiat Panda/);
  await press("History of this vehicle");
  expect(visibleText()).toMatch(
    /2 completed deadlines \| Export \| AB123CD \| All types.*Tyres.*Insurance/,
  );
  await press(/^Tyres/);
  expect(screen.queryByRole("button", { name: /Edit|Delete/ })).toBeNull();
});

test("a deadline completed after New Year counts in the new year", async () => {
  const family = familyHousehold();
  const deadlines = family.deadlines.map((deadline) =>
    deadline.amount === 45 ? { ...deadline, completedAt: "2027-01-02" } : deadline,
  );
  await openApp({ ...family, deadlines }, "/history");
  expect(visibleText()).toMatch(/2027 \| 1 deadline · 45.00.*2026 \| 3 deadlines · 1,342.90/);
});

test("a sold vehicle leaves the dashboard, and stays marked in Vehicles and History", async () => {
  await openApp(withSold("AB123CD"));
  await drawWholeLists();
  await press(/^Filter by vehicle/);
  expect(visibleText()).toContain("GF482KL");
  expect(visibleText()).not.toContain("AB123CD");
  await press("Close");
  await openTab("History");
  expect(visibleText()).toContain("AB123CD · Sold · Fiat Panda");
  await press(/^Filter by vehicle/);
  await choose("Sold");
  expect(visibleText()).toContain("2 completed deadlines | Export | AB123CD (sold)");
  await openTab("Vehicles");
  expect(visibleText()).toMatch(/Vespa.*Sold \| Fiat Panda \| AB123CD · 2019 \| Sold 1 Dec 2026/);
  await press(/^Fiat Panda/);
  expect(visibleText()).toContain("Insurance | Not completed");
  expect(visibleText()).not.toMatch(/Add da|Add deadline|days left/);
});

test("selling the vehicle that the dashboard is filtered by clears the filter", async () => {
  await openApp(familyHousehold());
  await press(/^Filter by vehicle/);
  await choose(/^AB123CD/);
  await openTab("Vehicles");
  for (const step of [/^Fiat Panda/, "Mark as sold", "Mark as sold", "Back"]) await press(step);
  await openTab("Dashboard");
  expect(visibleText()).toMatch(/^All vehicles.*3 days overdue/);
});

test("with every vehicle sold, the dashboard offers to add the next", async () => {
  await openApp(withSold("AB123CD", "GF482KL", "EX40917"));
  expect(visibleText()).toContain("No vehicles in use");
  expect(visibleText()).not.toMatch(/overdue|Finish setting up|All vehicles/);
  await press("Add vehicle");
  expect(screen.getByLabelText("Plate")).toBeOnTheScreen();
});

test("the currency is chosen, typed or taken away in Settings, and labels the amounts", async () => {
  async function expectTotal(total: string) {
    await openTab("History");
    expect(visibleText()).toContain(`4 deadlines · ${total} |`);
    await openTab("Settings");
    await press(/^Currency/);
    await drawWholeLists();
  }
  await openApp(familyHousehold());
  await expectTotal("1,387.90");
  await choose(/^Pound sterling/);
  await expectTotal("£1,387.90");
  await choose(/^Another currency/);
  fill({ "Currency code": "dirham" });
  await press("Save");
  expect(visibleText()).toContain("Enter its three-letter code");
  fill({ "Currency code": " aed " });
  await press("Save");
  await expectTotal("AED\u00a01,387.90");
  await choose(/^None/);
  await expectTotal("1,387.90");
});
