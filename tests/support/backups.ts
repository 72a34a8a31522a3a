import { CancelledError, type FileProblem, type Job } from "@/services/backup/job";
import type { BackupPrompts } from "@/store/backup-actions";
import type { RestorePrompts } from "@/store/backup-restore";

import { phoneWith, settle, type TestStore } from "./store";

const JOB: Job = { signal: { aborted: false }, onProgress() {} };

/** The answers of an owner who agrees to everything. */
export const agreeingPrompts = (job = JOB): BackupPrompts & RestorePrompts => ({
  withProgress: (_title, task) => task(job),
  acceptProblems: async () => true,
  confirmRestore: async () => true,
  chooseMissing: async ({ groups, findDamaged }) => [
    ...groups.flatMap(({ items }) => items),
    ...(await findDamaged(job.signal)),
  ],
  askIfKept: async () => "kept",
  showHandOverError: (error) => Promise.reject(error),
});

/** Gives the archive, and leaves the backup status as it is. */
export async function backUp({ backups, device }: TestStore, job = JOB): Promise<Buffer> {
  let archive: Buffer;
  await backups.create({
    ...agreeingPrompts(job),
    async askIfKept({ path }) {
      archive = device.disk.contents.get(`cache/${path}`);
      return "not kept";
    },
  });
  return archive;
}

/** Restores whatever can be restored, and gives the files that could not. */
export async function restore(store: TestStore, archive: Uint8Array, job = JOB) {
  let problems: readonly FileProblem[] = [];
  try {
    await store.backups.restore(store.device.pickedFile("backup.zip", archive), {
      ...agreeingPrompts(job),
      acceptProblems: async (found) => Boolean((problems = found)),
    });
    return problems;
  } finally {
    await settle(store);
  }
}

/** Takes all that Add what is missing offers, unless `prompts` choose otherwise. Gives what was added. */
export async function addMissing(
  store: TestStore,
  archive: Uint8Array,
  prompts: Partial<RestorePrompts> = {},
) {
  try {
    const result = await store.backups.restore(store.device.pickedFile("backup.zip", archive), {
      ...agreeingPrompts(),
      confirmRestore: async () => "add" as const,
      ...prompts,
    });
    return "added" in result ? result.added : [];
  } catch (error) {
    if (error instanceof CancelledError) return [];
    throw error;
  } finally {
    await settle(store);
  }
}

export const archiveOf = async (plate: string) => backUp(await phoneWith(plate));
