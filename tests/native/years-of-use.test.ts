import { shiftDays } from "@/domain/calendar";
import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone } from "@tests/stand-ins/native/phone";
import { launchOnPhone } from "@tests/support/phone-store";
import { createRandom, type Random } from "@tests/support/random";
import { oracleReminders, ZONES } from "@tests/support/reminder-oracle";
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

/** What happens to the app. Edits are not awaited, so that their syncs overlap. */
function eventsFor(world: { store }, random: Random, vehicleId: string) {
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
  const foreground = () => {
    world.store.startup.readClock();
    void world.store.reminders.refresh();
  };
  const tick = () => {
    world.store.startup.readClock();
    void world.store.reminders.syncIfStale();
  };
  async function moveClock(milliseconds: number, then: () => void) {
    await settle(world.store);
    jest.setSystemTime(Date.now() + milliseconds);
    system.deliver(isAndroid ? random.between(0, 90) * MINUTE : 0);
    then();
  }
  const add = () =>
    void world.store.records.addDeadline(deadlineFields(vehicleId, ruleFrom(random, today())));
  return [
    add,
    add,
    add,
    onSome("open", (records, id) => records.editDeadline(id, ruleFrom(random, today()))),
    onSome("open", (records, id) => records.completeDeadline(id, today())),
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
      phone.permission = random.pick(["granted", "denied"] as const);
      foreground();
    },
    async () => {
      await settle(world.store);
      system.forceStop();
      world.store = await launchOnPhone();
    },
  ];
}

test.each([1, 2, 3])(
  `seed %i: through ${YEARS} years, the system holds what the oracle expects`,
  async (seed) => {
    const random = createRandom(seed);
    const world = { store: await launchOnPhone() };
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
      );
      const held = system
        .upcoming()
        .map(
          ({ content: { data }, trigger }) =>
            `${trigger.date} ${data.deadlineId} ${data.offsetDays}`,
        );
      expect(held.sort()).toEqual(
        expected
          .slice(0, 60)
          .map(({ fireAt, id, offset }) => `${fireAt} ${id} ${offset}`)
          .sort(),
      );
      expect(world.store.state.getState().reminders).toMatchObject({
        hasFailed: false,
        waiting: Math.max(0, expected.length - 60),
      });
      expect(phone.droppedByLimit).toBe(0);
      if (expected.length > 60) seen.cut++;
    }
    expect(Math.min(seen.cut, seen.failures)).toBeGreaterThan(10);
  },
);
