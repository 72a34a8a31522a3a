import { readFileSync } from "node:fs";

import * as agenda from "@/domain/agenda";
import { phone } from "@tests/stand-ins/native/phone";
import { familyHousehold } from "@tests/support/households";
import { openApp, openTab, pickFiles, press, visibleText } from "@tests/support/screens";

const pickBackup = (name: string) =>
  pickFiles("Restore backup", { [name]: readFileSync(`tests/fixtures/backups/${name}`) });

test("lost records lead to the recovery screen, where the spare copy or a backup serves", async () => {
  await openApp(familyHousehold());
  for (const way of ["spare", "backup"]) {
    phone.index = {};
    await openApp();
    expect(visibleText()).toMatch(
      /Your data did not open.*Saved 6 Jan 2027, 11:00, with 3 vehicles and 10 deadlines/,
    );
    await press("Try again");
    expect(visibleText()).toContain("It still did not work after 1 attempt.");
    if (way === "spare") await press("Use the spare copy");
    else
      await pickBackup("plain.zip")
        .then(() => press("Replace my data"))
        .then(() => press("Done"));
    await openTab("Vehicles");
    expect(visibleText()).toContain(way === "spare" ? "EX40917" : "TÖLAB123");
  }
});

test("a crash while drawing offers a retry", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const broken = jest.spyOn(agenda, "getDeadlineStatus").mockImplementation(() => {
    throw new Error("A fault");
  });
  await openApp(familyHousehold());
  expect(visibleText()).toContain("Something went wrong");
  [broken, consoleError].forEach((spy) => spy.mockRestore());
  await press("Try again");
  expect(visibleText()).toContain("3 days overdue");
});
