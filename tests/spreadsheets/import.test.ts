import { zipSync } from "fflate";

import { createMatch, matchHeading } from "@/services/spreadsheet/columns";
import { readDate } from "@/services/spreadsheet/dates";
import type { ImportPlan } from "@/services/spreadsheet/plan-import";
import { householdWith } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";
import { planSheet, readSheet } from "@tests/support/sheets";
import { household, launchStore, settle, type TestStore } from "@tests/support/store";

const dates = ({ records }: ImportPlan) =>
  records.deadlines.map(({ type, title, dueDate }) => `${type} ${title} ${dueDate}`);
const leftOut = ({ omissions }: ImportPlan) => omissions.map(({ place }) => place);
const panda = sampleVehicle();
const withPanda = { household: householdWith([panda]) };

describe("sheets as people keep them", () => {
  test("a row per vehicle, under a title and over a total", () => {
    const plan = planSheet(readSheet("wide.csv"));
    expect(plan.records.vehicles).toMatchObject([
      { plate: "AA20BCD", year: 2020, distanceUnit: "mi", mileageKm: 131_001 },
      { plate: "AA21BCE", make: "Ford", model: "Transit", distanceUnit: "mi" },
    ]);
    expect(dates(plan)).toEqual([
      "inspection MOT 2027-09-14",
      "road_tax Tax 2027-08-01",
      "insurance Insurance 2028-03-31",
      "inspection MOT 2027-11-03",
      "insurance Insurance 2028-03-31",
    ]);
    expect(plan.records.deadlines.map(({ amount }) => amount)).toEqual([
      null,
      null,
      1040,
      null,
      980,
    ]);
    expect(plan.records.deadlines[0].repeat).toEqual({ months: 12, from: "due" });
    expect(plan.omissions).toMatchObject([
      { place: "Row 5, Tax due: “SORN”", cause: "Not a date with a day, month and year." },
      { place: "Row 7", cause: "It is a total." },
    ]);
  });

  test("a row per deadline, in Italian", () => {
    const plan = planSheet(readSheet("long-semicolons.csv"), { locale: "it-IT" });
    expect(plan.records.vehicles).toMatchObject([
      { plate: "AB123CD", mileageKm: 45_000 },
      { make: "Škoda", mileageKm: 28_300 },
    ]);
    expect(plan.records.deadlines).toMatchObject([
      { type: "road_tax", amount: 182.5, repeat: { months: 12, day: 31 } },
      { type: "insurance", amount: 1204, notes: "Polizza 12; più cristalli" },
      { type: "inspection", dueDate: "2027-11-30", amount: null },
    ]);
    expect(plan.omissions).toEqual([]);
  });

  test("dates that can be read both ways start in the device's order", () => {
    const sheet = readSheet("ambiguous-dates.csv");
    const plan = planSheet(sheet, { locale: "en-US" });
    expect(plan.dates).toEqual({ example: "03/04/2028", shown: null, order: "monthFirst" });
    expect(dates(plan)[0]).toBe("insurance Insurance 2028-03-04");
    expect(plan.assumedUnit).toBe("km");
    const changed = planSheet(sheet, { locale: "en-US" }, { order: "dayFirst", unit: "mi" });
    expect(dates(changed)[0]).toBe("insurance Insurance 2028-04-03");
    expect(changed.records.vehicles[0].mileageKm).toBe(83_686);
  });

  test("the sheet's own dates outrank the device's order", () => {
    const sheet = readSheet("wide.csv");
    expect(dates(planSheet(sheet, { locale: "en-US" }))).toEqual(dates(planSheet(sheet)));
  });

  test("a known plate gets its deadline, and a new one waits for its details", () => {
    const sheet = readSheet("dates-only.csv");
    const plan = planSheet(sheet, withPanda);
    expect(plan.records).toMatchObject({ vehicles: [], deadlines: [{ vehicleId: panda.id }] });
    expect(dates(plan)).toEqual(["custom Parking permit 2027-10-05"]);
    const { key, asked } = plan.vehicles[1];
    expect(asked).toEqual(["make", "model", "year", "mileageKm"]);
    const answers = { [key]: { make: "Kia", model: "Rio", year: "2020", mileageKm: "9" } };
    expect(dates(planSheet(sheet, withPanda, { answers }))[1]).toBe(
      'custom =HYPERLINK("x") 2027-12-01',
    );
  });

  test("a sheet without plates gives nothing, until the owner matches a column", () => {
    expect(planSheet(readSheet("no-plates.csv"))).toMatchObject({ lacks: "plates", vehicles: [] });
    const matches = [createMatch("Van", "plate"), createMatch("Tacho", "dueDate", "custom")];
    const plan = planSheet("Our vans\nVan,Tacho\nAB123CD,2028-01-02", withPanda, { matches });
    expect(dates(plan)).toEqual(["custom Tacho 2028-01-02"]);
  });

  test.each([
    ["two rows of headings", ",MOT,,Tax,\nReg,Due,Cost,Due,Cost\nAB123CD,14/09/2027,,,"],
    [
      "two rows, where no heading repeats",
      ",MOT,,Tax,\nReg,Last,Due,Start,Expiry\nAB123CD,14/09/2026,14/09/2027,,",
    ],
    [
      "two rows, with the plate in the first",
      "Reg,Make,MOT,\n,,Last,Due\nAB123CD,Fiat,14/09/2026,14/09/2027",
    ],
    ["a dated title", "Service,,1/1/2027\nReg,Type,Due\nAB123CD,MOT (Class 4),14/09/2027"],
    ["a date among the headings", "Reg,MOT due,1/1/2027\nAB123CD,14/09/2027,"],
    ["the last test beside the next", "Reg,MOT date,MOT due\nAB123CD,14/09/2026,14/09/2027"],
    ["a policy's number", "Reg,Policy #,MOT\nAB123CD,20280101,14/09/2027"],
    ["dates under Registration", "Registration,Tag,MOT\n3/31/19,AB123CD,9/14/27"],
    ["a vehicle without a plate", "Reg,MOT\nAB123CD,14/09/2027\nN/A,15/09/2027\nk. A.,"],
    ["a type in other words", "Reg,Type,Due\nAB123CD,MOT test renewal,14/09/2027"],
    ["tabs", "Reg\tMOT due\nAB123CD\t14/09/2027"],
    ["a title with commas", "Vans, cars, bikes\n\nReg;MOT due\n\nAB123CD;14/09/2027\n;"],
    ["a separator line", "sep=|\r\nReg|MOT due\r\nAB123CD|14/09/2027\n"],
    ["a mark and quotes", '\ufeff"Reg","MOT due"\r" ab 123 cd ","14/09/2027"'],
    ["repeats", "Reg,MOT due\nAB123CD,14/09/2027\nReg,MOT due\nAB123CD,14/09/2027\nTotal:,1"],
  ])("with %s, the result is the same", (_, sheet) => {
    const plan = planSheet(sheet, withPanda);
    expect(dates(plan)).toEqual(["inspection MOT 2027-09-14"]);
    expect(plan.vehicles).toHaveLength(1);
  });
});

