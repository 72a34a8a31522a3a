import { Platform } from "react-native";

import { selectRemindersOffReason } from "@/store/reminder-status";
import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone } from "@tests/stand-ins/native/phone";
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
import { settle } from "@tests/support/store";

describe("text", () => {
  test("stays true when read later, hides amounts and notes, and marks the last reminder", async () => {
    const store = await withDeadlines({
      dueDate: "2027-06-15",
      reminderOffsetsDays: [7, 0],
      amount: 412.5,
      notes: "Secret",
    });
    const texts = () =>
      system.upcoming().map(({ content }) => `${content.title} | ${content.body}`);
    expect(texts()).toEqual([
      "Insurance due in 7 days · AB123CD | Fiat Panda. Due Tue 15 Jun.",
      "Insurance due today · AB123CD | Fiat Panda. Due Tue 15 Jun. This is the last reminder.",
    ]);
    await store.settings.edit({ remindWhenOverdue: true });
    await store.records.editVehicle(store.vehicleId, { plate: "NEW1" });
    await settle(store);
    expect(texts().slice(1)).toEqual([
      "Insurance due today · NEW1 | Fiat Panda. Due Tue 15 Jun.",
      "Insurance 1 day overdue · NEW1 | Fiat Panda. Was due Tue 15 Jun.",
      "Insurance 7 days overdue · NEW1 | Fiat Panda. Was due Tue 15 Jun.",
      "Insurance 30 days overdue · NEW1 | Fiat Panda. Was due Tue 15 Jun.",
      "Open the app to keep your reminders coming | More reminders are waiting. The first is for Insurance · NEW1, due 15 Jun 2027.",
    ]);
  });

  test("every kind has the vehicle's nickname beside its plate, and none has its notes", async () => {
    const service = { type: "maintenance", title: "Service", dueDate: "2027-12-01" };
    const store = await withDeadlines(
      { dueDate: TODAY },
      { ...service, mileageThresholdKm: 40_000 },
      { ...service, mileageThresholdKm: 60_000 },
    );
    await store.records.completeDeadline(store.ids[0], TODAY);
    await store.settings.edit({ remindWhenOverdue: true });
    await settle(store);
    await store.records.editVehicle(store.vehicleId, { nickname: "Blue van", notes: "Secret" });
    await settle(store);
    const texts = system.upcoming().map(({ content }) => `${content.title} ${content.body}`);
    expect(texts.join()).toMatch(/mileage reached.*Check the odometer.*due in.*no next date/);
    expect(texts.filter((text) => !text.includes("AB123CD · Blue van"))).toEqual([]);
    expect(JSON.stringify(system.upcoming())).not.toContain("Secret");
  });

  test.each([
    [15, []],
    [16, [57, 58, 59]],
  ])("with %i deadlines, reminders %j ask to open the app", async (count, asking) => {
    await withDeadlines(...many(count));
    expect(
      system
        .upcoming()
        .flatMap(({ content }, index) => (content.body.includes("Open the app") ? index : [])),
    ).toEqual(asking);
  });
});

test("when the cap falls inside one instant, earlier reminders ask to open the app too", async () => {
  await withDeadlines(
    ...["2027-04-15", "2027-09-30"].flatMap((dueDate) => Array(8).fill({ dueDate })),
  );
  const asking = system.upcoming().filter(({ content }) => content.body.includes("Open the app"));
  expect(asking.map(({ content }) => content.data.offsetDays).join()).toBe("1,1,1,0,0,0,0");
});

test("of 100 due on one day, the last one scheduled speaks for the rest", async () => {
  await withDeadlines(...Array(100).fill({ dueDate: "2027-03-31" }));
  const speaking = system.upcoming().filter(({ content }) => content.body.includes(" more "));
  expect(speaking.map(({ content }) => content.body)).toEqual([
    "Fiat Panda, and 40 more due 31 Mar. Due Wed 31 Mar. Open the app to keep your later reminders coming.",
  ]);
});

test("each sound has its own channel, and none is really silent", async () => {
  await withDeadlines(
    ...["default", "chime", "bell", "none"].map((reminderSound) => ({
      reminderSound,
      reminderOffsetsDays: [0],
    })),
  );
  const requests = [...phone.pending.values()];
  expect(requests.map(({ content }) => content.sound)).toEqual([
    true,
    "chime.wav",
    "bell.wav",
    false,
  ]);
  expect(requests.map(({ trigger }) => phone.channels.get(trigger.channelId)?.sound)).toEqual(
    isAndroid ? [undefined, "chime.wav", "bell.wav", null] : Array(4).fill(undefined),
  );
  expect(await system.foregroundBehaviour()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
    shouldSetBadge: !isAndroid,
  });
});

