import { readFileSync } from "node:fs";

import { fireEvent, screen } from "@testing-library/react-native";

import { system } from "@tests/stand-ins/native/notifications";
import { phone } from "@tests/stand-ins/native/phone";
import { webViewMessages } from "@tests/stand-ins/native/views";
import { dueIn, householdWith } from "@tests/support/households";
import { NOW } from "@tests/support/now";
import { storedFiles } from "@tests/support/phone-files";
import { createRandom } from "@tests/support/random";
import { oracleReminders } from "@tests/support/reminder-oracle";
import { jpegBytes, pdfBytes, sampleVehicle } from "@tests/support/samples";
import {
  addDeadline,
  fill,
  openApp,
  openTab,
  PANDA,
  pickFiles,
  press,
  visibleText,
  wait,
} from "@tests/support/screens";

const panda = sampleVehicle();
const insurance = dueIn(panda, "insurance", 40, { amount: 412.5 });
const PDF = Buffer.concat([pdfBytes(), createRandom(1).bytes(2 * 2 ** 20)]);

const shownImage = (label: string) =>
  phone.files.get(screen.getByLabelText(label).props.source[0].uri);
const storedAsText = () => storedFiles().map((bytes) => bytes.toString("base64"));

async function attachBoth() {
  await press(/^Insurance/);
  await press("Edit");
  await pickFiles("Choose file", { "policy.pdf": PDF });
  await pickFiles("Choose photo", { "card.jpg": jpegBytes() });
  await press("Save");
}

test("check 1: a fresh install offers Add vehicle", async () => {
  await openApp();
  expect(screen.getByText("No vehicles yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add vehicle" })).toBeOnTheScreen();
  expect(visibleText()).not.toContain("Reminders are off");
});

test("check 2: a new car shows with its photo and no open deadlines", async () => {
  await openApp();
  await press("Add vehicle");
  fill(PANDA);
  await pickFiles("Take photo", { "panda.jpg": jpegBytes("panda") });
  await press("Save");
  expect(visibleText()).toContain("Year | 2019 | Fuel | Petrol | Mileage | 45,000 km");
  await openApp();
  await openTab("Vehicles");
  expect(visibleText()).toMatch(/Fiat Panda \| AB123CD.* \| 0 open deadlines/);
  expect(shownImage("Photo of AB123CD")).toEqual(jpegBytes("panda"));
});

test("check 3: a duplicate plate is refused", async () => {
  await openApp(householdWith([panda]), "/vehicles");
  await press("Add vehicle");
  fill({ ...PANDA, Plate: "ab 123 cd" });
  await press("Save");
  expect(screen.getByText("Fiat Panda already has the plate AB123CD.")).toBeOnTheScreen();
  await openApp(undefined, "/vehicles");
  expect(screen.getAllByText("Fiat Panda")).toHaveLength(1);
});

test("check 4: insurance due in 10 days is upcoming, with three reminders at 09:00", async () => {
  await openApp(householdWith([panda]));
  expect(screen.getByText("No deadlines")).toBeOnTheScreen();
  await addDeadline("Insurance", "2027-01-16");
  expect(visibleText()).toMatch(
    /Upcoming \| Insurance \| 10 days left \| AB123CD · Fiat Panda.* \| 16 Jan 2027/,
  );
  expect(system.upcomingTimes()).toEqual([
    "2027-01-09T08:00:00.000Z",
    "2027-01-15T08:00:00.000Z",
    "2027-01-16T08:00:00.000Z",
  ]);
  expect([phone.pending.size, phone.prompts]).toEqual([3, 1]);
});

test("check 5: road tax dated yesterday is 1 day overdue", async () => {
  await openApp(householdWith([panda]));
  await addDeadline("Road tax", "2027-01-05");
  expect(visibleText()).toContain("Overdue | Road tax | 1 day overdue");
});

test("check 6: completing an inspection prepares the next, two years on", async () => {
  const rule = {
    dueDate: "2025-05-10",
    reminderOffsetsDays: [45, 3],
    reminderTime: "18:30",
    reminderSound: "bell" as const,
  };
  await openApp(householdWith([panda], [dueIn(panda, "inspection", 0, rule)]));
  await press(/^Inspection/);
  await press("Mark completed");
  await press("Confirm");
  await press("Prepare next");
  expect(screen.getByLabelText("Due date: 10 May 2027")).toBeOnTheScreen();
  expect(visibleText()).toContain("Reminders at 18:30 | 26 Mar, 7 May 2027. Sound: Bell.");
  await press(/^Reminders at 18:30/);
  expect(screen.getByRole("radio", { name: "Bell" })).toBeChecked();
  await press("Save");
  await openTab("History");
  expect(visibleText()).toMatch(/Inspection \| Done 6 Jan 2027 .* Due 10 May 2025/);
});