describe("no row is lost, or read under the wrong headings", () => {
  test("a row that holds the word Registration is no row of headings", () => {
    const sheet =
      "Plate,Type,Due,\nAB123CD,MOT,2027-09-14,\nAB123CD,Registration,2027-10-01,Online";
    expect(dates(planSheet(sheet, withPanda))).toEqual([
      "inspection MOT 2027-09-14",
      "custom Registration 2027-10-01",
    ]);
  });

  test("a second table with other headings is listed, until the first goes on", () => {
    const plan = planSheet(
      [
        "Reg,MOT due,Tax due",
        "AB123CD,2027-09-14,",
        "Reg,Tax due,MOT due",
        "AB123CD,2027-10-01,",
        "REG,MOT DUE,TAX DUE",
        "AB123CD,,2027-11-01",
      ].join("\n"),
      withPanda,
    );
    expect(dates(plan)).toEqual(["inspection MOT 2027-09-14", "road_tax Tax 2027-11-01"]);
    expect(leftOut(plan)).toEqual(["Row 3", "Row 4", "Row 5"]);
  });

  test("a smaller table above the headings is listed", () => {
    const sheet = "Reg,MOT due\nZZ99ZZZ,2027-09-14\n\nReg,MOT due,Tax due\nAB123CD,,2027-11-01";
    expect(planSheet(sheet, withPanda).omissions).toMatchObject([
      { place: "Row 2", cause: "It is above the headings." },
    ]);
  });
});

test("a sale or reading in the future is listed, and stops no reminder", () => {
  const plan = planSheet(
    "Reg,Make,Model,Year,Km,Sold on,Mileage date\nZZ99,Kia,Rio,2020,9,2099-01-01,2099-01-02",
  );
  expect(plan.records.vehicles).toMatchObject([{ soldOn: null, readings: [] }]);
  expect(leftOut(plan)).toEqual([
    "Row 2, Sold on: “2099-01-01”",
    "Row 2, Mileage date: “2099-01-02”",
  ]);
});