describe("sync", () => {
  test("an edit makes only the calls that it needs", async () => {
    const store = await withDeadlines(...many(30));
    const [id] = store.ids;
    const edit = async (changes) =>
      (await callsDuring(store, () => store.records.editDeadline(id, changes))).filter(
        (call) => !["badge", "list shown"].includes(call),
      );
    expect(await edit({ notes: "Paid" })).toEqual(["list"]);
    expect(await edit({ reminderOffsetsDays: [30, 7, 2, 0] })).toEqual([
      "list",
      `cancel ${id}:1`,
      `schedule ${id}:2`,
      "list",
    ]);
  });

  test("a change of sound alone is scheduled again", async () => {
    const store = await withDeadlines({});
    await callsDuring(store, () =>
      store.records.editDeadline(store.ids[0], { reminderSound: "bell" }),
    );
    expect(system.upcoming().map(({ content }) => content.sound)).toEqual(
      Array(4).fill("bell.wav"),
    );
  });

  test("a reminder that the system takes and does not hold is reported", async () => {
    phone.dropsSilently = (id) => id.endsWith(":7");
    const { hasFailed, scheduled } = status(await withDeadlines({}));
    expect([hasFailed, scheduled.map(({ offsetDays }) => offsetDays)]).toEqual([true, [30, 1, 0]]);
  });

  test("what the system holds is saved, and known at the next launch before any sync", async () => {
    const { scheduled } = status(await withDeadlines({}));
    phone.beforeNotificationCall = () => {
      throw new Error("refused");
    };
    expect(scheduled).toHaveLength(4);
    expect(status(await launchOnPhone())).toMatchObject({ scheduled, hasFailed: true });
  });

  test("reminders that 1.0.0 scheduled are replaced in place, and a late one is kept", async () => {
    const store = await withDeadlines({ dueDate: "2027-01-14", reminderOffsetsDays: [7, 0] });
    const [deadlineId] = store.ids;
    phone.pending.clear();
    for (const [offsetDays, day] of [
      ["7", "07"],
      ["0", "14"],
    ]) {
      const [identifier, date] = [
        `${deadlineId}:${offsetDays}`,
        Date.parse(`2027-01-${day}T08:00Z`),
      ];
      const data = {
        deadlineId,
        offsetDays,
        fireAt: String(date),
        due: "2027-01-14 09:00",
        fingerprint: "[]",
      };
      phone.pending.set(identifier, {
        identifier,
        content: { data },
        trigger: { type: "date", date },
      });
    }
    moveClockTo("2027-01-07T08:00:05Z");
    const calls = await callsDuring(store, launchOnPhone);
    expect(calls.filter((call) => /^(cancel|schedule)/.test(call))).toEqual([
      `schedule ${deadlineId}:0`,
    ]);
    expect([...phone.pending.values()].map(({ content }) => content.categoryIdentifier)).toEqual([
      undefined,
      "deadline",
    ]);
  });

  test("a launch repairs the alarms that a force stop dropped", async () => {
    await withDeadlines({});
    system.forceStop();
    await launchOnPhone();
    expect(system.upcoming()).toHaveLength(4);
  });

  test("one failing call does not stop the batch, is reported, and is made up for", async () => {
    const store = await withDeadlines();
    phone.beforeNotificationCall = (call) => {
      if (call.endsWith(":7")) throw new Error("refused");
    };
    await store.records.addDeadline(deadlineFields(store.vehicleId));
    await settle(store);
    expect([
      system.upcoming().length,
      store.state.getState().reminders.scheduled.length,
      status(store).hasFailed,
    ]).toEqual([3, 3, true]);
    await callsDuring(store, store.reminders.refresh);
    expect([system.upcoming().length, status(store).hasFailed]).toEqual([4, false]);
  });

  test("a late reminder goes at once when its notice is removed", async () => {
    const store = await withDeadlines({ dueDate: "2027-01-08", reminderOffsetsDays: [1, 0] });
    moveClockTo("2027-01-07T08:00:05Z");
    await callsDuring(store, () =>
      store.records.editDeadline(store.ids[0], { reminderOffsetsDays: [0] }),
    );
    expect([...phone.pending.keys()]).toEqual([`${store.ids[0]}:0`]);
  });

  test("a reminder that is seconds away is left alone", async () => {
    const store = await withDeadlines({ dueDate: "2027-01-07", reminderOffsetsDays: [0] });
    moveClockTo("2027-01-07T07:59:58Z");
    expect(
      (await callsDuring(store, store.reminders.refresh)).filter((call) =>
        /^(cancel|schedule)/.test(call),
      ),
    ).toEqual([]);
    expect(system.upcoming()).toHaveLength(1);
  });

  test("Android keeps a late reminder for three days, outside every count, unless it is edited", async () => {
    const late = { dueDate: "2027-01-07", reminderOffsetsDays: [0] };
    const store = await withDeadlines(late, late, ...many(20));
    const isPending = () => store.ids.slice(0, 2).map((id) => phone.pending.has(`${id}:0`));
    moveClockTo("2027-01-07T08:10:00Z");
    await store.reminders.refresh();
    expect(isPending()).toEqual([isAndroid, isAndroid]);
    expect([system.upcoming().length, store.state.getState().reminders.scheduled.length]).toEqual([
      60, 60,
    ]);
    await callsDuring(store, () =>
      store.records.editDeadline(store.ids[0], { reminderTime: "08:00" }),
    );
    expect(isPending()).toEqual([false, isAndroid]);
    jest.setSystemTime(Date.now() + 71 * HOUR);
    await store.reminders.refresh();
    expect(isPending()).toEqual([false, isAndroid]);
    jest.setSystemTime(Date.now() + HOUR);
    await store.reminders.syncIfStale();
    expect(isPending()).toEqual([false, false]);
  });

  test.each([true, false])(
    "flying west repeats no reminder (opened before leaving: %s)",
    async (isOpened) => {
      const { ids } = await withDeadlines({ dueDate: "2027-01-08", reminderOffsetsDays: [1, 0] });
      moveClockTo("2027-01-07T08:10:00Z");
      expect(system.deliver()).toHaveLength(1);
      if (isOpened) await launchOnPhone();
      phone.zone = "Europe/London";
      await launchOnPhone();
      const store = await launchOnPhone();
      expect(system.upcomingTimes()).toEqual(["2027-01-08T09:00:00.000Z"]);
      await callsDuring(store, () => store.records.editDeadline(ids[0], { reminderTime: "18:00" }));
      expect(system.upcomingTimes()[0]).toBe("2027-01-07T18:00:00.000Z");
    },
  );

  test("flying west keeps a reminder that the system had not yet delivered", async () => {
    await withDeadlines({ dueDate: "2027-01-07", reminderOffsetsDays: [0] });
    moveClockTo("2027-01-07T08:10:00Z");
    phone.zone = "Europe/London";
    await launchOnPhone();
    await launchOnPhone();
    expect(system.upcomingTimes()).toEqual(["2027-01-07T09:00:00.000Z"]);
  });

  test("flying east reschedules, and names the deadline whose reminder was skipped", async () => {
    phone.zone = "America/New_York";
    const store = await withDeadlines(
      { dueDate: "2027-01-07", reminderOffsetsDays: [1, 0] },
      { dueDate: "2027-02-01", reminderOffsetsDays: [0] },
    );
    expect(system.upcomingTimes()[0]).toBe("2027-01-06T14:00:00.000Z");
    phone.zone = "Europe/Rome";
    await callsDuring(store, store.startup.readClock);
    expect(system.upcomingTimes()).toEqual([
      "2027-01-07T08:00:00.000Z",
      "2027-02-01T08:00:00.000Z",
    ]);
    expect((await launchOnPhone()).state.getState().local.skippedByZone).toEqual([store.ids[0]]);
  });
});

