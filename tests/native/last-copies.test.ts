import { strFromU8, unzipSync } from "fflate";

import { MS_PER_DAY } from "@/domain/calendar";
import { CancelledError } from "@/services/backup/job";
import { DOCUMENTS, isAndroid, phone, saveDisk } from "@tests/stand-ins/native/phone";
import {
  openBackupList,
  restoreListed,
  turnOnAutomaticBackup,
  zipsInFolder,
} from "@tests/support/backup-folder";
import { FAULTS, injectFault, NO_FAULT } from "@tests/support/faults";
import { launchOnPhone } from "@tests/support/phone-store";
import { createRandom } from "@tests/support/random";
import { deadlineFields, jpegBytes, pdfBytes, vehicleFields } from "@tests/support/samples";
import { addVehicleWithFiles, household, importBytes, settle } from "@tests/support/store";

// A model of the promise that whatever reached a backup can be had back, until the owner deletes
// its last one. It reads the folder with another zip reader, and shares no code with the app's rule.

/** Each vehicle and deadline by its id, and each file by its owner's id and its bytes. */
function listThings({ vehicles, deadlines, attachments, documents }, bytesAt): string[] {
  const textAt = (path: string) => Buffer.from(bytesAt(path) ?? []).toString("latin1");
  return [
    ...vehicles.map(({ id, plate }) => `vehicle ${id} ${plate}`),
    ...deadlines.map(({ id, vehicleId, title }) => `deadline ${id} ${vehicleId} ${title}`),
    ...vehicles.flatMap(({ id, photoPath }) =>
      photoPath ? `photo ${id} ${textAt(photoPath)}` : [],
    ),
    ...[...attachments, ...documents].map(({ id, filePath }) => `file ${id} ${textAt(filePath)}`),
  ];
}

const thingsOnPhone = (store) =>
  listThings(household(store), (path) => phone.files.get(`${DOCUMENTS}/${path}`));

const thingsByZip = new WeakMap<Buffer, string[]>();

function thingsIn(uri: string): string[] {
  const zip = phone.files.get(uri);
  if (!thingsByZip.has(zip)) {
    const isWhole = zip.length >= 22 && zip.readUInt32LE(zip.length - 22) === 0x06054b50;
    const files = isWhole && unzipSync(zip);
    const manifest = files && JSON.parse(strFromU8(files["manifest.json"]));
    thingsByZip.set(zip, files ? listThings(manifest, (path) => files[path]) : []);
  }
  return thingsByZip.get(zip);
}

/** Everything that has reached a backup, and that the owner has not given up. */
let owed: Set<string>;

const lacking = (things: string[]) => [...owed].filter((thing) => !things.includes(thing));

async function backUp(store) {
  await store.backups.automatic.run();
  await settle(store);
  owed = new Set([...owed, ...zipsInFolder().flatMap(thingsIn)]);
}

/** Nothing can bring back what only this zip holds. */
function giveUp(address: string) {
  const elsewhere = zipsInFolder()
    .filter((uri) => !uri.endsWith(address))
    .flatMap(thingsIn);
  const lost = lacking(elsewhere);
  owed = new Set([...owed].filter((thing) => elsewhere.includes(thing)));
  return lost;
}

async function wholeBackups(store) {
  const whole = zipsInFolder().filter((uri) => thingsIn(uri).length > 0);
  return (await openBackupList(store)).filter(({ address }) =>
    whole.some((uri) => uri.endsWith(address)),
  );
}

const addBack = (store, backup) =>
  restoreListed(store, backup, { confirmRestore: async () => "add" }).catch((error) => {
    // It ends so when nothing is missing.
    if (!(error instanceof CancelledError)) throw error;
  });

/** The owner insists, but must have been told if anything goes for good. */
async function deleteFromList(store, address: string) {
  const lost = giveUp(address).filter((thing) => !thingsOnPhone(store).includes(thing));
  for (;;) {
    const backup = store.state.getState().backup.listed.find((one) => one.address === address);
    const refusal = await store.backups.automatic.remove([backup]).catch((error) => error);
    if (refusal?.message.includes("may hold more last copies")) continue;
    if (refusal) throw refusal;
    if (!backup.onlyCopyOf && !backup.newestCopyOf) expect(lost).toEqual([]);
    return;
  }
}