test("a make of two words stays whole, and Type can be the vehicle's", () => {
  const plan = planSheet(
    "Reg,Type,Make & model,Year,Km,Renewal\nZZ99,Motorbike,Moto Guzzi V7 Stone,2020,9,2028-01-01",
  );
  expect(plan.records.vehicles).toMatchObject([
    { kind: "motorcycle", make: "Moto Guzzi", model: "V7 Stone" },
  ]);
  expect(dates(plan)).toEqual(["custom Renewal 2028-01-01"]);
});

test("a day's serial number and an accountant's dash are listed with their own causes", () => {
  const sheet = "Reg,MOT due,Tax due,Tax cost\nAB123CD,46644,2028-01-01,£ -";
  expect(planSheet(sheet, withPanda).omissions.map(({ cause }) => cause)).toEqual([
    expect.stringContaining("format the column as dates"),
    expect.stringContaining("Enter an amount"),
  ]);
});

test.each([
  ["Registration Number", { field: "plate" }],
  ["ODOMETER (miles)", { field: "mileageKm", unit: "mi" }],
  ["insurance_expires", { field: "dueDate", type: "insurance", title: "Insurance" }],
  ["motExpiryDate", { field: "dueDate", type: "inspection", title: "MOT" }],
  ["Scadenza bollo", { field: "dueDate", type: "road_tax", title: "Bollo" }],
  ["Nächste HU", { field: "dueDate", type: "inspection", title: "HU" }],
  ["Versicherungsablauf", { field: "dueDate", type: "insurance" }],
  ["Fälligkeitsdatum", { field: "dueDate", type: undefined }],
  ["Next service (km)", { field: "mileageThresholdKm", type: "maintenance", unit: "km" }],
  ["Parking permit expiry", { field: "dueDate", type: "custom", title: "Parking permit" }],
  ["Registration expires", { field: "dueDate", type: "custom", title: "Registration" }],
  ["Amount due", { field: "amount" }],
])("the heading %s is matched", (heading, match) => {
  expect(matchHeading(heading)).toMatchObject(match);
});

test.each([
  "Purchase date",
  "Registration date",
  "Last service",
  "Valid from",
  "Insurance (start)",
  "Ultima revisione",
  "Erstzulassung",
  "Date",
  "Insurance company",
  "Days until MOT due",
])("the heading %s is no deadline", (heading) => expect(matchHeading(heading)).toBeNull());

test.each([
  ["5.10.27", "2027-10-05"],
  ["Tuesday, October 5th, 2027", "2027-10-05"],
  ["5. März 2027", "2027-03-05"],
  ["5 ottobre 2027", "2027-10-05"],
  ["2027/10/5", "2027-10-05"],
  ["2027-10-05T00:00:00.000Z", "2027-10-05"],
  ["5/10/2027 12:00:00 AM", "2027-10-05"],
  ["martedì 5 ottobre 2027", "2027-10-05"],
  ["mar 05/10/2027", "2027-10-05"],
  ["Mar 5 2027", "2027-03-05"],
  ["Di, 05.10.27", "2027-10-05"],
  ["1º marzo 2027", "2027-03-01"],
  ["5 Sept 2027 at 00:00", "2027-09-05"],
  ["05/10/2027 0.00.00", "2027-10-05"],
  ["05.10.27, 08:00 Uhr", "2027-10-05"],
  ["12 maybe 27", null],
  ["not 5/10/2027", null],
  ["31/02/2027", null],
  ["10/2027", null],
  ["Oct-27", null],
  ["46665", null],
])("the date %s is %s", (cell, day) => expect(readDate(cell, "dayFirst")).toBe(day));

test.each(["03/2028", "03.28", "Mrz 28", "marzo 2028", "2028-03"])(
  "the month %s is left out with what to write, and that is then taken",
  (month) => {
    const [{ cause }] = planSheet(`Plate;HU\nAB123CD;${month}`, withPanda).omissions;
    const [, advised] = /write its last day, such as (\S+) for March 2028/.exec(cause);
    const { deadlines } = planSheet(`Plate;HU\nAB123CD;${advised}`, withPanda).records;
    expect(deadlines).toMatchObject([{ dueDate: "2028-03-31" }]);
  },
);

