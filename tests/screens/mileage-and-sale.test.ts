import { act, screen } from "@testing-library/react-native";

import { removeDeadlines } from "@/domain/edits";
import { renewDeadlines } from "@/domain/renewal";
import { system } from "@tests/stand-ins/native/notifications";
import { phone } from "@tests/stand-ins/native/phone";
import { dueIn, householdWith } from "@tests/support/households";
import { nextId } from "@tests/support/ids";
import { NOW } from "@tests/support/now";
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

describe("the threshold after a job", () => {
  const job = { ...oil, repeat: { months: 12, from: "done", km: 15_000 } as const };
  const mistyped = { ...panda, mileageKm: 64_200, readings: [{ day: "2026-12-06", km: 64_200 }] };

  async function enterTrueMileage(records?) {
    await openApp(records, `/vehicle?id=${panda.id}`);
    await press("Update mileage");
    fill({ Mileage: "46500" });
    await press("Save");
  }

  test.each([
    ["a mistyped mileage", mistyped, null],
    ["a mistyped job that is deleted since", panda, 64_200],
  ])("is named and moved if it was counted from %s", async (_name, vehicle, completedKm) => {
    const completed = householdWith([vehicle], [{ ...job, completedKm }]);
    const renewed = renewDeadlines(completed, [job], nextId, NOW);
    await enterTrueMileage(removeDeadlines(renewed, (one) => one.completedKm === 64_200));
    expect(visibleText()).toContain(
      "the threshold of “Oil change”, 79,200 km, was counted from 64,200 km on 7 Dec 2026.",
    );
    await press("Correct that job's reading");
    fill({ "Odometer at completion": "46200" });
    await press("Save");
    expect(visibleText()).toMatch(/46,500 km.*14,700 km to go/);
  });

  test.each([
    ["79200", "Its next threshold, 79,200 km, moves with that reading."],
    ["75000", "was completed at 64,200 km on 7 Dec 2026. Check the digits."],
  ])("saved from the form as %s moves only if it was the proposal", async (km, shown) => {
    await openApp(householdWith([panda], [{ ...job, completedKm: 64_200 }]));
    await press("Prepare next");
    fill({ "Mileage threshold": km });
    await press("Save");
    await enterTrueMileage();
    expect(visibleText()).toContain(shown);
  });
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
