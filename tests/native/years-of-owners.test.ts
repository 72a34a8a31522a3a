import { daysBetween, shiftDays } from "@/domain/calendar";
import { getNextDueDate } from "@/domain/repeat";
import { wallTimeAt } from "@/domain/wall-clock";
import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone } from "@tests/stand-ins/native/phone";
import { TODAY } from "@tests/support/now";
import { createRandom } from "@tests/support/random";
import { startApp, type RunningApp } from "@tests/support/running-app";
import { deadlineFields, vehicleFields } from "@tests/support/samples";
import { household, settle } from "@tests/support/store";

// Owners with "Keep reminding me" on, whose app is closed except when a notification brings them to it.

const DAY = 86_400_000;
const TYPES = ["insurance", "road_tax", "inspection", "tyres"] as const;

const asksToOpen = ({ content }) => `${content.title} ${content.body}`.includes("Open the app");
const offsetOf = ({ content }) => Number(content.data.offsetDays);
const isAboutOpen = ({ content }) => content.categoryIdentifier !== undefined;

async function complete({ store }: RunningApp, { content }, andRenew: boolean) {
  const { deadlines, settings } = household(store);
  const deadline = deadlines.find(({ id }) => id === content.data.deadlineId);
  await store.records.completeDeadline(deadline.id, store.state.getState().today);
  if (!andRenew) return;
  const { vehicleId, type, title, id: previousDeadlineId } = deadline;
  const dueDate = getNextDueDate(deadline, settings);
  await store.records.addDeadline(
    deadlineFields(vehicleId, { type, title, dueDate, previousDeadlineId }),
  );
}

async function snooze({ store }: RunningApp, request) {
  const saves = [];
  const stop = store.reminders.onResponse((response) => {
    if (response.action === "snooze") saves.push(response.save());
  });
  system.tap(request, "Remind me tomorrow");
  stop();
  expect(await Promise.all(saves)).toHaveLength(1);
}

interface Owner {
  /** Whether this notification brings them to the app. */
  opensFor(request): boolean;
  act?(app: RunningApp, request): Promise<void>;
}

const OWNERS: Record<string, Owner> = {
  "never opens the app": { opensFor: () => false },
  "opens it only when asked": { opensFor: asksToOpen },
  "opens it only for the repeating reminder": { opensFor: ({ trigger }) => trigger.repeats },
  "snoozes three times, then renews": {
    opensFor: (request) => asksToOpen(request) || (isAboutOpen(request) && offsetOf(request) <= 0),
    async act(app, request) {
      if (!isAboutOpen(request) || offsetOf(request) > 0) return;
      await (offsetOf(request) > -3 ? snooze(app, request) : complete(app, request, true));
    },
  },
  "completes and never renews": {
    opensFor: (request) => asksToOpen(request) || (isAboutOpen(request) && offsetOf(request) <= 0),
    async act(app, request) {
      if (isAboutOpen(request) && offsetOf(request) <= 0) await complete(app, request, false);
    },
  },
};

async function setUp(dueDates: string[]) {
  phone.permission = "granted";
  const app = await startApp();
  const { records, settings } = app.store;
  const vehicleId = await records.addVehicle(vehicleFields());
  const adding = dueDates.map((dueDate, index) =>
    records.addDeadline(
      deadlineFields(vehicleId, { dueDate, type: TYPES[index % 4], title: `Job ${index}` }),
    ),
  );
  const ids = await Promise.all(adding);
  await settings.edit({ remindWhenOverdue: true });
  await app.stop();
  return { ids, app };
}

/** Jumps from one delivery to the next. Gives the days on which each deadline was named. */
async function live(owner: Owner, dueDates: string[], years: number) {
  let { ids, app } = await setUp(dueDates);
  const named = new Map<string, { day: string; title: string }[]>();
  for (const end = Date.now() + years * 365 * DAY; Date.now() < end;) {
    const [next] = system.upcoming();
    expect(next).toBeDefined();
    jest.setSystemTime(next.trigger.date + (isAndroid ? 600_000 : 0));
    const shown = system.deliver();
    for (const { content } of shown) {
      const earlier = named.get(content.data.deadlineId) ?? [];
      const day = wallTimeAt(Date.now(), phone.zone).day;
      named.set(content.data.deadlineId, [...earlier, { day, title: content.title }]);
    }
    if (shown.some(owner.opensFor)) {
      app = await startApp();
      for (const request of shown) await owner.act?.(app, request);
      await settle(app.store);
      await app.stop();
    }
    phone.shown.clear();
  }
  expect(phone.droppedByLimit).toBe(0);
  const daysOf = (id: string) => (named.get(id) ?? []).map(({ day }) => day);
  return { ids, named, daysOf, deadlines: household(app.store).deadlines };
}

const random = createRandom(4);
const FAMILY = Array.from({ length: 12 }, () => shiftDays(TODAY, random.between(35, 365)));

test("an owner who never opens the app always has another reminder coming", async () => {
  const { named } = await live(OWNERS["never opens the app"], FAMILY, 3);
  const standbyDays = named.get(undefined).map(({ day }) => day);
  expect(standbyDays.length).toBeGreaterThanOrEqual(10);
});

test.each(["opens it only when asked", "opens it only for the repeating reminder"])(
  "an owner who %s misses no reminder",
  async (name) => {
    const { ids, daysOf } = await live(OWNERS[name], FAMILY, 3);
    const followUps = Array.from({ length: 20 }, (_, index) => 30 * (index + 1));
    for (const [index, id] of ids.entries()) {
      const daysAfter = daysOf(id).map((day) => daysBetween(FAMILY[index], day));
      expect(daysAfter.slice(0, 26)).toEqual([-30, -7, -1, 0, 1, 7, ...followUps]);
    }
  },
);

test("an owner who snoozes is reminded on each next day, and no due date moves", async () => {
  const { deadlines, daysOf, ids } = await live(
    OWNERS["snoozes three times, then renews"],
    FAMILY.slice(0, 6),
    3,
  );
  const completed = deadlines.filter(({ status }) => status === "completed");
  expect(completed.length).toBeGreaterThan(15);
  for (const { id, dueDate, snoozedUntil } of completed) {
    const daysAfter = daysOf(id).map((day) => daysBetween(dueDate, day));
    expect([daysAfter, snoozedUntil]).toEqual([[-30, -7, -1, 0, 1, 2, 3], null]);
  }
  expect(deadlines.slice(0, ids.length).map(({ dueDate }) => dueDate)).toEqual(FAMILY.slice(0, 6));
});

test("an owner who never renews is asked about each job before its next date", async () => {
  const { deadlines, named } = await live(OWNERS["completes and never renews"], FAMILY, 4);
  const { settings } = household(phone.store);
  for (const deadline of deadlines) {
    const asked = named.get(deadline.id).find(({ title }) => title.includes("has no next date"));
    expect(daysBetween(asked.day, getNextDueDate(deadline, settings))).toBe(30);
  }
});

test("in a fleet of 100 with one date, every deadline is named in time and followed up", async () => {
  const dueDate = "2027-03-31";
  const { ids, daysOf } = await live(
    OWNERS["opens it only when asked"],
    Array(100).fill(dueDate),
    1,
  );
  for (const id of ids) {
    // Android shows only 50 of the 60, so a deadline's turn can come a round later.
    expect(daysBetween(daysOf(id)[0], dueDate)).toBeGreaterThanOrEqual(isAndroid ? 0 : 7);
    expect(daysOf(id).at(-1) > "2027-09-01").toBe(true);
  }
});
