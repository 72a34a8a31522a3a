/** The last two are the blank Braille pattern and the empty note head. */
const NOTHING_TO_SEE = /^[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\u{1d159}]*$/u;

/** Text that shows as empty is empty. Invisible characters inside other text can join its letters, and stay. */
export function trimText(text: string): string {
  return NOTHING_TO_SEE.test(text) ? "" : text.trim();
}
