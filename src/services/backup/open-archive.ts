import { buf as crc32 } from "crc-32";

import { formatBytes } from "@/lib/format";
import type { FileSource } from "@/platform/disk.types";
import { LIMITS } from "@/registry/limits";

import { InvalidBackupError, type ReportProgress } from "./job";
import { parseManifest, type Manifest } from "./manifest";
import { MANIFEST_FILE } from "./manifest-records";
import { readZipDirectory, type ZipEntry } from "./zip-directory";
import { checkReadable, DamagedEntryError, openZipEntry } from "./zip-entry";

export interface Archive {
  manifest: Manifest;
  /** The entry for a path that the manifest names. */
  entryAt(path: string): ZipEntry | undefined;
}

/** A backup that was unpacked and zipped again has its manifest inside a folder. */
function findManifest(entries: readonly ZipEntry[]): ZipEntry {
  const found = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_FILE}`));
  const manifest = found.find(({ name }) => name === MANIFEST_FILE) ?? found[0];
  if (!manifest) {
    throw new InvalidBackupError(
      entries.some(({ name }) => /\.zip$/i.test(name))
        ? "The archive holds another zip. Unpack it once, and restore the zip that was inside."
        : `The archive has no ${MANIFEST_FILE}.`,
    );
  }
  if (found.length > 1 && manifest.name !== MANIFEST_FILE) {
    throw new InvalidBackupError(
      "The archive holds several backups. Zip the one that you want by itself.",
    );
  }
  return manifest;
}

async function readManifest(
  source: FileSource,
  entry: ZipEntry,
  advance: ReportProgress,
): Promise<Manifest> {
  checkReadable(entry);
  if (entry.size > LIMITS.manifestBytes) {
    throw new InvalidBackupError(
      `Its ${MANIFEST_FILE} is larger than ${formatBytes(LIMITS.manifestBytes)}.`,
    );
  }
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  let crc = 0;
  try {
    const nextChunk = await openZipEntry(source, entry);
    for (let chunk = await nextChunk(); chunk; chunk = await nextChunk()) {
      bytes.set(chunk, filled);
      filled += chunk.length;
      crc = crc32(chunk, crc);
      await advance();
    }
    if (crc >>> 0 !== entry.crc32) throw new DamagedEntryError();
  } catch (error) {
    throw error instanceof DamagedEntryError
      ? new InvalidBackupError(`Its ${MANIFEST_FILE} is damaged.`)
      : error;
  }
  return parseManifest(bytes, advance);
}

/** macOS decomposes accented letters in names. Joining an unreal run of accents takes quadratic time. */
const normalizeName = (name: string): string => (/\p{M}{31}/u.test(name) ? name : name.normalize());

export async function openArchive(source: FileSource, advance: ReportProgress): Promise<Archive> {
  const entries = await readZipDirectory(source, advance);
  const manifestEntry = findManifest(entries);
  const root = manifestEntry.name.slice(0, -MANIFEST_FILE.length);
  const byName = new Map(
    entries
      .filter(({ name }) => name.startsWith(root))
      .map((entry) => [normalizeName(entry.name.slice(root.length)), entry]),
  );
  return {
    manifest: await readManifest(source, manifestEntry, advance),
    entryAt: (path) => byName.get(normalizeName(path)),
  };
}