test.each([
  ["Insurance", "2026-01-02", "open"],
  ["MOT", "2026-01-20", "open"],
  ["Road tax", "2026-07-02", "open"],
  ["Insurance", "2026-07-08", "open"],
  ["Insurance", "2026-10-02", "open"],
  ["Inspection", "2026-01-20", "open"],
  ["Insurance", "2026-11-20", "open"],
  ["Insurance", "2027-01-02", "completed"],
  ["Insurance", "2027-01-04", "completed"],
])("%s that ran out on 2027-01-02 and was paid on %s is %s", (type, paidOn, status) => {
  const plan = planSheet(
    `Plate,Type,Paid on,Expiry\nAB123CD,${type},${paidOn},2027-01-02`,
    withPanda,
  );
  expect(plan.records.deadlines).toMatchObject([{ status }]);
  expect(plan.omissions).toHaveLength(status === "open" ? 1 : 0);
  expect(plan.assumedStatus).toBe(status === "open" ? status : null);
});

test("a list of payments that the owner calls history keeps only its running period open", () => {
  const last = "2027-03-01";
  const day = last.slice(4);
  const rows = [2026, 2024, 2025].map(
    (year) => `AB123CD,Insurance,${year}${day},${year + 1}${day}`,
  );
  const { deadlines } = planSheet(["Plate,Type,Paid on,Expiry", ...rows].join("\n"), withPanda, {
    status: "completed",
  }).records;
  expect(deadlines).toMatchObject([
    { dueDate: last, status: "open", previousDeadlineId: deadlines[2].id },
    { completedAt: `2024${day}`, previousDeadlineId: null },
    { completedAt: `2025${day}`, previousDeadlineId: deadlines[1].id },
  ]);
});

test.each([
  "AB123CD,Insurance,,2028-01-02",
  "AB123CD,Insurance,2026-06-01,2027-06-01",
  "AB123CD,Road tax,2027-01-02,2028-01-02",
  "VAN1,Insurance,2027-01-02,2028-01-02",
])("a policy that has run out stays open beside %s", (other) => {
  const plan = planSheet(
    `Plate,Type,Paid on,Expiry\nAB123CD,Insurance,2026-01-02,2027-01-02\n${other}`,
    { household: householdWith([panda, sampleVehicle({ plate: "VAN1" })]) },
  );
  expect(plan.records.deadlines).toMatchObject([{ status: "open" }, { status: "open" }]);
});

test.each([
  ["Service (brake fluid),", "Service (oil),"],
  ["Insurance (car),", "Insurance (breakdown),"],
  ["Maintenance,Brake fluid", "Maintenance,Oil"],
])("%s is not completed by %s done on its due date", (skipped, done) => {
  const rows = [
    `AB123CD,${skipped},2025-12-01,2026-12-01`,
    `AB123CD,${done},2026-12-01,2027-12-01`,
  ];
  const plan = planSheet(["Plate,Type,Notes,Done on,Next due", ...rows].join("\n"), withPanda);
  expect(plan.records.deadlines).toMatchObject([
    { dueDate: "2026-12-01", status: "open" },
    { status: "open", previousDeadlineId: null },
  ]);
});

test("the reading of the time before is left out with its day", () => {
  const plan = planSheet(
    "Plate,Type,Done on,Odometer when done,Next due\nAB123CD,Service,2026-08-01,45000,2027-08-01",
    withPanda,
  );
  expect(plan.records.deadlines).toMatchObject([{ status: "open", completedKm: null }]);
  expect(leftOut(plan)).toEqual([
    "Row 2, Done on: “2026-08-01”",
    "Row 2, Odometer when done: “45000”",
  ]);
});

test("dates under Reminder are no titles", () => {
  const plan = planSheet("Plate,Type,Due,Reminder\nAB123CD,MOT,19/02/2028,19/01/2028", withPanda);
  expect(plan.records.deadlines).toMatchObject([{ title: "MOT", dueDate: "2028-02-19" }]);
  expect(leftOut(plan)).toEqual(["Reminder"]);
});

test("a bad cell is listed and costs no deadline, and a shifted row is not read", () => {
  const plan = planSheet(
    [
      "Plate,Type,Due,Amount,Paid on,Driver",
      "AB123CD,Insurance,2028-01-01,about 5k,2099-01-01,Jo",
      "AB123CD,Tyres,,,,",
      ",Service,2028-01-02,,,",
      "AB123CD,Tax,2028-01-03,1,040.00,,Jo",
    ].join("\n"),
    withPanda,
  );
  expect(plan.records.deadlines).toMatchObject([
    { type: "insurance", amount: null, status: "open" },
  ]);
  expect(leftOut(plan)).toEqual([
    "Driver",
    "Row 2, Amount: “about 5k”",
    "Row 2, Paid on: “2099-01-01”",
    "Row 3, Type: “Tyres”",
    "Row 4",
    "Row 5",
  ]);
});

