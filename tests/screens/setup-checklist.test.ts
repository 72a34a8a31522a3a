import { act } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking } from "react-native";

import { isAndroid, phone } from "@tests/stand-ins/native/phone";
import { familyHousehold, quietHousehold } from "@tests/support/households";
import { openApp, openTab, press, toggle, visibleText } from "@tests/support/screens";

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: {} } };
});

const STEPS = isAndroid ? 5 : 4;

// A build for Google Play has the most steps.
beforeEach(() => (Constants.expoConfig.extra = { needsAlarmConsent: true }));

test("the usual build has exact alarms already, and no step for them", async () => {
  Constants.expoConfig.extra.needsAlarmConsent = false;
  await openApp(familyHousehold());
  await press(/^Finish setting up/);
  expect(visibleText()).toContain("0 of 4 done");
  expect(visibleText()).not.toContain("Alarms");
});

test("each step does its job, and a finished checklist never comes back", async () => {
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openApp(familyHousehold());
  await press(/^Finish setting up/);
  expect(visibleText()).toContain(`0 of ${STEPS} done`);
  expect(visibleText()).not.toContain("You have no backup yet");

  await press(/^Allow notifications/);
  expect(phone.permission).toBe("granted");
  await press(/^Keep reminding me/);
  expect(visibleText()).toContain(`2 of ${STEPS} done`);
  if (isAndroid) {
    await press(/^Allow “Alarms & reminders”/);
    await press(/^Turn off “Pause app activity if unused”/);
    expect(sendIntent.mock.calls.length + openSettings.mock.calls.length).toBe(2);
  }
  await openApp();
  expect(visibleText()).toContain(`${isAndroid ? 4 : 2} of ${STEPS} done`);
  await press(/^Finish setting up/);
  await press(/^Create a first backup/);
  await press("Yes, it is saved");
  if (!isAndroid) {
    await press(/^Include in this iPhone’s backup/);
    expect(visibleText()).toContain("goes wherever this iPhone’s backup goes");
    await press("Include it");
  }
  expect(visibleText()).not.toContain("Finish setting up");

  await openTab("Settings");
  await toggle(/^Keep reminding me/);
  await openApp();
  expect(visibleText()).not.toContain("Finish setting up");
});

test("someone who declined to be kept reminded in version 1.0.0 is not asked again", async () => {
  await openApp(familyHousehold());
  await act(() => phone.store.deviceState.saveQuietly({ overdueOfferAnswered: true }));
  await press(/^Finish setting up/);
  expect(visibleText()).toContain(`0 of ${STEPS - 1} done`);
  expect(visibleText()).not.toContain("Keep reminding me");
});

test("a dismissed checklist stays away, and leaves the missing backup to its notice", async () => {
  await openApp(quietHousehold());
  await press("Dismiss the checklist");
  await openApp();
  expect(visibleText()).not.toContain("Finish setting up");
  expect(visibleText()).toContain("You have no backup yet");
});

(isAndroid ? test : test.skip)("a page that fails to open is not ticked off", async () => {
  jest.spyOn(Linking, "sendIntent").mockRejectedValue(new Error("No activity found"));
  await openApp(familyHousehold());
  await press(/^Finish setting up/);
  await press(/^Allow “Alarms & reminders”/);
  expect(visibleText()).toContain("The settings did not open");
  await openApp();
  expect(visibleText()).toContain("0 of 5 done");
});
