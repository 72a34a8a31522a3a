import { shiftDays } from "@/domain/calendar";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { dueIn, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { exportSheet } from "./export-sheet";

async function sheetOf(vehicle, deadlines, currency = null) {
  const device = createMemoryDevice();
  device.disk.contents.set("documents/photo.jpg", Buffer.from("photo"));
  const household = householdWith([vehicle], deadlines);
  const settings = { ...household.settings, currency };
  const result = await exportSheet(device, { ...household, settings }, vehicle, TODAY);
  return { ...result, page: device.disk.contents.get(device.shared[0].uri).toString() };
}

test("the sheet lists the last 20 completed deadlines of its own vehicle", async () => {
  const panda = sampleVehicle({ photoPath: "photo.jpg" });
  const completed = Array.from({ length: 47 }, (_, age) =>
    dueIn(panda, "custom", -age, { title: `Job-${age}`, completedAt: shiftDays(TODAY, -age) }),
  );
  const { page } = await sheetOf(panda, [
    ...completed.toReversed(),
    dueIn(sampleVehicle(), "custom", 1, { title: "Job-other" }),
  ]);
  expect(page.match(/Job-\w+/g)).toEqual(completed.slice(0, 20).map(({ title }) => title));
  expect(page).toContain("Last 20 of 47");
  expect(page).toContain('src="data:image/jpeg;base64,cGhvdG8="');
});

test("the owner's text stays text", async () => {
  const panda = sampleVehicle({ make: "<script>alert(1)</script>" });
  const { page } = await sheetOf(panda, [
    dueIn(panda, "custom", 1, { title: '"><img src=x>&amp;' }),
  ]);
  expect(page).not.toMatch(/<script|<img/);
  expect(page).toContain("&#34;&#62;&#60;img src=x&#62;&#38;amp;");
});

test("a sold vehicle's sheet says when it was sold, and has nothing due", async () => {
  const panda = sampleVehicle({ soldOn: "2026-11-20" });
  const { page } = await sheetOf(panda, [dueIn(panda, "insurance", -9), dueIn(panda, "tyres", 3)]);
  expect(page).toMatch(/sold: <b>20 Nov 2026.*Left open at the sale.*28 Dec 2026.*9 Jan 2027/s);
  expect(page).not.toMatch(/due|days left|Open deadlines/i);
});

test("a missing photo is reported and does not stop the sheet", async () => {
  expect(await sheetOf(sampleVehicle({ photoPath: "gone.jpg" }), [])).toEqual({
    isPhotoLeftOut: true,
    page: expect.stringContaining("Fiat Panda"),
  });
});

test("a row has its type, its distances in the vehicle's unit and its amount in the currency", async () => {
  const panda = sampleVehicle({ distanceUnit: "mi" });
  const service = { title: "Oil", mileageThresholdKm: 96_561, completedKm: 94_951, amount: 180 };
  const { page } = await sheetOf(
    panda,
    [
      dueIn(panda, "maintenance", -2, { ...service, completedAt: TODAY }),
      dueIn(panda, "tyres", 3, service),
    ],
    "GBP",
  );
  expect([...page.matchAll(/<td.*?>(.*?)<\/td>/gs)].map(([, cell]) => cell.trim())).toEqual([
    ...["Oil", "Tyres", "9 Jan 2027", "3 days left", "60,000 mi", "£180.00"],
    ...["Oil", "Maintenance", "4 Jan 2027", "6 Jan 2027", "60,000 mi", "59,000 mi", "£180.00"],
  ]);
});

test("every part that can start a page names the plate", async () => {
  const panda = sampleVehicle();
  const open = Array.from({ length: 25 }, (_, days) => dueIn(panda, "custom", days));
  const { page } = await sheetOf(panda, [
    ...open,
    dueIn(panda, "tyres", 0, { completedAt: TODAY }),
  ]);
  const blocks = page.split('class="block"').slice(1);
  expect(
    blocks.map((block) => [block.split("<tr>").length - 1, block.includes("AB123CD")]),
  ).toEqual([11, 11, 6, 2, 0].map((rows) => [rows, true]));
});
