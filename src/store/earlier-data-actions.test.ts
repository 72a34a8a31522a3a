import { STORE_VERSION } from "@/schema/current";
import { RECORDS_KEY } from "@/storage/stored-value";
import { agreeingPrompts, archiveOf, backUp, restore } from "@tests/support/backups";
import { bringBack } from "@tests/support/earlier-sets";
import { deadlineFields, jpegBytes, pdfBytes, vehicleFields } from "@tests/support/samples";
import {
  earlierSets,
  household,
  phoneWith,
  relaunch,
  settle,
  storedPaths,
  type TestStore,
} from "@tests/support/store";
import { unzip } from "@tests/support/unzip";

import { selectSetBeforeRestore } from "./earlier-data-actions";

test("Undo restore steps back through the restores, and never forward", async () => {
  let store = await phoneWith("FIRST");
  await restore(store, await archiveOf("SECOND"));
  const third = await archiveOf("THIRD");
  await restore(store, third);
  await restore(store, third);
  for (const plate of ["SECOND", "FIRST"]) {
    await store.earlierData.bringBack(selectSetBeforeRestore(store.state.getState()));
    store = await relaunch(store);
    expect(household(store).vehicles).toMatchObject([{ plate }]);
  }
  expect(selectSetBeforeRestore(store.state.getState())).toBeUndefined();
});

test("a set that is being used is not named as one to discard for space", async () => {
  const store = await phoneWith("WANTED");
  for (const plate of ["SPARE", "LIVE"]) await restore(store, await archiveOf(plate));
  store.device.beforeWrite = (step) => {
    if (/^(create|write)/.test(step)) throw new Error("ENOSPC");
  };
  await store.settings.edit({ defaultTime: "07:00" });
  const { dataSet } = earlierSets(store)[1];
  const { earlierData, backups } = store;
  for (const action of [earlierData.bringBack, earlierData.addMissing, backups.saveEarlierFiles]) {
    await expect(action(dataSet, agreeingPrompts())).rejects.toThrow(
      /make room: SPARE \(1 KB\)\.$/,
    );
  }
  await expect(backUp(store)).rejects.toThrow("WANTED");
});

test("sets with the same plates say how each differs from the present data", async () => {
  const store = await phoneWith("SAME");
  const archive = await backUp(store);
  const [{ id, vehicleId }] = household(store).deadlines;
  await store.records.editDeadline(id, { dueDate: "2027-04-01" });
  await restore(store, archive);
  await store.records.removeDeadline(id);
  await store.records.addDeadline(deadlineFields(vehicleId, { type: "tyres", title: "Tyres" }));
  await store.settings.edit({ currency: "CHF" });
  await restore(store, archive);
  const compare = ({ dataSet }) => store.earlierData.compare(dataSet, household(store));
  expect(await Promise.all(earlierSets(store).map(compare))).toEqual([
    [
      "Only in this set: Tyres · SAME (due 15 Mar 2027).",
      "Not in this set: Insurance · SAME (due 15 Mar 2027).",
      "Different in this set: settings.",
    ],
    ["Different in this set: Insurance · SAME (due 1 Apr 2027)."],
  ]);
});

describe("after a recovery", () => {
  const cut = (text: string) => text.slice(0, 300);
  const whole = (text: string) => text;
  const fromNewerApp = (text: string) => text.replace(`Version":${STORE_VERSION}`, 'Version":99');

  /** The older spare copy has the vehicle and its photo. The newer one adds a deadline and a PDF. */
  async function startEmptyWith(...changes: ((text: string) => string)[]) {
    const before = await phoneWith("MINE");
    const { contents } = before.device.disk;
    const spares = storedPaths(before, "documents/spare/");
    spares.forEach((path, index) =>
      contents.set(path, Buffer.from(changes[index](contents.get(path).toString()))),
    );
    before.device.values.set(RECORDS_KEY, "{");
    const store = await relaunch(before);
    await store.startup.startEmpty();
    for (const plate of ["AA1", "BB2"]) await store.records.addVehicle(vehicleFields({ plate }));
    await settle(store);
    const countSpares = (of: TestStore) =>
      spares.filter((path) => of.device.disk.contents.has(path)).length;
    return { store: await relaunch(store), countSpares };
  }

  test.each([
    ["both are cut", cut, cut],
    ["the newer is cut", whole, cut],
    ["the newer needs an update", whole, fromNewerApp],
    ["both are whole", whole, whole],
  ])(
    "both spare copies stay until their set is discarded, when %s",
    async (_name, older, newer) => {
      const { store, countSpares } = await startEmptyWith(older, newer);
      expect(countSpares(store)).toBe(2);
      await store.earlierData.discard(earlierSets(store)[0].dataSet);
      await settle(store);
      expect(countSpares(store)).toBe(0);
    },
  );

  test("bringing back the older copy keeps the files that only the newer one named", async () => {
    const { store } = await startEmptyWith(whole, cut);
    await bringBack(store, 0);
    const next = await relaunch(store);
    expect(household(next).vehicles).toMatchObject([{ plate: "MINE" }]);
    expect(earlierSets(next).at(-1)).toMatchObject({
      records: null,
      bytes: pdfBytes("MINE").length,
    });
  });

  test("files without records are saved as a zip, with what is left of the records", async () => {
    const { store } = await startEmptyWith(cut, cut);
    let zip: Buffer;
    await store.backups.saveEarlierFiles(earlierSets(store)[0].dataSet, {
      ...agreeingPrompts(),
      async askIfKept({ path }) {
        zip = store.device.disk.contents.get(`cache/${path}`);
        return "kept";
      },
    });
    expect(Object.entries(await unzip(zip))).toEqual([
      [expect.stringMatching(/\.jpg$/), jpegBytes("MINE")],
      [expect.stringMatching(/\.pdf$/), pdfBytes("MINE")],
      ["spare/3.json", expect.anything()],
      ["spare/2.json", expect.anything()],
    ]);
    expect(store.state.getState().local.lastBackups).toEqual([]);
  });
});
