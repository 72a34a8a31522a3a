import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { isAndroid, phone, pickedFile } from "@tests/stand-ins/native/phone";
import { dueIn, householdWith } from "@tests/support/households";
import { nextId } from "@tests/support/ids";
import { TODAY } from "@tests/support/now";
import { jpegBytes, pdfBytes, sampleVehicle } from "@tests/support/samples";
import {
  choose,
  fill,
  openApp,
  pickDateTime,
  pickFiles,
  press,
  rebuildScreens,
  toggle,
  visibleText,
  wait,
} from "@tests/support/screens";
import { household } from "@tests/support/store";

const panda = sampleVehicle({ readings: [{ day: "2026-12-01", km: 45_000 }] });
const insurance = dueIn(panda, "insurance", 10);
const oil = dueIn(panda, "maintenance", -30, { title: "Oil change", completedAt: "2026-12-07" });

const stored = () => household(phone.store);
const valueOf = (label: string) => screen.getByLabelText(label).props.value;
const openFirst = (deadlines, query = "") =>
  openApp(householdWith([panda], deadlines), `/deadline?id=${deadlines[0].id}${query}`);
const openNextForm = (previous) =>
  openApp(householdWith([panda], [previous]), `/deadline/edit?after=${previous.id}`);

describe("completing", () => {
  test("a renewal takes three taps, and the new deadline leads to the one before", async () => {
    await openFirst([{ ...insurance, notes: "Policy 4711", amount: 300 }]);
    for (const step of ["Mark completed", "Confirm", "Renew for 16 Jan 2028"]) await press(step);
    expect(stored().deadlines[1]).toMatchObject({ amount: 300, notes: null });
    await press(/^Insurance/);
    await press(/^Insurance, due 16 Jan 2027/);
    expect(visibleText()).toMatch(/Done 6 Jan 2027.*Policy 4711/);
  });

  test("the amount, odometer and receipt are recorded, and outlast a question", async () => {
    await openFirst([insurance], "&action=complete");
    fill({ "Amount paid": "412,50", Odometer: "4600" });
    await pickFiles("Choose file", { "receipt.pdf": pdfBytes() });
    await press("Confirm");
    expect(visibleText()).toContain("the odometer showed 45,000 km on 1 Dec 2026");
    await press("Correct it");
    fill({ Odometer: "46000" });
    await press("Confirm");
    await press("Not now");
    expect(stored()).toMatchObject({
      deadlines: [{ amount: 412.5, completedKm: 46_000, completedAt: TODAY }],
      attachments: [{ fileName: "receipt.pdf" }],
    });
    expect([...phone.files.keys()].join()).toContain(stored().attachments[0].filePath);
  });

  test("a repeated Done opens one dialog, which follows midnight, and none once completed", async () => {
    const pressDone = async () => {
      act(() => router.setParams({ action: "complete" }));
      await wait();
    };
    await openFirst([{ ...insurance, repeat: "never" }], "&action=complete");
    await pressDone();
    jest.setSystemTime(Date.parse("2027-01-07T12:00:00Z"));
    await wait(15_000);
    await press("Confirm");
    await pressDone();
    expect(stored().deadlines[0].completedAt).toBe("2027-01-07");
    expect(visibleText()).not.toMatch(/Completion date|Renew for/);
  });

  test("a date years off is questioned, and a past proposal goes through the form", async () => {
    await openFirst([{ ...insurance, repeat: { months: 12, from: "done" } }], "&action=complete");
    await pickDateTime("Completion date", "2027-01-07");
    await press("Confirm");
    expect(visibleText()).toContain("cannot be in the future");
    await pickDateTime("Completion date", "2025-01-06");
    await press("Confirm");
    expect(visibleText()).toContain("About 2 years before the due date");
    await press("Use this date");
    expect(visibleText()).toContain("due 6 Jan 2026, which is already past");
    expect(screen.queryByRole("button", { name: /^Renew/ })).toBeNull();
    await press("Prepare next");
    expect(visibleText()).toContain("This date is in the past");
  });

  test("a proposal after 2199 goes through the form, which refuses it", async () => {
    await openFirst([{ ...insurance, dueDate: "2199-06-01" }], "&action=complete");
    await press("Confirm");
    expect(visibleText()).toContain("due 1 Jun 2200, which is too far ahead");
    await press("Prepare next");
    await press("Save");
    expect(visibleText()).toContain("Choose a year from 1900 to 2199.");
  });

  test("reopening offers to remove the next one, and the earlier date is proposed again", async () => {
    await openFirst([oil, dueIn(panda, "maintenance", 300, { previousDeadlineId: oil.id })]);
    for (const step of ["Reopen", "Reopen and keep it", "Mark completed", "Confirm"])
      await press(step);
    expect(visibleText()).toMatch(
      /already there: “Maintenance”, due 2 Nov 2027. \| Open it \| Not now/,
    );
    for (const step of ["Not now", "Reopen", "Reopen and remove it"]) await press(step);
    await press("Mark completed");
    await press("Confirm");
    expect(stored().deadlines).toMatchObject([{ completedAt: "2026-12-07" }]);
  });

  test("Undo brings back a next one that was removed by reopening", async () => {
    const next = dueIn(panda, "maintenance", 300, { previousDeadlineId: oil.id, notes: "Booked" });
    await openFirst([oil, next]);
    for (const step of ["Reopen", "Reopen and remove it", "Undo"]) await press(step);
    expect(stored().deadlines).toEqual([oil, next]);
  });

  test("a corrected completion offers to move the next one", async () => {
    const repeat = { months: 12, from: "done", km: 15_000 };
    const counted = { previousDeadlineId: oil.id, repeat, mileageThresholdKm: 60_000 };
    const next = dueIn(panda, "maintenance", 335, counted);
    await openFirst([{ ...oil, repeat }, next]);
    for (const step of ["Reopen", "Reopen and keep it", "Mark completed"]) await press(step);
    await pickDateTime("Completion date", "2026-11-04");
    fill({ Odometer: "43000" });
    await press("Confirm");
    expect(visibleText()).toContain("move its date to 4 Nov 2027 and its threshold to 58,000 km.");
    await press("Move it");
    expect(stored().deadlines[1]).toMatchObject({
      dueDate: "2027-11-04",
      mileageThresholdKm: 58_000,
    });
    expect(visibleText()).toContain("The next one is moved");
    await press("Undo");
    expect(stored().deadlines).toMatchObject([{ status: "open" }, next]);
  });

  test("a renewal that would lose the threshold says so, and leads with the form", async () => {
    await openFirst([dueIn(panda, "maintenance", 10, { mileageThresholdKm: 46_000 })]);
    await press("Mark completed");
    await press("Confirm");
    expect(visibleText()).toMatch(/has no mileage threshold.* \| Prepare next \| Renew for/);
  });

  (isAndroid ? test.each : test.skip.each)([
    ["its process", () => openApp()],
    ["only its screens", () => rebuildScreens()],
  ])("the dialog comes back when Android ends %s behind the camera", async (_what, comeBack) => {
    await openFirst([insurance], "&action=complete");
    fill({ "Amount paid": "80" });
    let endPick;
    phone.picks.push(() => new Promise((resolve) => (endPick = resolve)));
    await press("Take photo");
    phone.interruptedPick = [pickedFile("camera.jpg", jpegBytes())];
    await comeBack();
    await press("Confirm");
    await act(async () => endPick(null));
    expect(stored()).toMatchObject({
      deadlines: [{ amount: 80 }],
      attachments: [{ kind: "image" }],
    });
  });
});

