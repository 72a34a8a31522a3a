import { shiftDays } from "@/domain/calendar";
import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone, resetPhone } from "@tests/stand-ins/native/phone";
import { backUp, restore } from "@tests/support/backups";
import { TODAY } from "@tests/support/now";
import { launchOnPhone } from "@tests/support/phone-store";
import { moveClockTo, withDeadlines } from "@tests/support/reminders";
import { deadlineFields } from "@tests/support/samples";
import { settle } from "@tests/support/store";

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
