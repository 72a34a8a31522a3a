import { settle, type TestStore } from "./store";

export const JOB = { signal: { aborted: false }, onProgress() {} };

export async function backUp({ backups, device }: TestStore): Promise<Buffer> {
  const { path } = await backups.create(await backups.checkFiles(JOB), JOB);
  return device.disk.contents.get(`cache/${path}`);
}

/** Restores whatever can be restored, and gives the files that could not. */
export async function restore(store: TestStore, archive: Uint8Array, job = JOB) {
  const { backups, device } = store;
  const backup = await backups.inspect(device.pickedFile("backup.zip", archive), job);
  try {
    const staged = await backups.stage(backup, job);
    await backups.applyRestore(backup, staged);
    return staged.problems;
  } finally {
    await backups.release(backup);
    await settle(store);
  }
}