const edit = (store, turn: number) => store.settings.edit({ upcomingWindowDays: turn + 1 });

/** `pick` makes the same choice each time that a turn is replayed. A backup follows each operation. */
const OPERATIONS: Record<string, (store, pick, turn: number) => Promise<unknown>> = {
  async "add a deadline"(store, pick, turn) {
    const pdf = await importBytes(store, "new.pdf", pdfBytes(`turn ${turn}`));
    const fields = deadlineFields(pick(household(store).vehicles).id, { title: `Job ${turn}` });
    await store.records.addDeadline(fields, [pdf]);
  },
  async "add a document"(store, pick, turn) {
    const pdf = await importBytes(store, "papers.pdf", pdfBytes(`papers ${turn}`));
    await store.files.addDocuments(pick(household(store).vehicles).id, [pdf]);
  },
  async "replace a photo"(store, pick, turn) {
    const { file } = await importBytes(store, "new.jpg", jpegBytes(`turn ${100 + turn}`));
    await store.records.editVehicle(
      pick(household(store).vehicles).id,
      { photoPath: file.path },
      file,
    );
  },
  "add a bare vehicle": (store) => store.records.addVehicle(vehicleFields({ plate: "BARE" })),
  "add a bare deadline": (store, pick) =>
    store.records.addDeadline(deadlineFields(pick(household(store).vehicles).id)),
  "delete the last vehicle": (store) =>
    store.records.removeVehicle(household(store).vehicles.at(-1).id),
  "delete the last deadline": (store) =>
    store.records.removeDeadline(household(store).deadlines.at(-1).id),
  async "delete the documents"(store) {
    for (const { id } of household(store).documents) await store.files.removeDocument(id);
  },
  "delete a deadline": (store, pick) =>
    store.records.removeDeadline(pick(household(store).deadlines).id),
  "delete a vehicle": (store, pick) =>
    store.records.removeVehicle(pick(household(store).vehicles).id),
  async "delete a vehicle, back up and undo"(store, pick) {
    const { id } = pick(household(store).vehicles);
    const before = thingsOnPhone(store).sort();
    await store.undo.offer("Deleted", () => store.records.removeVehicle(id));
    await backUp(store);
    await store.undo.takeBack();
    expect(thingsOnPhone(store).sort()).toEqual(before);
  },
  async "damage a file"(store, pick, turn) {
    const uri = `${DOCUMENTS}/${pick(household(store).files).path}`;
    phone.files.set(uri, Buffer.alloc(phone.files.get(uri).length));
    await edit(store, turn);
  },
  async "damage a backup"(store, pick, turn) {
    const uri = pick(zipsInFolder());
    giveUp(uri);
    phone.files.set(uri, Buffer.alloc(phone.files.get(uri).length));
    await edit(store, turn);
  },
  async "set the clock wrong"(store, pick, turn) {
    jest.setSystemTime(Date.parse(pick(["1999-03-01", "2026-12-01", "2044-07-01"])));
    await edit(store, turn);
  },
  "add back": async (store) => addBack(store, (await wholeBackups(store)).at(-1)),
  restore: async (store, pick) => restoreListed(store, pick(await wholeBackups(store))),
  "delete from the list": async (store, pick) =>
    deleteFromList(store, pick(await openBackupList(store)).address),
};

/** Each of these leaves one kind of thing as all that sets a backup apart, on the day it was made. */
const SLIPS = [
  ["add a bare vehicle", "delete the last vehicle"],
  ["add a bare deadline", "delete the last deadline"],
  ["add a document", "delete the documents"],
  ["replace a photo", "replace a photo"],
];

const EPISODES = [
  ...SLIPS,
  ...Object.keys(OPERATIONS).flatMap((name) => (SLIPS.flat().includes(name) ? [] : [[name]])),
];

