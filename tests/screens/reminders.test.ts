import { act } from "@testing-library/react-native";
import { Linking } from "react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone } from "@tests/stand-ins/native/phone";
import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";
import {
  addDeadline,
  choose,
  comeToForeground,
  currentPath,
  fill,
  openApp,
  openTab,
  pickDateTime,
  press,
  tick,
  visibleText,
  wait,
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
  for (const label of ["3 days", "7 days", "14 days"]) await tick(label);
  expect(visibleText()).toContain("Choose at most 5.");
  await pickDateTime("Due date", "2027-01-05");
  expect(visibleText()).toContain("No reminder will come");
});

test("a deadline marks each reminder as passed, scheduled or waiting", async () => {
  const crowd = Array.from({ length: 59 }, () =>
    dueIn(panda, "custom", 5, { reminderOffsetsDays: [0] }),
  );
  await openApp(householdWith([panda], [insurance, ...crowd]), `/deadline?id=${insurance.id}`);
  expect(visibleText().match(/Passed|Scheduled|Waiting/g)).toEqual([
    "Passed",
    "Scheduled",
    "Waiting",
    "Waiting",
  ]);
  await press("Back");
  expect(visibleText()).toContain("Reminders run out soon. Open the app again by 11 Jan 2027");
});

test("a tap opens its deadline, from a cold start too, and copes with one that is gone", async () => {
  await openApp(householdWith([panda], [insurance]));
  const [reminder] = system.upcoming();
  phone.lastTap = { notification: { request: reminder } };
  await openApp();
  expect([currentPath(), phone.lastTap]).toEqual(["/deadline", null]);
  await press("Delete");
  await press("Delete deadline");
  expect(currentPath()).toBe("/");
  act(() => system.tap(reminder));
  await wait();
  expect(visibleText()).toContain("This deadline is not here");
  await press("Go to the dashboard");
  expect(visibleText()).toContain("No deadlines");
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
    /3 reminders scheduled.*Insurance · AB123CD \| 9 Jan 2027, 09:00 · 7 days before/,
  );
  await press("Not getting reminders?");
  expect(visibleText()).toMatch(
    isAndroid ? /Pause app activity.*Exact alarms.*Battery savers/ : /Focus/,
  );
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
