export const LIMITS = {
  nameLength: 40,
  plateLength: { min: 2, max: 10 },
  /** Longer text in a plate or number field is refused without being read. */
  typedLength: 60,
  firstYear: 1900,
  firstDay: "1900-01-01",
  lastDay: "2199-12-31",
  mileageKm: 2_000_000,
  titleLength: 100,
  notesLength: 2_000,
  amount: 999_999_999.99,
  offsetDays: 365,
  offsetsPerDeadline: 5,
  intervalMonths: 120,
  /** Attachments of a deadline, or documents of a vehicle. Loading checks it, so never lower it. */
  filesPerRecord: 10,
  fileBytes: 20 * 2 ** 20,
  fileNameLength: 255,
  /** iOS holds 64 pending notifications and drops the rest without an error. */
  scheduledReminders: 60,
  storeBytes: 1_800_000,
  /** Android saves a value over 2 MiB and then cannot read it. The rest is for the header. */
  storeBytesWithReserve: 2_000_000,
  earlierSets: 1_000,
  manifestBytes: 8 * 2 ** 20,
  archiveEntries: 50_000,
} as const;
