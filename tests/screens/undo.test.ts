import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { isAndroid, phone } from "@tests/stand-ins/native/phone";
import { familyHousehold } from "@tests/support/households";
import { openApp, press, visibleText, wait } from "@tests/support/screens";
import { household } from "@tests/support/store";

const isOffered = () => screen.queryByRole("button", { name: "Undo" }) !== null;

async function openInsurance() {
  const family = familyHousehold();
  phone.permission = "granted";
  await openApp(family, `/deadline?id=${family.deadlines[1].id}`);
  return family;
}

test.each([
  ["ten seconds", 10_000],
  ["longer if the owner needs more time", 60_000],
])("Undo is announced, and offered for %s", async (_name, milliseconds) => {
  await openInsurance();
  const { getRecommendedTimeoutMillis, isScreenReaderEnabled } = jest.mocked(AccessibilityInfo);
  if (isAndroid) getRecommendedTimeoutMillis.mockResolvedValue(milliseconds);
  else isScreenReaderEnabled.mockResolvedValue(milliseconds > 10_000);
  await press(/^Delete/);
  await press("Delete deadline");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Deadline deleted\. Undo/),
  );
  await wait(milliseconds - 500);
  expect(isOffered()).toBe(true);
  await wait(1_000);
  expect(isOffered()).toBe(false);
});

test("Undo stays in reach under the renewal dialog, and closes it", async () => {
  const family = await openInsurance();
  const reminders = system.upcomingTimes();
  await press("Mark completed");
  await press("Confirm");
  await wait(90_000);
  expect(visibleText()).toContain("Renew for");
  await press("Undo");
  expect(visibleText()).not.toContain("Renew for");
  expect([household(phone.store), system.upcomingTimes()]).toEqual([family, reminders]);
});

test("a renewal through the form can be undone, which brings the notice back", async () => {
  await openInsurance();
  for (const step of ["Mark completed", "Confirm", "Prepare next"]) await press(step);
  const completed = [household(phone.store), system.upcomingTimes()];
  await press("Save");
  expect(visibleText()).toContain("Renewed for 12 Jan 2028");
  await press("Undo");
  expect([household(phone.store), system.upcomingTimes()]).toEqual(completed);
  expect(visibleText()).toContain("No next date for Insurance · AB123CD");
});
