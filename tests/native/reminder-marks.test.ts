import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone } from "@tests/stand-ins/native/phone";
import { backUp, restore } from "@tests/support/backups";
import { TODAY } from "@tests/support/now";
import { launchOnPhone } from "@tests/support/phone-store";
import {
  callsDuring,
  HOUR,
  many,
  moveClockTo,
  status,
  withDeadlines,
} from "@tests/support/reminders";
import { deadlineFields, vehicleFields } from "@tests/support/samples";
import { household } from "@tests/support/store";

const DAY = 24 * HOUR;

function deliverAt(iso: string) {
  moveClockTo(iso);
  return system.deliver();
}

describe("the tray", () => {
  test("completing, deleting and restoring clear reminders that are already shown", async () => {
    const store = await withDeadlines(
      ...Array(3).fill({ dueDate: "2027-01-07", reminderOffsetsDays: [0] }),
    );
    moveClockTo("2027-01-07T09:00:00Z");
    system.deliver();
    const shownAfter = async (work) => (await callsDuring(store, work)) && phone.shown.size;
    expect(await shownAfter(store.reminders.refresh)).toBe(3);
    expect(await shownAfter(() => store.records.completeDeadline(store.ids[0], TODAY))).toBe(2);
    expect(await shownAfter(() => store.records.removeDeadline(store.ids[1]))).toBe(1);
    expect(await shownAfter(async () => restore(store, await backUp(store)))).toBe(0);
  });

  test("on Android a deadline's last reminder outlasts a tap, until it is snoozed", async () => {
    const store = await withDeadlines({ dueDate: "2027-01-09", reminderOffsetsDays: [2, 1] });
    system.tap(deliverAt("2027-01-07T08:00Z")[0]);
    expect(phone.shown.size).toBe(0);
    system.tap(deliverAt("2027-01-08T08:00Z")[0]);
    await launchOnPhone();
    expect(phone.shown.size).toBe(isAndroid ? 1 : 0);
    await store.reminders.snooze(store.ids[0], "2027-01-09");
    expect(phone.shown.size).toBe(0);
  });

  test("with follow-ups, every reminder from the due date on outlasts a tap", async () => {
    const store = await withDeadlines({});
    await callsDuring(store, () => store.settings.edit({ remindWhenOverdue: true }));
    const firstSix = system.upcoming().slice(0, 6);
    expect(firstSix.map(({ content }) => content.autoDismiss)).toEqual([
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
  });

  test("it keeps each deadline's newest reminder, and none for a date that was changed", async () => {
    const store = await withDeadlines({ dueDate: "2027-01-08" }, { dueDate: "2027-01-08" });
    expect(deliverAt("2027-01-08T08:00Z")).toHaveLength(4);
    await callsDuring(store, () =>
      store.records.editDeadline(store.ids[1], { dueDate: "2028-01-08" }),
    );
    expect([...phone.shown.keys()]).toEqual([`${store.ids[0]}:0`]);
  });

  test("a full tray gets room for later reminders once the app is opened", async () => {
    const store = await withDeadlines(
      ...Array(55).fill({ dueDate: "2027-01-07", reminderOffsetsDays: [0] }),
      { dueDate: "2027-01-08", reminderOffsetsDays: [0] },
    );
    deliverAt("2027-01-07T08:00Z");
    await store.reminders.refresh();
    expect(deliverAt("2027-01-08T08:00Z")).toHaveLength(1);
  });
});

test("on iOS the badge counts what is due or overdue, also with the app closed", async () => {
  const store = await launchOnPhone();
  const vehicleId = await store.records.addVehicle(vehicleFields());
  const ids = [];
  for (const dueDate of ["2027-01-02", "2027-01-08", "2027-06-01"])
    ids.push(await store.records.addDeadline(deadlineFields(vehicleId, { dueDate })));
  await store.reminders.askOnce();
  const badges = [phone.badge];
  for (const day of ["07", "08"]) badges.push(deliverAt(`2027-01-${day}T08:00Z`) && phone.badge);
  store.startup.readClock();
  for (const id of ids.slice(0, 2)) {
    await callsDuring(store, () => store.records.completeDeadline(id, TODAY));
    badges.push(phone.badge);
  }
  expect(badges).toEqual(isAndroid ? [0, 0, 0, 0, 0] : [1, 1, 2, 1, 0]);
});

test("scheduled badges follow an edit to another deadline, and count no job without a next date", async () => {
  const store = await withDeadlines(
    { dueDate: "2028-06-01", reminderOffsetsDays: [0] },
    { dueDate: TODAY, type: "road_tax" },
  );
  const badge = () => phone.pending.get(`${store.ids[0]}:0`).content.badge;
  const before = badge();
  await callsDuring(store, () => store.records.completeDeadline(store.ids[1], TODAY));
  const after = badge();
  await callsDuring(store, () => store.settings.edit({ remindWhenOverdue: true }));
  expect([before, after, badge()]).toEqual(isAndroid ? Array(3).fill(undefined) : [2, 1, 1]);
});

describe("the repeating reminder to open the app", () => {
  const standby = () => phone.pending.get("open-the-app")?.trigger;
  const keepReminding = (store, remindWhenOverdue: boolean) =>
    callsDuring(store, () => store.settings.edit({ remindWhenOverdue }));

  test("stands only with Keep reminding me, outside the count, and each sync pushes it back", async () => {
    const store = await withDeadlines(...many(30));
    expect(phone.pending.size).toBe(60);
    await keepReminding(store, true);
    expect([phone.pending.size, status(store).scheduled.length]).toEqual([61, 60]);
    const { date, repeats } = standby();
    // The first deadline's first follow-up has no place.
    const firstLeftOut = Date.parse("2027-02-16T08:00Z");
    expect([repeats, Math.floor((firstLeftOut - date) / DAY)]).toEqual([true, 0]);
    expect(phone.pending.get("open-the-app").content.body).toBe(
      "More reminders are waiting. The first is for Insurance · AB123CD, due 15 Feb 2027.",
    );

    jest.setSystemTime(date + DAY);
    system.deliver();
    await store.reminders.refresh();
    // The second deadline's is on 21 February at 08:00.
    expect(standby().date).toBe(Date.parse("2027-02-20T10:00Z"));
    await keepReminding(store, false);
    expect(standby()).toBeUndefined();
  });

  test("leaves the tray once the app is opened", async () => {
    const store = await withDeadlines(...many(30));
    await keepReminding(store, true);
    // Android's tray has no room for it behind 60 others.
    jest.setSystemTime(standby().date - HOUR);
    system.deliver();
    phone.shown.clear();
    jest.setSystemTime(standby().date + HOUR);
    system.deliver();
    expect(phone.shown.has("open-the-app")).toBe(true);
    await store.reminders.refresh();
    expect(phone.shown.has("open-the-app")).toBe(false);
  });

  test("comes at least every 90 days while advance notices depend on it", async () => {
    const store = await withDeadlines(...Array(20).fill({ dueDate: "2028-06-01" }));
    await keepReminding(store, true);
    expect(standby().seconds * 1_000).toBe(90 * DAY);
  });

  test("stays quiet until the scheduled follow-ups have run out", async () => {
    const store = await withDeadlines({});
    await keepReminding(store, true);
    expect(standby().date).toBe(Date.parse("2027-05-13T10:00Z"));
    expect(status(store).openBy).toBeNull();
  });
});

test("a snooze survives a restart, never moves the due date, and goes with completion", async () => {
  const first = await withDeadlines({ dueDate: "2027-01-02", repeat: "never" });
  const [id] = first.ids;
  await first.reminders.snooze(id, "2027-01-13");
  const store = await launchOnPhone();
  expect(system.upcomingTimes()).toEqual(["2027-01-13T08:00:00.000Z"]);
  expect(system.upcoming()[0].content.title).toBe("Insurance 11 days overdue · AB123CD");
  await store.records.completeDeadline(id, TODAY);
  await callsDuring(store, () => store.reminders.snooze(id, "2027-01-14"));
  expect(household(store).deadlines).toMatchObject([{ dueDate: "2027-01-02", snoozedUntil: null }]);
  expect(phone.pending.size).toBe(0);
});

test("follow-ups that do not fit cost no reminder, and raise no note", async () => {
  const store = await withDeadlines(...many(15));
  const before = status(store).scheduled;
  await callsDuring(store, () => store.settings.edit({ remindWhenOverdue: true }));
  expect(status(store)).toMatchObject({ scheduled: before, openBy: null });
  expect([before.length, phone.pending.has("open-the-app")]).toEqual([60, true]);
});

test("a new due date clears a snooze, and another edit keeps it", async () => {
  const store = await withDeadlines({ dueDate: TODAY, reminderOffsetsDays: [0] });
  const edit = (changes) =>
    callsDuring(store, () => store.records.editDeadline(store.ids[0], changes));
  await store.reminders.snooze(store.ids[0], "2027-01-07");
  await edit({ dueDate: TODAY, notes: "Call the broker" });
  expect(system.upcomingTimes()).toEqual(["2027-01-07T08:00:00.000Z"]);
  await edit({ dueDate: "2028-01-07" });
  expect(system.upcomingTimes()).toEqual(["2028-01-07T08:00:00.000Z"]);
});

test("a job with no next date is asked about, without buttons, until it gets one", async () => {
  const store = await withDeadlines({ dueDate: TODAY });
  await callsDuring(store, () => store.records.completeDeadline(store.ids[0], TODAY));
  expect(system.upcomingTimes()).toEqual(["2027-12-07T08:00:00.000Z"]);
  const { title, body, categoryIdentifier } = system.upcoming()[0].content;
  expect([title, body, categoryIdentifier]).toEqual([
    "Insurance has no next date · AB123CD",
    "Fiat Panda. The next one would be due Thu 6 Jan. Tap to add it. This is the last reminder.",
    undefined,
  ]);
  await callsDuring(store, () => store.records.declineNextDeadline(store.ids[0]));
  expect(phone.pending.size).toBe(0);
});

test("a snooze may use the room that a full store reserves", async () => {
  const store = await withDeadlines({});
  const edit = jest.spyOn(store.repository, "edit");
  await store.reminders.snooze(store.ids[0], "2027-01-13");
  expect(edit).toHaveBeenCalledWith(expect.any(Function), { mayUseReserve: true });
});
