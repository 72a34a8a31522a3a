import { createHash } from "node:crypto";

let idsMade = 0;

/** Ids that look random and are the same in every run. */
export function nextId(): string {
  const hex = createHash("md5").update(String(idsMade++)).digest("hex");
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, "$1-$2-4$3-8$4-$5");
}
