import { readFileSync } from "node:fs";

import { pick } from "es-toolkit/object/pick";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { LIMITS } from "@/registry/limits";
import { STORE_VERSION } from "@/schema/current";
import { RECORDS_KEY } from "@/storage/stored-value";
import { system } from "@tests/stand-ins/native/notifications";
import { phone, resetPhone } from "@tests/stand-ins/native/phone";
import { backUp, restore } from "@tests/support/backups";
import { FAULTS, injectFault, NO_FAULT } from "@tests/support/faults";
import { TODAY } from "@tests/support/now";
import { launchOnPhone } from "@tests/support/phone-store";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";
import { installOnPhone, readSavedState } from "@tests/support/saved-states";
import {
  contentsOf,
  earlierSets,
  household,
  launchStore,
  settle,
  undoRestore,
} from "@tests/support/store";

const storedText = () => phone.index[RECORDS_KEY] ?? phone.largeValues.get(RECORDS_KEY);

/** The memory of the process is new, and its first writes meet the fault. */
async function launchWithFault(saved, fault, firstStep: number) {
  resetPhone();
  const { device } = await launchOnPhone();
  resetPhone();
  installOnPhone(saved);
  const countSteps = injectFault(fault, firstStep);
  return { store: await launchStore(device), countSteps };
}

describe.each(["in-use", "after-start-empty"])("what 1.0.0 left, %s", (name) => {
  const saved = readSavedState(name);

  async function expectWhole() {
    const store = await launchOnPhone();
    expect(contentsOf(store)).toMatchObject(saved.live);
    expect(JSON.parse(storedText()).schemaVersion).toBe(STORE_VERSION);
    expect(earlierSets(store)).toHaveLength(1);
    await undoRestore(store);
    expect(contentsOf(store)).toMatchObject(saved.earlier[0]);
  }

  test("opens whole, whatever step of the migration is interrupted", async () => {
    const steps = (await launchWithFault(saved, NO_FAULT, 0)).countSteps();
    await expectWhole();
    expect(steps).toBeGreaterThan(3);
    for (const fault of Object.values(FAULTS)) {
      for (let step = 0; step < steps; step++) {
        const { store } = await launchWithFault(saved, fault, step);
        expect(contentsOf(store)).toMatchObject(saved.live);
        await expectWhole();
      }
    }
  });

  test("keeps its pending reminders, each once", async () => {
    installOnPhone(saved);
    const before = system.upcomingTimes();
    await launchOnPhone();
    expect(system.upcomingTimes().slice(0, before.length)).toEqual(before);
  });

  test("backs up and restores unchanged", async () => {
    installOnPhone(saved);
    const store = await launchOnPhone();
    const other = await launchStore();
    await restore(other, await backUp(store));
    expect(contentsOf(other)).toEqual(contentsOf(store));
  });
});

test("the old value is on disk before it is overwritten, and stays until the new one has read back", async () => {
  const saved = readSavedState("in-use");
  const oldText = saved.values[RECORDS_KEY];
  const sparePath = `documents/spare/${JSON.parse(oldText).commit}.json`;
  delete saved.files[sparePath];
  const { store } = await launchWithFault(saved, (step) => step.includes("/spare/"), 0);
  await expect(store.settings.edit({ defaultSound: "bell" })).rejects.toThrow("Not enough storage");
  expect(storedText()).toBe(oldText);

  injectFault((step) => step.includes("/spare/") && !step.endsWith(sparePath), 0);
  for (const defaultSound of ["bell", "chime"] as const)
    await store.settings.edit({ defaultSound });
  await settle(store);
  expect(storedText()).not.toBe(oldText);
  expect(phone.files.get(`file:///app/${sparePath}`).toString()).toBe(oldText);
});

describe("a spare copy that was cut inside a character", () => {
  const saved = readSavedState("in-use");
  function installWithCutSpare() {
    installOnPhone(saved);
    const text = Buffer.from(saved.values[RECORDS_KEY]);
    const cut = text.subarray(0, text.findIndex((byte) => byte > 0x7f) + 1);
    phone.files.set(`file:///app/documents/spare/${JSON.parse(text.toString()).commit}.json`, cut);
  }

  test("does not stop the migration", async () => {
    installWithCutSpare();
    await launchOnPhone();
    expect(JSON.parse(storedText()).schemaVersion).toBe(STORE_VERSION);
  });

  test("does not keep a recovery's leftovers off the list", async () => {
    installWithCutSpare();
    phone.index = {};
    const store = await launchOnPhone();
    await store.startup.startEmpty();
    await settle(store);
    expect(earlierSets(store)).toHaveLength(2);
  });
});

/** As many vans as 1.1.0 had room for. The upgrade adds a link, and a rule or a reading, to their jobs. */
function fillOlderStore() {
  const stored = JSON.parse(readFileSync("tests/fixtures/states-of-1.1.0/guesses.json", "utf8"));
  const records = { vehicles: [], deadlines: [] };
  for (const name in records) stored.household[name].rows = [];
  let room = LIMITS.storeBytesWithReserve - JSON.stringify(stored.household).length;
  function add(name: string, record) {
    const { fields, rows } = stored.household[name];
    const row = fields.map((field) => record[field]);
    room -= JSON.stringify(row).length + 1;
    if (room < 0) return;
    rows.push(row);
    records[name].push(pick(record, fields));
  }
  while (room > 0) {
    const van = sampleVehicle({ plate: `VAN${records.vehicles.length}`, mileageKm: 140_000 });
    add("vehicles", van);
    for (let year = 1; year <= 10; year++) {
      const dueDate = `${2017 + year}-02-01`;
      const completedAt = dueDate < TODAY ? dueDate : null;
      const km = year * 15_000;
      const repeat = { months: 12, from: "done", km: 15_000 } as const;
      for (const job of [
        { type: "inspection", title: "MOT" },
        { type: "tyres", repeat, mileageThresholdKm: km, completedKm: completedAt ? km : null },
      ] as const) {
        add("deadlines", sampleDeadline(van.id, { ...job, dueDate, completedAt }));
      }
    }
  }
  return { text: JSON.stringify(stored), records };
}

test("a full store of 1.1.0 opens twice, renews and backs up, and its old backup restores", async () => {
  const { text, records } = fillOlderStore();
  installOnPhone({ values: { [RECORDS_KEY]: text }, files: {}, pending: [] });
  const upgraded = contentsOf(await launchOnPhone());
  expect(upgraded.deadlines).toHaveLength(records.deadlines.length);
  const store = await launchOnPhone();
  expect(household(store).deadlines).toHaveLength(records.deadlines.length);
  expect(contentsOf(store)).toEqual(upgraded);

  const { id } = records.deadlines.find(({ status }) => status === "open");
  await store.records.completeDeadline(id, TODAY);
  await store.records.renewDeadline(id);
  const archive = await backUp(store);
  const other = await launchStore();
  await restore(other, archive);
  expect(household(other).deadlines.at(-1).previousDeadlineId).toBe(id);

  const manifest = JSON.parse(strFromU8(unzipSync(archive)["manifest.json"]));
  const older = JSON.stringify({ ...manifest, ...records, recordsVersion: undefined });
  await restore(other, zipSync({ "manifest.json": strToU8(older) }, { level: 0 }));
  expect(household(other).deadlines).toEqual(upgraded.deadlines);
}, 60_000);
