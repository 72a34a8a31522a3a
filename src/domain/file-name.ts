import { z } from "zod";

import { LIMITS } from "@/registry/limits";

import { textUpTo } from "./field-rules";

const ENDING = /(?:\.(?:pdf|jpe?g|jfif|png|hei[cf]|p7m)){1,3}$/i;

/** The part of a file's name that the owner edits. */
export const getFileStem = (fileName: string): string => fileName.trim().replace(ENDING, "");

/** Gives the new name with the old one's ending, whether or not the owner typed an ending. */
export function createRenameSchema(fileName: string): z.ZodType<string, string> {
  const ending = ENDING.exec(fileName)?.[0] ?? "";
  return z
    .string()
    .overwrite(getFileStem)
    .pipe(textUpTo(LIMITS.fileNameLength - ending.length).min(1, "Enter a name."))
    .transform((stem) => stem + ending);
}
