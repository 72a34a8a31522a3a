import { phone } from "@tests/stand-ins/native/phone";
import { familyHousehold } from "@tests/support/households";
import {
  choose,
  currentPath,
  openApp,
  openTab,
  pickFiles,
  press,
  visibleText,
} from "@tests/support/screens";
import { readSheet } from "@tests/support/sheets";

test("a complete sheet takes two buttons and the file, and its reminders are scheduled", async () => {
  await openApp();
  await pickFiles("Import spreadsheet", { "vans.csv": readSheet("wide.csv") });
  expect(visibleText()).toContain("2 vehicles, 5 deadlines | Left out: 1 cell, 1 row");
  expect(visibleText()).toContain("MOT | 3 Nov 2027");
  await press("Import");
  expect(currentPath()).toBe("/");
  await openTab("Settings");
  expect(visibleText()).toMatch(/[1-9]\d reminders scheduled/);
  await press("Undo");
  await openTab("Dashboard");
  expect(visibleText()).toContain("No vehicles yet");
});

test("a column of dates that starts unmatched says how to take it", async () => {
  await openApp();
  const sheet = Buffer.from("Reg,Driver,Breakdown cover\nZZ99,Jo,2028-01-01");
  await pickFiles("Import spreadsheet", { "vans.csv": sheet });
  expect(visibleText()).toContain(
    "Driver | This column is not matched. | Breakdown cover | If these dates are deadlines",
  );
});

test.each([
  ["Overdue", "1 overdue"],
  ["Completed", "No next date for Insurance · ZZ99"],
])("a past deadline that was paid before its date arrives as %s", async (answer, shown) => {
  await openApp();
  const sheet = Buffer.from(
    "Reg,Make,Model,Year,Miles,Type,Paid on,Expiry\nZZ99,Ford,Transit,2020,100,Insurance,2026-11-20,2027-01-02",
  );
  await pickFiles("Import spreadsheet", { "vans.csv": sheet });
  if (answer === "Completed") await choose(answer);
  await press("Import");
  expect(visibleText()).toContain(shown);
});

test("both exports reach the share sheet, and the spreadsheet imports as nothing new", async () => {
  await openApp(familyHousehold(), "/settings");
  await press("Export spreadsheet");
  await press(/^Export calendar/);
  expect(phone.shared).toMatchObject([
    { uri: expect.stringMatching(/\.csv$/), mimeType: "text/csv" },
    { uri: expect.stringMatching(/\.ics$/), mimeType: "text/calendar" },
  ]);
  expect(String(phone.shared[1].bytes)).toMatch(/^BEGIN:VCALENDAR.*END:VCALENDAR\r\n$/s);
  await pickFiles("Import spreadsheet", { "again.csv": phone.shared[0].bytes });
  expect(visibleText()).toContain("0 vehicles, 0 deadlines | The app already has");
});
