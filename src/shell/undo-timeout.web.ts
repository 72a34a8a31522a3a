/** A browser tells a page neither of a screen reader nor of the system's timeout. */
export const getUndoTimeout = (usualMs: number): Promise<number> => Promise.resolve(usualMs);
