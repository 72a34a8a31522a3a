import { expect } from "@playwright/test";

import { householdWith } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";

import { seed } from "./support/site";
import { field, press, text } from "./support/steps";
import { shownNotifications, test } from "./support/test";

// In each zone the clocks change between the two reminders, which both fall at 09:00 local time.
const ZONES = {
  "Europe/Rome": ["2027-09-24T07:00:00Z", "2027-11-11T08:00:00Z"],
  "America/Los_Angeles": ["2027-09-24T16:00:00Z", "2027-11-11T17:00:00Z"],
  "Pacific/Auckland": ["2027-09-23T21:00:00Z", "2027-11-10T20:00:00Z"],
};

for (const [timezoneId, instants] of Object.entries(ZONES)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("days and reminders hold across a clock change", async ({ page }) => {
      const panda = sampleVehicle();
      const due = sampleDeadline(panda.id, { dueDate: "2027-11-11", reminderOffsetsDays: [48, 0] });
      await seed(page, householdWith([panda], [due]));
      await page.goto("/reminders");
      await expect(text(page, /^24 Sep 2027, 09:00/)).toBeVisible();
      await expect(text(page, /^11 Nov 2027, 09:00/)).toBeVisible();
      for (const [shown, instant] of instants.entries()) {
        await page.clock.pauseAt(Date.parse(instant) - 60_000);
        expect(await shownNotifications(page)).toHaveLength(shown);
        await page.clock.runFor(61_000);
        expect(await shownNotifications(page)).toHaveLength(shown + 1);
      }

      await page.clock.resume();
      await page.goto(`/deadline?id=${due.id}`);
      await expect(text(page, "Due today")).toBeVisible();
      for (const step of ["Mark completed", "Confirm", "Prepare next"]) await press(page, step);
      await expect(field(page, "Due date")).toHaveValue("2028-11-11");
    });
  });
}