describe("permission", () => {
  const offReason = (store) => selectRemindersOffReason(store.state.getState());

  test("a new owner is not accused, is asked once, and a grant in the settings is noticed", async () => {
    phone.answerToPrompt = "denied";
    const store = await launchOnPhone();
    expect([offReason(store), phone.prompts]).toEqual([null, 0]);
    await store.reminders.askOnce();
    expect([offReason(store), phone.prompts]).toEqual(["blocked", 1]);
    phone.permission = "unasked";
    const next = await launchOnPhone();
    await next.reminders.askOnce();
    expect([offReason(next), phone.prompts]).toEqual(["askable", 1]);
    phone.permission = isAndroid ? "granted" : "provisional";
    await next.reminders.refresh();
    expect(offReason(next)).toBeNull();
  });

  test("channels that cannot be created stop neither the prompt nor the reminders", async () => {
    phone.channels.set("of-expo-go", { importance: 3 });
    phone.beforeNotificationCall = (call) => {
      if (["channel", "category"].includes(call)) throw new Error("Not supported.");
    };
    const store = await launchOnPhone();
    await store.records.addDeadline(
      deadlineFields(await store.records.addVehicle(vehicleFields())),
    );
    await store.reminders.askOnce();
    expect([phone.prompts, offReason(store), status(store).hasFailed]).toEqual([1, null, false]);
    expect(system.upcoming()).toHaveLength(4);
  });

  test("Android 12 has no prompt to offer", async () => {
    if (isAndroid) jest.spyOn(Platform, "Version", "get").mockReturnValue(32);
    expect(status(await launchOnPhone()).access.permission).toBe(isAndroid ? "blocked" : "askable");
  });

  test("a blocked channel is reported", async () => {
    phone.channels.set("reminders-bell-1", { importance: 2 });
    expect(status(await withDeadlines()).access.blockedSounds).toEqual(isAndroid ? ["bell"] : []);
  });
});
