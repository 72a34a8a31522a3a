import { screen } from "@testing-library/react-native";

import { phone } from "@tests/stand-ins/native/phone";
import { installOnPhone, readSavedState } from "@tests/support/saved-states";
import { openApp, press, visibleText } from "@tests/support/screens";
import { household } from "@tests/support/store";

test("a form draft that 1.0.0 left opens with its text and its file, and saves", async () => {
  installOnPhone(readSavedState("in-use"));
  await openApp();
  expect(screen.getByLabelText("Notes").props.value).toBe("Half typed");
  expect(visibleText()).toContain("quote.pdf");
  await press("Save");
  expect(household(phone.store)).toMatchObject({
    deadlines: [
      { title: "Oil", amount: 89.9, mileageThresholdKm: 60_000, reminderOffsetsDays: [7] },
    ],
    attachments: [{ fileName: "policy.pdf" }, { fileName: "quote.pdf" }],
  });
});
