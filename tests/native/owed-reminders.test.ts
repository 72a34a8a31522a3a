import { shiftDays } from "@/domain/calendar";
import { selectWithoutNext } from "@/domain/series";
import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone, resetPhone } from "@tests/stand-ins/native/phone";
import { backUp, restore } from "@tests/support/backups";
import { TODAY } from "@tests/support/now";
import { launchOnPhone } from "@tests/support/phone-store";
import { many, moveClockTo, status, withDeadlines } from "@tests/support/reminders";
import { deadlineFields } from "@tests/support/samples";
import { household, settle } from "@tests/support/store";

// "No next date" and "Mileage reached" can be called for when their own day is already past.

const PROPOSED = "2028-01-06";

/** A yearly policy that is completed today. */
async function withJob() {
  const store = await withDeadlines({ dueDate: TODAY });
  await store.records.completeDeadline(store.ids[0], TODAY);
  await settle(store);
  return store;
}

function openOn(day: string) {
  moveClockTo(`${day}T10:00Z`);
  system.deliver();
  return launchOnPhone();
}

/** The days on which an owner who opens the app daily gets one of the two. */
async function daysAskedAfter(firstDay: string, days = 45) {
  const asked = [];
  for (let day = firstDay; day <= shiftDays(firstDay, days); day = shiftDays(day, 1)) {
    moveClockTo(`${day}T10:00Z`);
    for (const { content } of system.deliver())
      if (/has no next date|mileage reached/.test(content.title)) asked.push(day);
    await launchOnPhone();
  }
  return asked;
}

describe("No next date", () => {
  test("it comes once, also if the job is edited before and after", async () => {
    const { ids } = await withJob();
    const asked = [];
    for (const day of ["2027-12-06", "2027-12-20", "2028-01-03", "2028-01-17"]) {
      const store = await openOn(day);
      await store.records.editDeadline(ids[0], { notes: day });
      await settle(store);
      asked.push(...(await daysAskedAfter(day, 14)));
    }
    expect(asked).toEqual(["2027-12-07"]);
  });

  test.each([
    ["2027-12-20", "2027-12-30"],
    ["2028-01-05", "2028-01-06"],
    ["2028-03-01", "2028-03-02"],
  ])("restored to a new phone on %s, it comes on %s", async (day, expected) => {
    const backup = await backUp(await withJob());
    Object.assign(resetPhone(), { permission: "granted" });
    await restore(await openOn(day), backup);
    expect(await daysAskedAfter(day)).toEqual([expected]);
  });

  test("it comes when the next deadline is deleted shortly before its date", async () => {
    const first = await withJob();
    const nextId = await first.records.addDeadline(
      deadlineFields(first.vehicleId, { dueDate: PROPOSED, previousDeadlineId: first.ids[0] }),
    );
    await settle(first);
    const store = await openOn("2027-12-20");
    await store.records.removeDeadline(nextId);
    await settle(store);
    expect(await daysAskedAfter("2027-12-20")).toEqual(["2027-12-30"]);
  });

  test("it comes when a shorter interval brings the proposed date near", async () => {
    await withJob();
    const store = await openOn("2027-06-20");
    await store.settings.edit(({ defaultIntervalsMonths }) => ({
      defaultIntervalsMonths: { ...defaultIntervalsMonths, insurance: 6 },
    }));
    await settle(store);
    expect(await daysAskedAfter("2027-06-20")).toEqual(["2027-06-29"]);
  });

  test("the reminders that a job had while it was open do not count as it", async () => {
    const { ids } = await withDeadlines({
      dueDate: "2027-04-10",
      repeat: { months: 1, from: "due" },
    });
    // Today's reminder has come, 30 days to the minute before the proposed date.
    const store = await openOn("2027-04-10");
    await store.records.completeDeadline(ids[0], "2027-04-10");
    await settle(store);
    expect(await daysAskedAfter("2027-04-10")).toEqual(["2027-05-03"]);
  });

  test("with Keep reminding me, the follow-ups go on after it, and none comes twice", async () => {
    const store = await withJob();
    await store.settings.edit({ remindWhenOverdue: true });
    await settle(store);
    expect(phone.pending.size).toBe(5);
    expect(await daysAskedAfter("2027-12-01", 70)).toEqual(
      [-30, -7, -1, 0, 1, 7, 30].map((days) => shiftDays(PROPOSED, days)),
    );
  });

  test("no second one is planned while the system is delivering it", async () => {
    await withJob();
    moveClockTo("2027-12-07T08:00:01Z");
    await launchOnPhone();
    expect([system.deliver().length, system.upcoming()]).toEqual([1, []]);
  });

  test("a force stop does not cost it", async () => {
    await withJob();
    system.forceStop();
    await openOn("2027-12-20");
    expect(await daysAskedAfter("2027-12-20")).toEqual(isAndroid ? ["2027-12-30"] : []);
  });
});

