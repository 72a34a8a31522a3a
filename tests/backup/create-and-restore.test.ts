import { CancelledError } from "@/services/backup/job";
import { selectIsBackupCurrent, selectLastBackup } from "@/store/backup-status";
import { agreeingPrompts, archiveOf, backUp, restore } from "@tests/support/backups";
import { createRandom } from "@tests/support/random";
import { pdfBytes } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  household,
  launchStore,
  phoneWith,
  storedPaths,
  undoRestore,
} from "@tests/support/store";
import { unzip } from "@tests/support/unzip";

const LARGE_PDF = Buffer.concat([pdfBytes(), createRandom(1).bytes(3_000_000)]);

/** Cancels once a tenth is done, on a clock that makes every step slow. */
function cancellingJob({ device }) {
  device.clock.now = () => (device.time.now += 200);
  const job = {
    signal: { aborted: false },
    onProgress: (fraction: number) => (job.signal.aborted = fraction > 0.1),
  };
  return job;
}

describe("creating", () => {
  test("an independent reader finds the manifest and every file", async () => {
    const store = await phoneWith("AB123CD", LARGE_PDF);
    await store.backups.create(agreeingPrompts());
    const files = await unzip(store.device.disk.contents.get(store.device.shared[0].uri));
    const manifest = JSON.parse(files["manifest.json"].toString());
    expect(storedPaths(store, "cache/")).toEqual([
      expect.stringMatching(/\/vehicle-deadlines-2027-01-06-1100\.zip$/),
    ]);
    expect(manifest).toMatchObject({
      formatVersion: 1,
      appVersion: "1.0.0",
      createdAt: "2027-01-06T10:00:00.000Z",
      deadlines: household(store).deadlines,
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
      const store = await phoneWith("AB123CD");
      await addVehicleWithFiles(store, "ZZ999");
      const { contents, documents } = store.device.disk;
      if (!hasMd5) documents.md5 = null;
      const [photo, pdf] = storedPaths(store, "documents/data");
      contents.delete(photo);
      contents.get(pdf)[10] ^= 1;
      const acceptProblems = jest.fn(async (_problems) => true);
      await store.backups.create({ ...agreeingPrompts(), acceptProblems });
      expect(acceptProblems.mock.calls[0][0]).toMatchObject([
        { label: "Photo of AB123CD", cause: "missing" },
        { label: "policy.pdf (Insurance · AB123CD)", cause: "damaged" },
      ]);
      const other = await launchStore();
      expect(await restore(other, await backUp(store))).toEqual([]);
      expect(household(other)).toMatchObject({
        vehicles: [{ photoPath: null }, { photoPath: expect.any(String) }],
        attachments: [{}],
      });
    },
  );

  test("cancelling leaves no partial file", async () => {
    const store = await phoneWith("AB123CD", LARGE_PDF);
    await expect(backUp(store, cancellingJob(store))).rejects.toBeInstanceOf(CancelledError);
    expect(storedPaths(store, "cache/")).toEqual([]);
  });

  test("an archive that the disk silently cut is not offered", async () => {
    const store = await phoneWith("AB123CD", LARGE_PDF);
    const { cache } = store.device.disk;
    const { openSink } = cache;
    cache.openSink = async (path) => {
      const sink = await openSink(path);
      return { ...sink, write: (bytes) => sink.write(bytes.subarray(1)) };
    };
    await expect(backUp(store)).rejects.toThrow("did not read back");
    expect(storedPaths(store, "cache/")).toEqual([]);
  });

  test("too little free space is refused before anything is written", async () => {
    const store = await phoneWith("AB123CD", LARGE_PDF);
    const archive = await backUp(store);
    store.device.disk.free = 10_000_000;
    store.device.beforeWrite = jest.fn();
    await expect(backUp(store)).rejects.toThrow(/^Not enough storage. This needs 10.9 MB/);
    await expect(restore(store, archive)).rejects.toThrow(/^Not enough storage/);
    expect(store.device.beforeWrite).not.toHaveBeenCalled();
  });
});

describe("restoring", () => {
  test("cancelling leaves the data and the disk as they were", async () => {
    const store = await phoneWith("MINE1");
    const before = storedPaths(store, "documents/");
    const archive = await backUp(await phoneWith("AB123CD", LARGE_PDF));
    await expect(restore(store, archive, cancellingJob(store))).rejects.toBeInstanceOf(
      CancelledError,
    );
    expect([...storedPaths(store, "documents/"), ...storedPaths(store, "cache/")]).toEqual(before);
  });

  test("the backup status follows the data through a restore, an edit and an undo", async () => {
    const store = await phoneWith("MINE1");
    await restore(store, await archiveOf("OTHER"));
    expect(selectIsBackupCurrent(store.state.getState())).toBe(true);
    await store.settings.edit({ defaultTime: "08:00" });
    expect(selectIsBackupCurrent(store.state.getState())).toBe(false);
    await undoRestore(store);
    expect(selectLastBackup(store.state.getState())).toBeUndefined();
  });
});
