/** Emptied at the next launch: a receiver may read a shared file after the share sheet has closed. */
export const CACHE_FOLDERS = { incoming: "incoming", outgoing: "outgoing" } as const;
