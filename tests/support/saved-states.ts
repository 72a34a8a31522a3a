import { readFileSync } from "node:fs";

import { isAndroid, phone } from "@tests/stand-ins/native/phone";

/** What release 1.0.0 left on a device, written by that release's own code. */
export const readSavedState = (name: string) =>
  JSON.parse(readFileSync(`tests/fixtures/states-of-1.0.0/${name}.json`, "utf8"));

export function installOnPhone({ values, files, pending }) {
  for (const [key, text] of Object.entries<string>(values)) {
    const isLarge = !isAndroid && text.length > 1_024;
    phone.index[key] = isLarge ? null : text;
    if (isLarge) phone.largeValues.set(key, text);
  }
  for (const [address, base64] of Object.entries<string>(files)) {
    const uri = `file:///app/${address}`;
    phone.folders.add(uri.slice(0, uri.lastIndexOf("/")));
    phone.files.set(uri, Buffer.from(base64, "base64"));
  }
  phone.permission = "granted";
  for (const { id: identifier, fireAt: date, title, body, data } of pending) {
    const content = { title, body, data, sound: true };
    const trigger = { type: "date", date, channelId: "reminders-default-1" };
    phone.pending.set(identifier, { identifier, content, trigger });
    phone.alarms.add(identifier);
  }
}
