import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { crc32 } from "node:zlib";

import yauzl from "yauzl";

/** Reads an archive with a library that shares no code with the app, and checks every CRC. */
export async function unzip(archive: Buffer): Promise<Record<string, Buffer>> {
  const zip = await promisify(yauzl.fromBuffer)(archive);
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on("entry", (entry) => entries.push(entry))
      .on("end", resolve)
      .on("error", reject),
  );
  const files = {};
  for (const entry of entries) {
    const bytes = await buffer(await promisify(zip.openReadStream.bind(zip))(entry));
    if (crc32(bytes) !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC.`);
    files[entry.fileName] = bytes;
  }
  return files;
}
