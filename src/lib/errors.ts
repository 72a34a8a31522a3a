/** A failure whose message is written for the owner and can be shown as it is. */
export class UserFacingError extends Error {}

const MAX_DETAIL_LENGTH = 160;

/** A library's own words, for logs and for telling one fault from another. */
export function getErrorText(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Expo wraps a native error in lines of "→ Caused by:", and only the last says what happened. */
function getRootCause(error: unknown): string {
  const cause = getErrorText(error).split("→ Caused by:").at(-1) ?? "";
  const characters = [...cause.replace(/\s+/g, " ").trim()];
  const ellipsis = characters.length > MAX_DETAIL_LENGTH ? "…" : "";
  return characters.slice(0, MAX_DETAIL_LENGTH).join("") + ellipsis;
}

/** What to show the owner. A library's words appear only as a detail after the app's own. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const detail = getRootCause(error);
  return `Something went wrong. Try again.${detail && ` (Details: ${detail})`}`;
}

/** For failures of background upkeep that is tried again later and needs nothing from the owner. */
export function logError(what: string, error: unknown): void {
  console.warn(`${what}: ${getErrorText(error)}`);
}
