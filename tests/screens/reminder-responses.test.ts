import { act } from "@testing-library/react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { phone } from "@tests/stand-ins/native/phone";
import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";
import {
  currentPath,
  openApp,
  press,
  rebuildScreens,
  visibleText,
  wait,
} from "@tests/support/screens";
import { household } from "@tests/support/store";

const panda = sampleVehicle();
const insurance = dueIn(panda, "insurance", 10);

async function firstReminder() {
  phone.permission = "granted";
  await openApp(householdWith([panda], [insurance]));
  return system.upcoming()[0];
}

async function tap(reminder, button?: string) {
  act(() => system.tap(reminder, button));
  await wait();
}

/** The response waits natively while the app starts. */
async function tapWhileClosed(reminder, button?: string) {
  await rebuildScreens("/", () => {
    phone.store = null;
    system.tap(reminder, button);
  });
}

const saved = () => household(phone.store).deadlines[0];

test("a tap opens its deadline, from a cold start too, and copes with one that is gone", async () => {
  const reminder = await firstReminder();
  await tapWhileClosed(reminder);
  expect([currentPath(), phone.lastResponse]).toEqual(["/deadline", null]);
  await press("Delete");
  await press("Delete deadline");
  expect(currentPath()).toBe("/");
  await tap(reminder, "Remind me tomorrow");
  expect(visibleText()).toContain("This deadline is not here");
  expect(visibleText()).not.toMatch(/snoozed/i);
  await press("Go to the dashboard");
  expect(visibleText()).toContain("No deadlines");
});

test("a tap that is reported twice, or made again later, opens one screen", async () => {
  const reminder = await firstReminder();
  act(() => [1, 2].forEach(() => system.tap(reminder)));
  await wait(5_000);
  await tap(reminder);
  await press("Back");
  expect(currentPath()).toBe("/");
  await wait(5_000);
  await tap(reminder);
  expect(currentPath()).toBe("/deadline");
});

test("Done opens one completion dialog, and none once the deadline is completed", async () => {
  const reminder = await firstReminder();
  await tapWhileClosed(reminder, "Done");
  expect(visibleText()).toContain("Completion date");
  await wait(5_000);
  await tap(reminder, "Done");
  await press("Cancel");
  expect(visibleText()).not.toContain("Completion date");
  await wait(5_000);
  await tap(reminder, "Done");
  await press("Confirm");
  await press("Not now");
  await wait(5_000);
  await tap(reminder, "Done");
  expect([saved().status, currentPath()]).toEqual(["completed", "/deadline"]);
  expect(visibleText()).not.toContain("Completion date");
});

test("Remind me tomorrow counts from the real day, and a replay days later changes nothing", async () => {
  const reminder = await firstReminder();
  jest.setSystemTime(reminder.trigger.date);
  system.deliver();
  await tap(reminder, "Remind me tomorrow");
  expect(saved()).toMatchObject({ dueDate: insurance.dueDate, snoozedUntil: "2027-01-10" });
  expect([phone.shown.size, system.upcomingTimes()[0]]).toEqual([0, "2027-01-10T08:00:00.000Z"]);
  expect(visibleText()).toContain("Snoozed until 10 Jan 2027");

  await press("Remind me…");
  await press("In a week");
  const { snoozedUntil } = saved();
  await tapWhileClosed(reminder, "Remind me tomorrow");
  expect([saved().snoozedUntil, currentPath()]).toEqual([snoozedUntil, "/deadline"]);
});

test("a snooze that cannot be saved says so, and its button still works afterwards", async () => {
  const reminder = await firstReminder();
  phone.beforeWrite = () => {
    throw new Error("The disk failed.");
  };
  await tap(reminder, "Remind me tomorrow");
  expect(visibleText()).toContain("Not snoozed");
  await press("OK");
  phone.beforeWrite = () => {};
  await wait(5_000);
  await tap(reminder, "Remind me tomorrow");
  expect(saved().snoozedUntil).toBe("2027-01-07");
});

test("a tap on a request for the odometer opens its field", async () => {
  phone.permission = "granted";
  await openApp(
    householdWith([panda], [dueIn(panda, "tyres", 300, { mileageThresholdKm: 60_000 })]),
  );
  await tapWhileClosed(system.upcoming()[0]);
  expect(visibleText()).toContain("Update mileage of AB123CD");
});
