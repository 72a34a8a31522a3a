import { readdirSync, readFileSync } from "node:fs";

import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { contentsOf, household, launchTracker, restore } from "@tests/support/tracker";

// Each folder holds what a released version wrote. These files must never be changed.
const RELEASED = "tests/fixtures/released";

describe.each(readdirSync(RELEASED))("version %s", (version) => {
  const read = (name: string) => readFileSync(`${RELEASED}/${version}/${name}`);
  const contents = JSON.parse(read("contents.json").toString());

  test("its stored data opens whole, with its undo", async () => {
    const { values, files } = JSON.parse(read("store.json").toString());
    const device = createMemoryDevice();
    device.values = new Map(Object.entries(values));
    for (const [address, base64] of Object.entries<string>(files)) {
      device.disk.contents.set(address, Buffer.from(base64, "base64"));
    }
    const tracker = await launchTracker(device);
    expect(contentsOf(tracker)).toMatchObject(contents);
    await tracker.repository.undoRestore();
    expect(household(tracker).vehicles).toMatchObject([{ plate: "UNDO1" }]);
  });

  test("its backup restores whole", async () => {
    const tracker = await launchTracker();
    expect(await restore(tracker, read("backup.zip"))).toEqual([]);
    expect(contentsOf(tracker)).toMatchObject(contents);
  });
});
