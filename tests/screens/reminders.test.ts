import { Linking } from "react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone } from "@tests/stand-ins/native/phone";
import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";
import {
  addDeadline,
  choose,
  comeToForeground,
  fill,
  openApp,
  openTab,
  pickDateTime,
  press,
  tick,
  visibleText,
} from "@tests/support/screens";

const panda = sampleVehicle();
const insurance = dueIn(panda, "insurance", 10);

beforeEach(() => (phone.permission = "granted"));

test("defaults from Settings fill a new deadline, and a sixth reminder is refused", async () => {
  await openApp(householdWith([panda]), "/settings");
  for (const label of ["30 days", "7 days"]) await tick(label);
  await press("Other");
  fill({ "Days before the due date": "366" });
  await press("Add");
  expect(visibleText()).toContain("Enter whole days from 0 to 365.");
  fill({ "Days before the due date": "45" });
  await press("Add");
  await pickDateTime("Time of day", "18:30");
  await choose("Chime");
  await openTab("Dashboard");
  await addDeadline("Tyres", "2027-04-15");
  expect(system.upcomingTimes()).toEqual([
    "2027-03-01T17:30:00.000Z",
    "2027-04-14T16:30:00.000Z",
    "2027-04-15T16:30:00.000Z",
  ]);
  expect(system.upcoming()[0].content.sound).toBe("chime.wav");

  await press("Add deadline");
  expect(visibleText()).toContain(
    "Reminders at 18:30 | Days before the due date: 45, 1, 0. Sound: Chime.",
  );
  await pickDateTime("Due date", "2028-01-20");
  expect(visibleText()).toContain("Reminders at 18:30 | 6 Dec 2027, 19 Jan, 20 Jan 2028.");
  await press(/^Reminders at/);
  for (const label of ["3 days", "7 days", "14 days"]) await tick(label);
  expect(visibleText()).toContain("Choose at most 5.");
  await pickDateTime("Due date", "2027-01-05");
  expect(visibleText()).toContain("No reminder will come");
});

test("changed defaults are offered once to the open deadlines that had the old ones", async () => {
  const own = dueIn(panda, "road_tax", 20, { reminderOffsetsDays: [0] });
  const done = dueIn(panda, "tyres", -9, { completedAt: "2027-01-01", repeat: "never" });
  await openApp(householdWith([panda], [insurance, own, done]), "/settings");
  for (const label of ["7 days", "1 day"]) await tick(label);
  expect(visibleText()).toMatch(/Other \| Apply to.*Time of day/);
  await pickDateTime("Time of day", "18:30");
  expect(visibleText()).toContain("Apply to 1 open deadline with the old defaults?");
  await press("Apply");
  const times = ["2027-01-16T17:30:00.000Z", "2027-01-26T08:00:00.000Z"];
  expect(system.upcomingTimes()).toEqual(times);
  await tick("3 days");
  await press("Only new ones");
  expect(visibleText()).not.toContain("old defaults");
  expect(system.upcomingTimes()).toEqual(times);
});

test("a deadline marks each reminder as passed, scheduled or waiting", async () => {
  const crowd = Array.from({ length: 59 }, () =>
    dueIn(panda, "custom", 5, { reminderOffsetsDays: [0] }),
  );
  const older = { ...insurance, createdAt: "2026-11-01T10:00:00.000Z" };
  await openApp(householdWith([panda], [older, ...crowd]), `/deadline?id=${insurance.id}`);
  expect(visibleText()).toMatch(
    /Next reminder 9 Jan 2027, 09:00 \| All reminder times \| Remind me…/,
  );
  await press(/^Next reminder/);
  expect(
    visibleText()
      .match(/Passed|Scheduled|Waiting/g)
      .join(),
  ).toBe("Passed,Scheduled,Waiting,Waiting");
  await press("Back");
  expect(visibleText()).toContain("Reminders run out soon. Open the app again by 11 Jan 2027");
});