test("a deadline in the app stands for one row, under any name of its type", () => {
  const policy = sampleDeadline(panda.id, { dueDate: "2028-01-01" });
  const plan = planSheet(
    "Plate,Type,Due,Cost\nAB123CD,Policy,2028-01-01,1\nAB123CD,Policy,2028-01-01,2",
    {
      household: householdWith([panda], [policy]),
    },
  );
  expect(plan).toMatchObject({ knownCount: 1, records: { deadlines: [{ amount: 2 }] } });
});

test("history is linked to its next date", () => {
  const sheet =
    "Plate,Type,Due,Paid on\nAB123CD,MOT,2026-08-01,2026-07-30\nAB123CD,MOT,2027-08-01,";
  const [done, next] = planSheet(sheet, withPanda, { status: "completed" }).records.deadlines;
  expect(next.previousDeadlineId).toBe(done.id);
});

describe("through the store", () => {
  function pick({ device, spreadsheets }: TestStore, content: string | Uint8Array) {
    device.pickers.pickAnyFile = async () => device.pickedFile("vans.csv", Buffer.from(content));
    return spreadsheets.pick();
  }

  test("one commit adds the sheet and its reminders, a second adds nothing, and Undo takes it back", async () => {
    const store = await launchStore();
    const commits = jest.fn();
    store.repository.subscribe(commits);
    const preview = await pick(store, readSheet("wide.csv"));
    await store.undo.offer("Imported", () => store.spreadsheets.commit(preview));
    await settle(store);
    expect(commits).toHaveBeenCalledTimes(1);
    expect((await store.device.notifications.listPending()).length).toBeGreaterThanOrEqual(20);

    await store.spreadsheets.commit(preview);
    expect(household(store).vehicles).toHaveLength(2);
    expect(household(store).deadlines).toHaveLength(5);

    await store.undo.takeBack();
    await settle(store);
    expect(household(store)).toMatchObject({ vehicles: [], deadlines: [] });
    expect(await store.device.notifications.listPending()).toEqual([]);
  });

  test.each(["Paid on,Expiry", "Date completed,Next due", "Data pagamento,Scadenza"])(
    "under %s, a date that is still ahead gets its reminders",
    async (headings) => {
      const store = await launchStore();
      const preview = await pick(
        store,
        `Plate,Make,Model,Year,Km,Type,${headings}\nAB1,Kia,Rio,2020,1,Insurance,2026-08-01,2027-08-01`,
      );
      await store.spreadsheets.commit(preview);
      await settle(store);
      expect(store.device.notifications.scheduled.map(({ title }) => title)).toContain(
        "Insurance due in 30 days · AB1",
      );
      expect(preview.plan.omissions).toMatchObject([
        { cause: expect.stringMatching(/stays open/) },
      ]);
    },
  );

  const longNotes = Array.from(
    { length: 1_000 },
    (_, index) => `VN${index},Kia,Rio,2020,1,${"n".repeat(2_000)}`,
  );
  test.each([
    ["a workbook", zipSync({ "xl/workbook.xml": Buffer.from("<workbook/>") }), "CSV UTF-8"],
    ["Windows text", Buffer.from("Reg,Make\nAB1,Citroën", "latin1"), "CSV UTF-8"],
    ["UTF-16", Buffer.from("Reg,Make\nAB1,Kia", "utf16le"), "CSV UTF-8"],
    ["headings alone", "Reg,Make\n", "at least one row"],
    ["an open quotation mark", 'Reg,Notes\nAB1,"16 inch\nAB2,', "Row 2 has a stray quotation mark"],
    ["a large file", "a".repeat(5 * 2 ** 20 + 1), "over 5 MB"],
    ["too many rows", `Reg\n${"AB1\n".repeat(100_000)}`, "more than the app has room for"],
    [
      "too much text",
      `Reg,Make,Model,Year,Km,Notes\n${longNotes.join("\n")}`,
      "more than the app has room for",
    ],
  ])("%s is refused", async (_, content, message) => {
    const store = await launchStore();
    const before = household(store);
    await expect(pick(store, content)).rejects.toThrow(message);
    expect(household(store)).toBe(before);
  });
});
