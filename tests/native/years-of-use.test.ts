import { shiftDays } from "@/domain/calendar";
import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone } from "@tests/stand-ins/native/phone";
import { createRandom, type Random } from "@tests/support/random";
import { expectEarliest, oracleReminders, ZONES } from "@tests/support/reminder-oracle";
import { many } from "@tests/support/reminders";
import { startApp, type RunningApp } from "@tests/support/running-app";
import { deadlineFields, vehicleFields } from "@tests/support/samples";
import { household, settle } from "@tests/support/store";

const MINUTE = 60_000;
const DAY = 1_440 * MINUTE;
const YEARS = 3;

const ruleFrom = (random: Random, today: string) => ({
  dueDate: shiftDays(today, random.pick([random.between(-3, 5), random.between(0, 400)])),
  reminderOffsetsDays: [365, 30, 7, 1, 0].filter(() => random.chance(0.8)),
  reminderTime: random.pick(["00:00", "02:30", "09:00", "09:00", "23:45"]),
});

/** When each reminder came, by its id, due date and time. */
const cameAt = new Map<string, number>();

/** What happens to the app. Edits are not awaited, so that their syncs overlap. */
function eventsFor(world: RunningApp, random: Random, vehicleId: string) {
  const today = () => world.store.state.getState().today;
  const onSome = (status: string, act) => () => {
    const deadline = random.pick(
      household(world.store).deadlines.filter((one) => one.status === status),
    );
    if (deadline)
      act(world.store.records, deadline.id).catch((error) =>
        expect(error.message).toMatch("no longer exists"),
      );
  };
  const foreground = () => world.comeToForeground();
  const tick = () => world.stayOpen();
  async function moveClock(milliseconds: number, then: () => void) {
    await settle(world.store);
    jest.setSystemTime(Date.now() + milliseconds);
    const held = [...phone.pending.values()];
    system.deliver(isAndroid ? random.between(0, 90) * MINUTE : 0);
    for (const { identifier, content, trigger } of held) {
      if (!phone.pending.has(identifier))
        cameAt.set(`${identifier} ${content.data.due}`, trigger.date);
    }
    // The app remembers two days. A clock that is set back was wrong, so what came by it is due again.
    for (const [key, at] of cameAt)
      if (at > Date.now() || at <= Date.now() - 2 * DAY) cameAt.delete(key);
    then();
  }
  const add = () =>
    void world.store.records.addDeadline({
      ...deadlineFields(vehicleId, ruleFrom(random, today())),
      repeat: "never",
    });
  return [
    add,
    add,
    add,
    onSome("open", (records, id) => records.editDeadline(id, ruleFrom(random, today()))),
    onSome("open", (records, id) => records.completeDeadline(id, today())),
    onSome("open", (_, id) =>
      world.store.reminders.snooze(id, shiftDays(today(), random.between(1, 9))),
    ),
    onSome("completed", (records, id) => records.reopenDeadline(id)),
    onSome("open", (records, id) => records.removeDeadline(id)),
    () => void world.store.settings.edit({ remindWhenOverdue: random.chance(0.3) }),
    () => moveClock(random.between(1, 30 * 1_440) * MINUTE, foreground),
    () => moveClock(random.between(1, 1_440) * MINUTE, tick),
    () => moveClock(-random.between(1, 2_880) * MINUTE, random.pick([foreground, tick])),
    () => {
      phone.zone = random.pick(ZONES);
      random.pick([foreground, tick])();
    },
    () => {
      phone.permission = random.chance(0.8) ? "granted" : "denied";
      foreground();
    },
    async () => {
      await world.stop();
      system.forceStop();
      Object.assign(world, await startApp());
    },
  ];
}

test.each([1, 2])(
  `seed %i: through ${YEARS} years, the system holds what the oracle expects`,
  async (seed) => {
    const random = createRandom(seed);
    Object.assign(phone, { permission: "granted" });
    const world = await startApp();
    const events = eventsFor(world, random, await world.store.records.addVehicle(vehicleFields()));
    const seen = { cut: 0, failures: 0 };

    for (const end = Date.now() + YEARS * 365 * DAY; Date.now() < end;) {
      const failureRate = random.chance(0.15) ? 0.2 : 0;
      phone.beforeNotificationCall = () => {
        if (random.chance(failureRate)) throw new Error("The native call failed.");
      };
      for (let burst = random.between(1, 4); burst > 0; burst--) await random.pick(events)();
      await settle(world.store);
      phone.beforeNotificationCall = () => {};
      expect(phone.droppedByLimit).toBe(0);
      // iOS schedules nothing then, and the app says that reminders are off.
      if (!isAndroid && phone.permission !== "granted") continue;
      // The list may be wrong only while the app says so. The owner then taps Try again.
      if (world.store.state.getState().reminders.hasFailed) {
        seen.failures++;
        await world.store.reminders.refresh();
      }

      const { deadlines, settings } = household(world.store);
      const expected = oracleReminders(
        deadlines,
        settings.remindWhenOverdue,
        Date.now(),
        phone.zone,
        ({ id, dueDate, reminderTime }, offset) =>
          cameAt.has(`${id}:${offset} ${dueDate} ${reminderTime}`),
      );
      const held = system
        .upcoming()
        .flatMap(({ content: { data }, trigger }) =>
          trigger.repeats
            ? []
            : { id: data.deadlineId, offset: Number(data.offsetDays), fireAt: trigger.date },
        );
      expectEarliest(held, expected);
      expect(phone.pending.has("open-the-app")).toBe(
        settings.remindWhenOverdue && expected.length > 0,
      );
      expect(world.store.state.getState().reminders.hasFailed).toBe(false);
      if (expected.length > 60) seen.cut++;
    }
    expect(Math.min(seen.cut, seen.failures)).toBeGreaterThan(10);
  },
);

test("while the app stays open, each delivered reminder makes room for a waiting one", async () => {
  phone.permission = "granted";
  const app = await startApp();
  const vehicleId = await app.store.records.addVehicle(vehicleFields());
  for (const changes of many(20))
    await app.store.records.addDeadline(deadlineFields(vehicleId, changes));
  await settle(app.store);
  const [first] = system.upcoming();
  for (const time of [first.trigger.date - MINUTE, first.trigger.date]) {
    jest.setSystemTime(time);
    system.deliver();
    app.stayOpen();
    await settle(app.store);
  }
  expect([phone.shown.size, system.upcoming().length]).toEqual([1, 60]);
});
