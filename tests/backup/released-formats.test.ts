import { readdirSync, readFileSync } from "node:fs";

import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { restore } from "@tests/support/backups";
import { contentsOf, household, launchStore, undoRestore } from "@tests/support/store";

// Each folder holds what a released version wrote. These files must never be changed.
const RELEASED = "tests/fixtures/released";

describe.each(readdirSync(RELEASED))("version %s", (version) => {
  const read = (name: string) => readFileSync(`${RELEASED}/${version}/${name}`);
  const contents = JSON.parse(read("contents.json").toString());
  if (version === "1.1.0") {
    // It kept a job's reading on the vehicle too. The job, which is compared whole, now has the only one.
    for (const vehicle of contents.vehicles) {
      vehicle.readings = vehicle.readings.filter(
        ({ day, km }) =>
          !contents.deadlines.some((job) => job.completedAt === day && job.completedKm === km),
      );
    }
  }

  test("its stored data opens whole, with its undo", async () => {
    const { values, files } = JSON.parse(read("store.json").toString());
    const device = createMemoryDevice();
    device.values = new Map(Object.entries(values));
    for (const [address, base64] of Object.entries<string>(files)) {
      device.disk.contents.set(address, Buffer.from(base64, "base64"));
    }
    const store = await launchStore(device);
    expect(contentsOf(store)).toMatchObject(contents);
    await undoRestore(store);
    expect(household(store).vehicles).toMatchObject([{ plate: "UNDO1" }]);
  });

  test("its backup restores whole", async () => {
    const store = await launchStore();
    expect(await restore(store, read("backup.zip"))).toEqual([]);
    expect(contentsOf(store)).toMatchObject(contents);
  });
});