describe("series", () => {
  test("old history is dated and joined to this year's deadline in a tap each", async () => {
    const old = { ...insurance, id: nextId(), dueDate: "2026-01-16" };
    await openFirst([old, insurance], "&action=complete");
    for (const step of ["On the due date", "Confirm"]) await press(step);
    expect(visibleText()).toContain("Already entered | “Insurance”, due 16 Jan 2027 | Renew for");
    await press(/^Already entered/);
    expect(stored().deadlines).toMatchObject([
      { completedAt: "2026-01-16" },
      { previousDeadlineId: old.id },
    ]);
  });

  test("Not needed can be undone", async () => {
    await openApp(householdWith([panda], [oil]));
    await press("Not needed");
    expect(visibleText()).not.toContain("No next date");
    await press("Undo");
    expect(visibleText()).toContain("No next date for Oil change");
  });

  test("the notice lets the owner point to a next one with another title", async () => {
    await openApp(
      householdWith([panda], [oil, dueIn(panda, "maintenance", 300, { title: "Service" })]),
    );
    expect(visibleText()).toContain("No next date for Oil change");
    await press("Already entered");
    await choose(/^Service/);
    expect(visibleText()).not.toContain("No next date");
    await press("Undo");
    expect(visibleText()).toContain("No next date for Oil change");
  });

  test("a link to another job can be taken back, and that job stays", async () => {
    const belt = { title: "Timing belt", previousDeadlineId: oil.id };
    await openFirst([oil, dueIn(panda, "maintenance", 900, belt)]);
    for (const step of ["Prepare next", "Separate them", "Save"]) await press(step);
    expect(stored().deadlines.slice(1)).toMatchObject([
      { title: "Timing belt", previousDeadlineId: null },
      { title: "Oil change", previousDeadlineId: oil.id },
    ]);
  });

  test("a one-off of the same title does not stand in for a repeating job", async () => {
    const repair = dueIn(panda, "maintenance", -3, { title: oil.title, completedAt: TODAY });
    await openApp(householdWith([panda], [oil, { ...repair, repeat: "never" }]));
    expect(visibleText()).toContain("No next date for Oil change");
  });
});

