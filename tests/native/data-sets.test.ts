import { isBlank } from "@/domain/household";
import { isAndroid, phone, resetPhone, saveDisk } from "@tests/stand-ins/native/phone";
import { backUp, restore } from "@tests/support/backups";
import { FAULTS, injectFault, NO_FAULT } from "@tests/support/faults";
import { launchOnPhone } from "@tests/support/phone-store";
import { createRandom, type Random } from "@tests/support/random";
import {
  addVehicleWithFiles,
  contentsOf,
  earlierSets,
  household,
  launchStore,
  settle,
} from "@tests/support/store";

// A model of the promise that the app never deletes a set of data by itself. On Android, an
// automatic backup follows each operation and meets the same fault.

/** The live records with their files' bytes, without the ids that differ between runs. */
const fingerprint = (store) =>
  isBlank(household(store), null)
    ? "blank"
    : JSON.stringify(contentsOf(store), (key, value) => (/^id$|Id$/.test(key) ? undefined : value));

const BACKUP_FOLDER = "content://provider/tree/backups";

/** Whether the backup folder has an archive that restores whole, with a vehicle, on another device. */
async function hasGoodBackup() {
  for (const [uri, bytes] of [...phone.files].reverse()) {
    if (!uri.startsWith(BACKUP_FOLDER)) continue;
    const other = await launchStore();
    const problems = await restore(other, bytes).catch(() => null);
    if (problems?.length === 0 && household(other).vehicles.length > 0) return true;
  }
  return false;
}

interface Operation {
  name: string;
  /** An edit moves the live set on. Anything else must keep it as it was. */
  isEdit?: boolean;
  losesRecords?: boolean;
  discards?: string;
  run(store): Promise<unknown>;
}

/** Opens the app, brings back each earlier set in turn, and leaves the disk as it found it. */
async function readAllSets() {
  const rewind = saveDisk();
  const store = await launchOnPhone();
  await store.startup.recoverFromSpare();
  await settle(store);
  const live = fingerprint(store);
  const earlier = new Map<string, string>();
  for (const { dataSet } of earlierSets(store).filter(({ records }) => records)) {
    await store.earlierData.bringBack(dataSet);
    await settle(store);
    earlier.set(dataSet, fingerprint(store));
  }
  rewind();
  return { live, earlier };
}

function createOperations(random: Random, archives: Buffer[], dataSets: string[], turn: number) {
  const [archive, dataSet] = [random.pick(archives), random.pick(dataSets)];
  const withDataSet: Operation[] = [
    { name: "bring back", run: (store) => store.earlierData.bringBack(dataSet) },
    { name: "discard", discards: dataSet, run: (store) => store.earlierData.discard(dataSet) },
  ];
  return [
    {
      name: "change a setting",
      isEdit: true,
      run: (store) => store.settings.edit({ upcomingWindowDays: turn }),
    },
    {
      name: "add a vehicle",
      isEdit: true,
      run: (store) => addVehicleWithFiles(store, `NEW${turn}`),
    },
    { name: "restore", run: (store) => restore(store, archive) },
    { name: "start empty", losesRecords: true, run: (store) => store.startup.startEmpty() },
    { name: "use the spare", losesRecords: true, run: (store) => store.startup.recoverFromSpare() },
    { name: "recover by restoring", losesRecords: true, run: (store) => restore(store, archive) },
    ...(dataSet ? withDataSet : []),
  ] as Operation[];
}

async function runWithFault(operation: Operation, fault, firstStep: number) {
  if (operation.losesRecords) phone.index = {};
  const store = await launchOnPhone();
  const countSteps = injectFault(fault, firstStep);
  const succeeded = await operation.run(store).then(
    () => true,
    () => false,
  );
  await store.backups.automatic.run();
  await settle(store);
  const steps = countSteps();
  await launchOnPhone();
  return { succeeded, steps };
}

test.each([1, 2])(
  "seed %i: each set that was not discarded comes back byte for byte",
  async (seed) => {
    const random = createRandom(seed);
    const other = await launchOnPhone();
    const archives = [];
    for (const plate of ["FIRST", "SECOND"]) {
      await addVehicleWithFiles(other, plate);
      archives.push(await backUp(other));
    }
    resetPhone();
    const owner = await launchOnPhone();
    await addVehicleWithFiles(owner, "MINE1");
    phone.folders.add((phone.pickedFolder = BACKUP_FOLDER));
    if (isAndroid) await owner.backups.automatic.chooseFolder();
    const tried = new Set<string>();

    for (let turn = 0; turn < 11; turn++) {
      const before = await readAllSets();
      const operations = createOperations(random, archives, [...before.earlier.keys()], turn);
      const untried = operations.filter(({ name }) => !tried.has(name));
      const operation = random.pick(untried.length > 0 ? untried : operations);
      tried.add(operation.name);
      const rewind = saveDisk();

      async function check(faultName: string, fault, step: number) {
        rewind();
        const { succeeded, steps } = await runWithFault(operation, fault, step);
        const after = await readAllSets();
        const owed = [...before.earlier]
          .filter(([dataSet]) => !(succeeded && dataSet === operation.discards))
          .map(([, contents]) => contents);
        if (!operation.isEdit) owed.push(before.live);
        const found = ["blank", after.live, ...after.earlier.values()];
        const scene = `${operation.name}, when ${faultName} at step ${step}`;
        expect({ scene, lost: owed.filter((set) => !found.includes(set)) }).toEqual({
          scene,
          lost: [],
        });
        expect(found.join()).not.toContain('"missing"');
        expect({ scene, hasBackup: await hasGoodBackup() }).toEqual({
          scene,
          hasBackup: isAndroid,
        });
        return { succeeded, steps };
      }

      const clean = await check("nothing fails", NO_FAULT, 0);
      expect(clean.succeeded).toBe(true);
      const outcomes = [saveDisk()];
      for (const faultName of ["the app is killed", "the disk fills up"]) {
        for (let step = 0; step < clean.steps; step++) {
          await check(faultName, FAULTS[faultName], step);
          outcomes.push(saveDisk());
        }
      }
      // The story goes on from an interrupted state now and then.
      (random.chance(0.3) ? random.pick(outcomes) : outcomes[0])();
    }
    expect(tried.size).toBe(8);
  },
);
