import { Refusal } from "@/lib/refusal";
import type { Volume } from "@/platform/disk.types";
import type { OutgoingFile } from "@/platform/sharing.types";

/** Hands a file in app storage to the share sheet or to a chosen folder. */
export async function sendFile<Result>(
  volume: Volume,
  { path, name, mimeType }: { path: string; name: string; mimeType: string },
  send: (file: OutgoingFile) => Promise<Result>,
): Promise<Result> {
  const address = await volume.addressOf(path);
  if (!address) throw new Refusal("The file is no longer on this device.");
  try {
    return await send({ uri: address.uri, name, mimeType });
  } finally {
    address.release();
  }
}