describe("the form", () => {
  const paid = dueIn(panda, "insurance", 10, { completedAt: TODAY });

  test("a proposal moved by whole months can become the rule", async () => {
    await openNextForm(paid);
    expect(visibleText()).toContain("12 months after the last due date, 16 Jan 2027.");
    await pickDateTime("Due date", "2027-07-16");
    await press("Repeat every 6 months from now on");
    await press("Save");
    expect(stored().deadlines[1]).toMatchObject({ dueDate: "2027-07-16", repeat: { months: 6 } });
  });

  test("the other way of counting is one tap away, and can become the rule", async () => {
    await openNextForm(paid);
    await press("Count from the completion date: 6 Jan 2028");
    await press("Always count from the completion date");
    await press("Save");
    expect(stored().deadlines[1]).toMatchObject({
      dueDate: "2028-01-06",
      repeat: { from: "done" },
    });
  });

  test("after an early test, the other way is the date that Renew offered", async () => {
    await openNextForm(dueIn(panda, "inspection", 55, { completedAt: TODAY }));
    await press("Count from the completion date: 5 Jan 2029");
    await press("Save");
    expect(stored().deadlines[1]).toMatchObject({ dueDate: "2029-01-05", repeat: null });
  });

  test("the proposed date and threshold follow the rule, and the owner's own do not", async () => {
    await openNextForm({ ...oil, completedKm: 45_500 });
    await press(/^Repeats/);
    fill({ "Months between": "6", "Distance between": "10000" });
    await wait();
    expect(visibleText()).toMatch(/Due date \| 7 Jun 2027/);
    expect(valueOf("Mileage threshold")).toBe("55500");
    await pickDateTime("Due date", "2027-06-20");
    fill({ "Months between": "9" });
    await press("Save");
    expect(stored().deadlines[1].dueDate).toBe("2027-06-20");
  });

  test("choosing Never for the last one leaves its proposed date and threshold", async () => {
    const repeat = { months: 6, from: "done", km: 15_000 };
    await openNextForm({ ...oil, repeat, completedKm: 45_000 });
    await press(/^Repeats/);
    await choose("Never");
    await press("Save");
    expect(stored().deadlines[1]).toMatchObject({
      dueDate: "2027-06-07",
      mileageThresholdKm: 60_000,
      repeat: "never",
    });
  });

  test("the month's end stays off once it is switched off", async () => {
    const repeat = { months: 6, from: "due", day: 31 };
    await openNextForm({ ...paid, dueDate: "2026-12-31", repeat });
    await press(/^Repeats/);
    await toggle(/^To the month's end/);
    await press("Save");
    expect(stored().deadlines[1].repeat).toEqual({ months: 6, from: "due" });
  });

  test("a link chooses the type, a suggestion fills the rule, and its error unfolds it", async () => {
    phone.locale = { regionCode: "GB", currencyCode: "GBP" };
    await openApp(householdWith([panda]), "/deadline/edit?type=road_tax");
    await press("Vehicle tax, 6 months");
    await pickDateTime("Due date", "2027-03-01");
    expect(visibleText()).toContain("| Repeats every 6 months |");
    await pickDateTime("Due date", "2027-06-30");
    await press("Repeats every 6 months, to the month's end");
    fill({ "Months between": "0" });
    await press(/^Repeats/);
    await press("Save");
    expect(visibleText()).toContain("Enter whole months from 1 to 120.");
    fill({ "Months between": "6" });
    await press("Save");
    expect(stored().deadlines).toMatchObject([
      { title: "Vehicle tax", repeat: { months: 6, day: 31 } },
    ]);
  });

  test("a suggestion's title and rule go with its type, unless the owner made them their own", async () => {
    await openApp(householdWith([panda]), "/deadline/edit?type=maintenance");
    const shown = () => [valueOf("Title"), /Repeats every ([^|]*) \|/.exec(visibleText())[1]];
    await press("Oil change");
    await choose("Inspection");
    expect(shown()).toEqual(["", "24 months"]);
    fill({ Title: "Mot" });
    expect(shown()).toEqual(["Mot", "12 months"]);
    fill({ Title: "Motorcycle test" });
    expect(shown()).toEqual(["Motorcycle test", "24 months"]);

    await choose("Tyres");
    await press("Winter tyres");
    fill({ Title: "Winter tyres on" });
    expect(shown()).toEqual(["Winter tyres on", "12 months"]);
    await press(/^Repeats/);
    fill({ "Months between": "9" });
    await choose("Inspection");
    expect(shown()).toEqual(["Winter tyres on", "9 months"]);
    fill({ Title: "MOT" });
    expect(shown()).toEqual(["MOT", "9 months"]);
  });

  test("an edit shows the currency, leaves the rule, and ends the snooze of the old date", async () => {
    const base = householdWith([panda], [{ ...insurance, snoozedUntil: "2027-01-12" }]);
    const settings = { ...base.settings, currency: "EUR" };
    await openApp({ ...base, settings }, `/deadline/edit?id=${insurance.id}`);
    expect(visibleText()).toContain("Amount | €");
    await pickDateTime("Due date", "2027-01-02");
    await press("Save");
    expect(stored().deadlines).toMatchObject([
      { dueDate: "2027-01-02", snoozedUntil: null, repeat: null },
    ]);
  });

  test("an interval changed in Settings is proposed for a deadline with no rule", async () => {
    await openApp(householdWith([panda], [paid]), "/settings");
    await press("Renewal intervals");
    await press(/^Insurance/);
    fill({ Months: "3" });
    await press("Save");
    await openApp(undefined, `/deadline/edit?after=${paid.id}`);
    expect(visibleText()).toMatch(/Due date \| 16 Apr 2027/);
  });
});
