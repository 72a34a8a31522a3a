/** When tests take place, unless they move the clock. */
export const NOW = "2027-01-06T10:00:00.000Z";
export const TODAY = NOW.slice(0, 10);
