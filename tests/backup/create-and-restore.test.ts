import { Cancelled } from "@/services/backup/job";
import { lastBackupOf, isBackupCurrent } from "@/store/selectors";
import { createRandom } from "@tests/support/random";
import { pdfBytes, vehicleFields } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  backUp,
  contentsOf,
  household,
  JOB,
  launchTracker,
  relaunch,
  restore,
  settle,
  storedPaths,
} from "@tests/support/tracker";
import { unzip } from "@tests/support/unzip";

const LARGE_PDF = Buffer.concat([pdfBytes(), createRandom(1).bytes(3_000_000)]);

async function phoneWith(plate: string, pdf?: Buffer) {
  const tracker = await launchTracker();
  await addVehicleWithFiles(tracker, plate, pdf);
  return tracker;
}

const archiveOf = async (plate: string) => backUp(await phoneWith(plate));
const plates = (tracker) => household(tracker).vehicles.map(({ plate }) => plate);

/** Cancels once a tenth is done, on a clock that makes every step take a frame. */
function cancellingJob({ device }) {
  device.clock.now = () => (device.time.now += 20);
  const job = {
    signal: { aborted: false },
    onProgress: (fraction: number) => (job.signal.aborted = fraction > 0.1),
  };
  return job;
}

describe("creating", () => {
  test("an independent reader finds the manifest and every file", async () => {
    const tracker = await phoneWith("AB123CD", LARGE_PDF);
    const files = await unzip(await backUp(tracker));
    const manifest = JSON.parse(files["manifest.json"].toString());
    expect(storedPaths(tracker, "cache/")).toEqual([
      expect.stringMatching(/\/vehicle-deadlines-2027-01-06-1100\.zip$/),
    ]);
    expect(manifest).toMatchObject({
      formatVersion: 1,
      appVersion: "1.0.0",
      createdAt: "2027-01-06T10:00:00.000Z",
      deadlines: household(tracker).deadlines,
    });
    expect(Object.keys(files)).toEqual([
      "manifest.json",
      manifest.vehicles[0].photoPath,
      manifest.attachments[0].filePath,
    ]);
    expect(files[manifest.attachments[0].filePath].equals(LARGE_PDF)).toBe(true);
  });

  test("the central directory says that sizes follow the data, as 7-Zip needs", async () => {
    const archive = await archiveOf("AB123CD");
    expect(archive.readUInt16LE(archive.indexOf("PK\x01\x02") + 8)).toBe(archive.readUInt16LE(6));
  });

  test.each([true, false])(
    "missing and damaged files are named, and the rest restores (MD5: %s)",
    async (hasMd5) => {
      const tracker = await phoneWith("AB123CD");
      await addVehicleWithFiles(tracker, "ZZ999");
      const { contents, documents } = tracker.device.disk;
      if (!hasMd5) documents.md5 = null;
      const [photo, pdf] = storedPaths(tracker, "documents/data");
      contents.delete(photo);
      contents.get(pdf)[10] ^= 1;
      expect(await tracker.backups.checkFiles(JOB)).toMatchObject([
        { label: "Photo of AB123CD", cause: "missing" },
        { label: "policy.pdf (Insurance · AB123CD)", cause: "damaged" },
      ]);
      const other = await launchTracker();
      expect(await restore(other, await backUp(tracker))).toEqual([]);
      expect(household(other)).toMatchObject({
        vehicles: [{ photoPath: null }, { photoPath: expect.any(String) }],
        attachments: [{}],
      });
    },
  );

  test("cancelling leaves no partial file", async () => {
    const tracker = await phoneWith("AB123CD", LARGE_PDF);
    await expect(tracker.backups.create([], cancellingJob(tracker))).rejects.toBeInstanceOf(
      Cancelled,
    );
    expect(storedPaths(tracker, "cache/")).toEqual([]);
  });

  test("an archive that the disk silently cut is not offered", async () => {
    const tracker = await phoneWith("AB123CD", LARGE_PDF);
    const { cache } = tracker.device.disk;
    const { openSink } = cache;
    cache.openSink = async (path) => {
      const sink = await openSink(path);
      return { ...sink, write: (bytes) => sink.write(bytes.subarray(1)) };
    };
    await expect(backUp(tracker)).rejects.toThrow("did not read back");
    expect(storedPaths(tracker, "cache/")).toEqual([]);
  });

  test("too little free space is refused before anything is written", async () => {
    const tracker = await phoneWith("AB123CD", LARGE_PDF);
    const archive = await backUp(tracker);
    tracker.device.disk.free = 10_000_000;
    tracker.device.beforeWrite = jest.fn();
    await expect(backUp(tracker)).rejects.toThrow(/^Not enough storage. This needs 10.9 MB/);
    await expect(restore(tracker, archive)).rejects.toThrow(/^Not enough storage/);
    expect(tracker.device.beforeWrite).not.toHaveBeenCalled();
  });
});

describe("restoring", () => {
  test("cancelling leaves the data and the disk as they were", async () => {
    const tracker = await phoneWith("MINE1");
    const before = storedPaths(tracker, "documents/");
    const archive = await backUp(await phoneWith("AB123CD", LARGE_PDF));
    await expect(restore(tracker, archive, cancellingJob(tracker))).rejects.toBeInstanceOf(
      Cancelled,
    );
    expect([...storedPaths(tracker, "documents/"), ...storedPaths(tracker, "cache/")]).toEqual(
      before,
    );
  });

  test("undo survives a relaunch and a second wrong restore, and can be reversed", async () => {
    const original = await phoneWith("MINE1");
    const mine = contentsOf(original);
    await restore(original, await archiveOf("WRONG1"));
    const second = await relaunch(original);
    await restore(second, await archiveOf("WRONG2"));
    const wrong = contentsOf(second);
    const third = await relaunch(second);
    expect(storedPaths(third, "documents/data")).toHaveLength(4);
    await third.repository.undoRestore();
    expect(contentsOf(third)).toEqual(mine);
    await third.repository.undoRestore();
    expect(contentsOf(await relaunch(third))).toEqual(wrong);
  });

  test("after an edit, a restore keeps the edited data for undo", async () => {
    const tracker = await phoneWith("MINE1");
    await restore(tracker, await archiveOf("FIRST"));
    await tracker.records.addVehicle(vehicleFields({ plate: "ADDED" }));
    await restore(tracker, await archiveOf("SECOND"));
    await tracker.repository.undoRestore();
    expect(plates(tracker)).toEqual(["FIRST", "ADDED"]);
  });

  test("empty data is not kept for undo, and discarding an undo frees its files", async () => {
    const tracker = await launchTracker();
    await restore(tracker, await archiveOf("FIRST"));
    expect(tracker.state.getState().snapshot.undo).toBeNull();
    await restore(tracker, await archiveOf("SECOND"));
    await tracker.repository.discardUndo();
    await settle(tracker);
    expect(storedPaths(tracker, "documents/")).toHaveLength(3);
    expect(JSON.stringify(contentsOf(tracker))).not.toContain("missing");
  });

  test("the backup status follows the data through a restore, an edit and an undo", async () => {
    const tracker = await phoneWith("MINE1");
    await restore(tracker, await archiveOf("OTHER"));
    expect(isBackupCurrent(tracker.state.getState())).toBe(true);
    await tracker.records.editSettings({ defaultTime: "08:00" });
    expect(isBackupCurrent(tracker.state.getState())).toBe(false);
    await tracker.repository.undoRestore();
    expect(lastBackupOf(tracker.state.getState())).toBeUndefined();
  });
});