describe("old history", () => {
  /** Four services of each of 20 vans, too far apart to be linked. */
  async function importHistory(store) {
    const rows = Array.from({ length: 80 }, (_, index) => {
      const day = shiftDays("2019-01-01", (index % 4) * 500 + index);
      return `VAN${Math.floor(index / 4)},Ford,Transit,2018,90000,Maintenance,${day},${day}`;
    });
    const headings = "Plate,Make,Model,Year,Mileage,Type,Due date,Completed on";
    const sheet = Buffer.from([headings, ...rows].join("\n"));
    const { pickers, pickedFile } = store.device;
    jest.spyOn(pickers, "pickAnyFile").mockResolvedValueOnce(pickedFile("vans.csv", sheet));
    await store.spreadsheets.commit(await store.spreadsheets.pick());
    await settle(store);
    expect(selectWithoutNext(household(store).deadlines)).toHaveLength(80);
  }

  /** A monthly job that is months behind. */
  async function leaveAtNotNow(store, vehicleId: string, doneOn: string) {
    const fields = { dueDate: "2026-10-10", repeat: { months: 1, from: "due" } } as const;
    const id = await store.records.addDeadline(deadlineFields(vehicleId, fields));
    await store.records.completeDeadline(id, doneOn);
    await settle(store);
  }

  const listPending = () => [...phone.pending.keys()].sort();

  test("it takes no place from an open deadline", async () => {
    const store = await withDeadlines(...many(15));
    const before = listPending();
    await importHistory(store);
    expect([listPending(), status(store).openBy]).toEqual([before, null]);
  });

  test("it has one reminder in all, and the phone keeps one note of that", async () => {
    await importHistory(await withDeadlines());
    expect(system.upcoming().map(({ content }) => content.body)).toEqual([
      expect.stringContaining("and 79 more with no next date"),
    ]);
    expect(await daysAskedAfter(TODAY, 21)).toHaveLength(1);
    expect((await launchOnPhone()).state.getState().local.passedReminders).toHaveLength(1);
  });

  test("a date of years ago is not given as if it were to come", async () => {
    const days = ["2021-03-01", "2023-06-01"];
    const store = await withDeadlines(...days.map((dueDate) => ({ dueDate })));
    for (const [index, day] of days.entries())
      await store.records.completeDeadline(store.ids[index], day);
    await settle(store);
    expect(system.upcoming()[0].content.body).toContain("Panda, and 1 more with no next date.");
  });

  test("with Keep reminding me, it is followed up as one job", async () => {
    const store = await withDeadlines({ dueDate: "2027-01-01" });
    await store.settings.edit({ remindWhenOverdue: true });
    await settle(store);
    const before = listPending();
    await importHistory(store);
    expect(listPending()).toEqual(expect.arrayContaining(before));
    expect(listPending()).toHaveLength(before.length + 4);
  });

  test("a job that is later left with a past date still gets its reminder", async () => {
    const store = await withDeadlines();
    await importHistory(store);
    await leaveAtNotNow(await openOn("2027-02-01"), store.vehicleId, "2026-10-10");
    expect(system.upcoming()[0].content.title).toBe("Insurance has no next date · AB123CD");
    expect(await daysAskedAfter("2027-02-01", 21)).toEqual(["2027-02-02"]);
  });

  test("a job done months late is not history, and has a place in a full list", async () => {
    const store = await withDeadlines(...many(16));
    await leaveAtNotNow(store, store.vehicleId, TODAY);
    expect(system.upcoming()[0].content.body).toContain("The next one would be due Sun 10 Jan.");
    expect(await daysAskedAfter(TODAY, 21)).toEqual(["2027-01-09"]);
  });
});

describe("Mileage reached comes the next morning, and then after 30 days", () => {
  const OIL = { type: "maintenance", dueDate: "2027-12-01", mileageThresholdKm: 48_000 };

  test("for the reading of a job that was done some days ago", async () => {
    const { ids } = await withDeadlines(OIL, { type: "tyres", repeat: "never" });
    const store = await openOn("2027-04-17");
    await store.records.completeDeadline(ids[1], "2027-04-15", {
      amount: null,
      completedKm: 50_000,
    });
    await settle(store);
    expect(await daysAskedAfter("2027-04-17")).toEqual(["2027-04-18", "2027-05-18"]);
  });

  test("for a threshold that is corrected to below an earlier reading", async () => {
    const { ids } = await withDeadlines(OIL);
    const store = await openOn("2027-02-10");
    await store.records.editDeadline(ids[0], { mileageThresholdKm: 44_000 });
    await settle(store);
    expect(await daysAskedAfter("2027-02-10")).toEqual(["2027-02-11", "2027-03-13"]);
  });

  test("and not again that day for a later time of day", async () => {
    const { ids } = await withDeadlines({ ...OIL, mileageThresholdKm: 44_000 });
    const store = await openOn("2027-01-07");
    await store.records.editDeadline(ids[0], { reminderTime: "18:00" });
    await settle(store);
    expect(system.upcomingTimes()[0]).toBe("2027-02-06T17:00:00.000Z");
  });
});