test("check 7: a 2 MB PDF and a photo are kept, and open in the viewer", async () => {
  await openApp(householdWith([panda], [insurance]));
  await attachBoth();
  await openApp();
  await press(/^Insurance/);
  await press("Open card.jpg");
  expect(shownImage("card.jpg")).toEqual(jpegBytes());
  await press("Back");
  await press("Open policy.pdf");
  fireEvent(screen.getByTestId("web-view"), "message", {
    nativeEvent: { data: JSON.stringify({ ready: true }) },
  });
  await wait();
  const commands = webViewMessages.map((message) => JSON.parse(message));
  expect(
    Buffer.concat(commands.map(({ base64 = "" }) => Buffer.from(base64, "base64"))).equals(PDF),
  ).toBe(true);
  expect(commands.at(-1)).toEqual({ open: true });
});

test("check 8: of 120 reminders the earliest 60 are pending, and Settings says so", async () => {
  const deadlines = Array.from({ length: 30 }, (_, index) =>
    dueIn(panda, "custom", 40 + 3 * index),
  );
  phone.permission = "granted";
  await openApp(householdWith([panda], deadlines));
  await openTab("Settings");
  expect(visibleText()).toMatch(
    /60 reminders scheduled \| Some far reminders are not yet scheduled \| .* by 20 Mar 2027/,
  );
  const earliest = oracleReminders(deadlines, false, Date.parse(NOW), phone.zone).slice(0, 60);
  expect(system.upcoming().map(({ trigger }) => trigger.date)).toEqual(
    earliest.map(({ fireAt }) => fireAt),
  );
});

test("check 9: the vehicle's PDF sheet goes to the share sheet", async () => {
  await openApp(householdWith([panda], [insurance]), `/vehicle?id=${panda.id}`);
  expect(phone.shared).toEqual([]);
  await press("Export PDF sheet");
  expect(phone.printed).toMatchObject([{ width: 595, height: 842 }]);
  expect(phone.shared).toMatchObject([
    {
      uri: expect.stringMatching(/\/vehicle-sheet-AB123CD-2027-01-06\.pdf$/),
      mimeType: "application/pdf",
    },
  ]);
  expect(phone.shared[0].bytes.toString()).toMatch(
    /Fiat Panda.*45,000 km.*Insurance.*15 Feb 2027.*412\.50.*Generated on 6 Jan 2027.*official documents/s,
  );
});

test("check 10: a backup brings back vehicles, deadlines, attachments and reminders", async () => {
  await openApp(householdWith([panda], [insurance]));
  await attachBoth();
  const [files, reminders] = [storedAsText(), system.upcoming()];
  await openApp(undefined, "/settings");
  await press("Create backup");
  await press("Yes, it is saved");

  await openTab("Vehicles");
  await press(/^Fiat Panda/);
  await press("Edit");
  await press("Delete");
  expect(visibleText()).toContain("Its 1 deadline and 2 attachments go too");
  await press("Delete vehicle");
  // The files go when Undo is no longer offered.
  await wait(11_000);
  expect([storedAsText(), system.upcoming()]).toEqual([[], []]);

  await pickFiles("Restore backup", { "backup.zip": phone.shared[0].bytes });
  await press("Restore");
  expect(visibleText()).toContain(
    "Backup restored | 1 vehicle and 1 deadline, with 2 attachments. | 4 reminders scheduled",
  );
  await press("Done");
  expect(files).toEqual([PDF, jpegBytes()].map((bytes) => bytes.toString("base64")));
  expect([storedAsText(), system.upcoming()]).toEqual([files, reminders]);
  await openApp(undefined, `/deadline?id=${insurance.id}`);
  expect(visibleText()).toMatch(/412\.50.*policy\.pdf.*card\.jpg/);
});

test("check 11: a random zip is not a valid backup, and changes nothing", async () => {
  await openApp(householdWith([panda], [insurance]), "/settings");
  const stored = () => [{ ...phone.index }, [...phone.largeValues]];
  const before = stored();
  await pickFiles("Restore backup", {
    "holiday.zip": readFileSync("tests/fixtures/backups/holiday.zip"),
  });
  expect(visibleText()).toContain(
    "Not a valid backup | The archive has no manifest.json. Your data has not changed.",
  );
  await press("OK");
  expect(stored()).toEqual(before);
});

test("check 12: with permission denied a deadline saves, and the banner shows", async () => {
  phone.answerToPrompt = "denied";
  await openApp(householdWith([panda]));
  await addDeadline("Insurance", "2027-01-16");
  expect(visibleText()).toMatch(
    /You will not be reminded.*Reminders are off.*Insurance \| 10 days left/,
  );
});
