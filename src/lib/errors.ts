/** A failure whose message is written for the owner and can be shown as it is. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** For failures of background upkeep that is tried again later and needs nothing from the owner. */
export function logError(what: string, error: unknown): void {
  console.warn(`${what}: ${getErrorMessage(error)}`);
}