test("a new deadline lists no time from before it existed", async () => {
  await openApp(householdWith([panda], [insurance]), `/deadline?id=${insurance.id}`);
  await press(/^Next reminder/);
  expect(visibleText().match(/Passed|Scheduled|Waiting/g)).toEqual(Array(3).fill("Scheduled"));
});

test("a reminder beyond the cap is not called the next one", async () => {
  const crowd = Array.from({ length: 15 }, () => dueIn(panda, "custom", 40));
  const far = dueIn(panda, "inspection", 300);
  await openApp(householdWith([panda], [far, ...crowd]), `/deadline?id=${far.id}`);
  expect(visibleText()).toContain("The next reminder is not yet scheduled");
});

test("switching off every default notice gives a warning", async () => {
  await openApp(householdWith([panda]), "/settings");
  for (const label of ["30 days", "7 days", "1 day"]) await tick(label);
  expect(visibleText()).not.toContain("no advance notice");
  await tick("On the day");
  expect(visibleText()).toContain("New deadlines will get no advance notice");
});

test("with notifications refused, nothing is shown as coming or as failed", async () => {
  phone.permission = "denied";
  await openApp(householdWith([panda], [insurance]), `/deadline?id=${insurance.id}`);
  await press(/^No reminder will show/);
  expect(visibleText().match(/\b(Off|Scheduled|Waiting)\b/g)).toEqual(["Off", "Off", "Off"]);
  await press(/^Reminders are off/);
  expect(visibleText()).toMatch(/No reminders will come.*Will not show \| Insurance/);
  expect(visibleText()).not.toMatch(/scheduled/i);
});

test("Remind me… sets one extra reminder, on a day that is still to come", async () => {
  const overdue = dueIn(panda, "road_tax", -2);
  await openApp(householdWith([panda], [overdue]), `/deadline?id=${overdue.id}`);
  const remindMe = async (label: string) => {
    await press("Remind me…");
    await press(label);
    return system.upcomingTimes();
  };
  expect(await remindMe("Tomorrow")).toEqual(["2027-01-07T08:00:00.000Z"]);
  expect(await remindMe("In a week")).toEqual(["2027-01-13T08:00:00.000Z"]);
  await remindMe("Choose a day");
  await pickDateTime("Day", "2027-01-06");
  await press("Set reminder");
  expect(visibleText()).toContain("Choose a day after today.");
  await pickDateTime("Day", "2027-04-01");
  await press("Set reminder");
  expect(visibleText()).toMatch(
    /4 Jan 2027.*Next reminder 1 Apr 2027, 09:00 \| Snoozed until 1 Apr/,
  );
  expect(await remindMe("Remove snooze")).toEqual([]);
});

test("the banner leads to the system's settings, and goes once permission is given", async () => {
  phone.permission = "denied";
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await openApp(householdWith([panda], [insurance]));
  await press(/^Reminders are off/);
  await press("Open system settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  phone.permission = "granted";
  await comeToForeground();
  await press("Send a test reminder");
  expect([phone.shown.size, phone.pending.size]).toEqual([1, 3]);
  expect(visibleText()).toMatch(
    /3 reminders scheduled.*Insurance \| AB123CD \| 9 Jan 2027, 09:00 · 7 days before/,
  );
  await press("Not getting reminders?");
  expect(visibleText()).toMatch(isAndroid ? /Pause app activity.*Battery savers/ : /Focus/);
  await press("Back");
  await press("Back");
  expect(visibleText()).not.toContain("Reminders are off");
});

test("a failure to schedule is on the dashboard until a retry works", async () => {
  phone.beforeNotificationCall = (call) => {
    if (call.startsWith("schedule")) throw new Error("refused");
  };
  await openApp(householdWith([panda], [insurance]));
  expect(visibleText()).toContain("Some reminders could not be scheduled");
  phone.beforeNotificationCall = () => {};
  await press("Try again");
  expect(visibleText()).not.toContain("could not be scheduled");
});

test("a blocked channel that is in use is on the dashboard", async () => {
  phone.channels.set("reminders-default-1", { importance: 2 });
  await openApp(householdWith([panda], [insurance]));
  expect(visibleText().includes("Some reminders are blocked")).toBe(isAndroid);
});
