import { createRandom } from "@tests/support/random";

import { describeBackupItems } from "./backup-contents";
import { judgeBackups } from "./backup-retention";

/** Each letter is an item. Null is a backup that cannot be read. */
const backup = (day: string | null, letters: string | null, earlierSet: string | null = null) => ({
  day,
  letters,
  earlierSet,
  readItems: async () =>
    letters?.split("").map((key) => ({ kind: "file" as const, key, label: key })) ?? null,
});

const keptAs = async (...backups) => (await judgeBackups(backups, 3)).map((one) => one.keptAs);

test("the newest of each of the last three days stays, however far apart or out of order they are", async () => {
  const days = ["2027-01-06", "2027-01-06", "2099-01-01", "1970-01-01", "2027-01-05"];
  expect(await keptAs(...days.map((day) => backup(day, "a")))).toEqual([
    "recent",
    null,
    "recent",
    "recent",
    null,
  ]);
});

test("of the backups that hold something deleted, the newest stays", async () => {
  const backups = ["a", "ab", "ab", "abc", "a"].map((letters) => backup("2027-01-06", letters));
  expect(await keptAs(...backups)).toEqual(["recent", "last copy", null, "last copy", null]);
});

test("the last backup of an earlier set stays, though a newer one has all its records", async () => {
  const backups = [null, "old", "old"].map((set) => backup("2027-01-06", "a", set));
  expect(await keptAs(...backups)).toEqual(["recent", "earlier data", null]);
});

test("one that cannot be read stays, and takes no other's place", async () => {
  const backups = [null, "a", "a"].map((letters) => backup("2027-01-06", letters));
  expect(await keptAs(...backups)).toEqual(["unreadable", "recent", null]);
});

test("a last copy is an only copy unless an older one that stays has it too", async () => {
  const backups = ["a", "abc", "ac", "abd"].map((letters) => backup("2027-01-06", letters));
  expect((await judgeBackups(backups, 3))[1].lastCopies).toMatchObject([
    { key: "b", olderCopy: backups[3] },
    { key: "c", olderCopy: undefined },
  ]);
});

test("in 30 histories nothing is lost, and a deletion costs at most one backup", async () => {
  for (let seed = 0; seed < 30; seed++) {
    const random = createRandom(seed);
    let [kept, present, deletions, added] = [[], "", 0, 0];
    for (let turn = 0; turn < 100; turn++) {
      if (random.chance(0.4)) present += String.fromCharCode(0x100 + added++);
      else if (present && random.chance(0.2)) {
        present = present.replace(random.pick([...present]), "");
        deletions++;
      }
      const newest = backup(`${random.between(2020, 2030)}-01-01`, present);
      const verdicts = await judgeBackups([newest, ...kept], 3);
      kept = verdicts.filter((one) => one.keptAs).map((one) => one.backup);
      expect(new Set(kept.flatMap(({ letters }) => [...letters])).size).toBe(added);
      expect(kept.length).toBeLessThanOrEqual(3 + deletions);
    }
  }
});

test.each([
  [1, 12, 0, "vehicle 1 and 12 deadlines"],
  [2, 1, 3, "vehicle 1, vehicle 2, 1 deadline and 3 files"],
  [4, 0, 0, "4 vehicles"],
  [0, 1, 1, "deadline 1 and 1 file"],
  [0, 0, 1, "file 1"],
  [0, 0, 0, ""],
])("%i vehicles, %i deadlines and %i files are “%s”", (vehicle, deadline, file, text) => {
  const items = Object.entries({ vehicle, deadline, file }).flatMap(([kind, length]) =>
    Array.from({ length }, (_, index) => ({ kind, key: "", label: `${kind} ${index + 1}` })),
  );
  expect(describeBackupItems(items as never)).toBe(text);
});