/** Takes everything back through the list, in both ways, and leaves the disk as it found it. */
async function expectAllComesBack(scene: string) {
  const rewind = saveDisk();
  const store = await launchOnPhone();
  await store.backups.automatic.run();
  const backups = await wholeBackups(store);
  const { settings } = household(store);
  for (const backup of backups) await addBack(store, backup);
  // A vehicle has one photo, so only a restore brings back one that was replaced.
  const notAdded = lacking(thingsOnPhone(store)).filter((thing) => !thing.startsWith("photo"));
  expect(household(store).settings).toEqual(settings);

  const restored = [];
  for (const backup of backups) {
    await restoreListed(store, backup);
    restored.push(...thingsOnPhone(store));
  }
  expect({ scene, notAdded, notRestored: lacking(restored) }).toEqual({
    scene,
    notAdded: [],
    notRestored: [],
  });
  rewind();
}

// MODEL_SEEDS=4,5,6 tries others.
const SEEDS = process.env.MODEL_SEEDS?.split(",").map(Number) ?? [isAndroid ? 2 : 3];

test.each(SEEDS)("seed %i: all that reached a backup comes back byte for byte", async (seed) => {
  const random = createRandom(seed);
  const provider = { hidesNames: seed % 2 === 0, hidesDetails: seed % 2 === 0 };
  Object.assign(phone.provider, provider);
  owed = new Set();
  const owner = await launchOnPhone();
  for (const plate of ["CAR1", "VAN2", "VAN3"]) await addVehicleWithFiles(owner, plate);
  await turnOnAutomaticBackup(owner);
  await backUp(owner);

  const unordered = [...EPISODES];
  const shuffled = EPISODES.flatMap(() =>
    unordered.splice(random.between(0, unordered.length - 1), 1),
  );
  // By the end there is surely something to add back.
  const turns = [...shuffled, ["delete a vehicle"], ["add back"]].flatMap((names) => {
    const [choice, days] = [random.between(0, 1_000), random.pick([0, 0, 1, 1, 35])];
    return names.map((name, index) => ({
      name,
      choice,
      days: index === 0 ? days : 0,
      endsEpisode: index === names.length - 1,
    }));
  });
  let now = Date.now();
  for (const [turn, { name, choice, days, endsEpisode }] of turns.entries()) {
    now += days * MS_PER_DAY + 60_000;
    const [rewind, owedBefore] = [saveDisk(), owed];

    async function play(faultName: string, step: number) {
      rewind();
      owed = owedBefore;
      Object.assign(phone.provider, provider);
      jest.setSystemTime(now);
      const store = await launchOnPhone();
      const countSteps = injectFault(FAULTS[faultName] ?? NO_FAULT, step);
      const pick = (items: unknown[]) => items[choice % items.length];
      await OPERATIONS[name](store, pick, turn).catch((error) => {
        if (!(faultName in FAULTS) || "matcherResult" in error) throw error;
      });
      await backUp(store);
      const scene = `${name}, when ${faultName} at step ${step}`;
      const outcome = { scene, steps: countSteps(), rewind: saveDisk(), owed };
      await backUp(await launchOnPhone());
      expect({ scene, lost: lacking(zipsInFolder().flatMap(thingsIn)) }).toEqual({
        scene,
        lost: [],
      });
      return outcome;
    }

    const outcomes = [await play("nothing fails", 0)];
    for (const faultName of ["the app is killed", "the disk fills up"]) {
      for (let step = 0; step < outcomes[0].steps; step++)
        outcomes.push(await play(faultName, step));
    }
    // The story goes on from an interrupted state now and then.
    const interrupted = random.pick(outcomes);
    for (const outcome of endsEpisode && random.chance(0.3)
      ? [outcomes[0], interrupted]
      : [interrupted, outcomes[0]]) {
      outcome.rewind();
      owed = outcome.owed;
      await expectAllComesBack(outcome.scene);
    }
  }
});
