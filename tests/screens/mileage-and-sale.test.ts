import { act, screen } from "@testing-library/react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { phone } from "@tests/stand-ins/native/phone";
import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";
import {
  choose,
  currentPath,
  fill,
  openApp,
  PANDA,
  press,
  visibleText,
} from "@tests/support/screens";
import { household } from "@tests/support/store";

const panda = sampleVehicle();
const insurance = dueIn(panda, "insurance", 10);
const oil = dueIn(panda, "maintenance", -30, { title: "Oil change", completedAt: "2026-12-07" });

const stored = () => household(phone.store);

test("a mileage with a digit too many is questioned", async () => {
  await openApp(householdWith([panda]), `/vehicle?id=${panda.id}`);
  await press("Update mileage");
  fill({ Mileage: "452000" });
  await press("Save");
  expect(visibleText()).toContain("Higher than expected");
  expect(stored().vehicles[0].mileageKm).toBe(45_000);
});

test("miles are chosen by typing, kept exact, questioned when lower, and the next default", async () => {
  await openApp(undefined, "/vehicle/edit");
  fill({ ...PANDA, Mileage: "28,001 mi" });
  await press("Save");
  expect(visibleText()).toContain("28,001 mi | Read today");
  await press("Update mileage");
  fill({ Mileage: "2900" });
  await press("Save");
  await press("Use 2,900 mi");
  await press("Edit");
  fill({ Mileage: "290" });
  await press("Save");
  await press("Correct it");
  expect([currentPath(), stored().vehicles[0].mileageKm]).toEqual(["/vehicle/edit", 4_667]);
  await openApp(undefined, "/vehicle/edit");
  expect(screen.getByRole("radio", { name: "miles" })).toBeChecked();
});

test("a threshold counted from a mistyped mileage is named when that is put right", async () => {
  const mistyped = { ...panda, mileageKm: 64_200, readings: [{ day: "2026-12-06", km: 64_200 }] };
  const repeat = { months: 12, from: "done", km: 15_000 } as const;
  const counted = { repeat, previousDeadlineId: oil.id, mileageThresholdKm: 79_200 };
  const jobs = [{ ...oil, repeat }, dueIn(panda, "maintenance", 335, counted)];
  await openApp(householdWith([mistyped], jobs), `/vehicle?id=${panda.id}`);
  await press("Update mileage");
  fill({ Mileage: "46500" });
  await press("Save");
  expect(visibleText()).toContain(
    "the threshold after “Oil change” is 79,200 km, as if that was done at 64,200 km on 7 Dec 2026.",
  );
  await press("Correct that job's reading");
  fill({ "Odometer at completion": "46200" });
  await press("Save");
  expect(visibleText()).toMatch(/46,500 km.*14,700 km to go/);
});

test("a threshold that the owner set far ahead stays, after one question", async () => {
  const repeat = { months: 12, from: "done", km: 15_000 } as const;
  const own = { repeat, previousDeadlineId: oil.id, mileageThresholdKm: 75_000 };
  const jobs = [{ ...oil, repeat }, dueIn(panda, "maintenance", 335, own)];
  await openApp(householdWith([panda], jobs), `/vehicle?id=${panda.id}`);
  await press("Update mileage");
  fill({ Mileage: "46500" });
  for (const step of ["Save", "Both are right", "Update mileage"]) await press(step);
  fill({ Mileage: "46600" });
  await press("Save");
  expect(visibleText()).toMatch(/46,600 km.*28,400 km to go/);
});

test("deleting a mistyped job names the threshold that stays behind", async () => {
  const repeat = { months: 12, from: "done", km: 15_000 } as const;
  const counted = { repeat, previousDeadlineId: oil.id, mileageThresholdKm: 79_200 };
  const jobs = [{ ...oil, repeat, completedKm: 64_200 }, dueIn(panda, "maintenance", 335, counted)];
  await openApp(householdWith([panda], jobs), `/deadline?id=${oil.id}`);
  for (const step of ["Reopen", "Reopen and keep it", /^Delete/]) await press(step);
  expect(visibleText()).toContain("The next threshold, 79,200 km, was counted from its reading");
});

describe("a vehicle whose mileage is a job's", () => {
  const jobs = [
    { ...oil, completedKm: 46_000 },
    dueIn(panda, "tyres", 90, { mileageThresholdKm: 50_000 }),
  ];
  const openPanda = () => openApp(householdWith([panda], jobs), `/vehicle?id=${panda.id}`);

  test("shows it in the form, and takes no copy of it on saving", async () => {
    await openPanda();
    await press("Edit");
    expect(screen.getByLabelText("Mileage").props.value).toBe("46000");
    fill({ Nickname: "Red" });
    await press("Save");
    expect(stored().vehicles).toMatchObject([{ nickname: "Red", mileageKm: 45_000, readings: [] }]);
  });

  test.each([
    ["Edit", "Keep the number: 46,000 mi", /46,000 mi.*4,000 mi to go/],
    ["Edit", "Convert to 28,583 mi", /28,583 mi.*2,486 mi to go/],
    ["Update mileage", "Keep the number: 46,000 mi", /46,000 mi.*4,000 mi to go/],
  ])("asks once what a tap on mi means: %s, %s", async (opener, answer, result) => {
    await openPanda();
    await press(opener);
    await choose("miles");
    await press(answer);
    await press("Save");
    expect(visibleText()).toMatch(result);
  });
});

test("a sale silences a vehicle and frees its plate, and is reversed once that is free", async () => {
  phone.permission = "granted";
  await openApp(householdWith([panda], [insurance, oil]), `/vehicle?id=${panda.id}`);
  await press("Mark as sold");
  await press("Mark as sold");
  expect(system.upcoming()).toEqual([]);
  await openApp(undefined, "/");
  expect(visibleText()).not.toContain("AB123CD");
  await openApp(undefined, `/deadline/edit?id=${insurance.id}`);
  expect(visibleText()).toContain("No reminder will come | The vehicle is sold.");

  await openApp(undefined, "/deadline/edit");
  fill({ ...PANDA, Model: "Tipo" });
  await press("Save");
  await openApp(undefined, `/deadline?id=${insurance.id}`);
  await press("Undo sale");
  expect(visibleText()).toContain("Fiat Tipo now has the plate AB123CD.");
  await press("OK");
  await act(() => phone.store.records.removeVehicle(stored().vehicles[1].id));
  await press("Undo sale");
  const remindedOf = system.upcoming().map(({ content }) => content.data.deadlineId);
  expect(remindedOf).toEqual([insurance.id, insurance.id, insurance.id, oil.id]);
});
