import { TODAY } from "@tests/support/now";
import { createRandom } from "@tests/support/random";

import { selectBackupsToKeep } from "./backup-retention";
import { daysBetween, shiftDays } from "./calendar";

test.each([[[0, 1]], [[0, 0, 1, 2, 5]], [[1, 9, 45]]])(
  "with gaps of %j days, the last three days and an old backup are always kept",
  (gaps) => {
    const random = createRandom(gaps.length);
    const days: string[] = [];
    let kept = [];
    for (let today = TODAY; days.length < 300; today = shiftDays(today, random.pick(gaps))) {
      const newest = { day: today, isComplete: true };
      days.unshift(today);
      const all = [newest, ...kept];
      const keep = selectBackupsToKeep(all, today);
      kept = all.filter((backup) => keep.has(backup));

      expect(kept[0]).toBe(newest);
      expect(kept.slice(0, 3).map(({ day }) => day)).toEqual([...new Set(days)].slice(0, 3));
      expect(kept.length).toBeLessThanOrEqual(5);
      const isOld = (day: string) => daysBetween(day, today) >= 30;
      expect(kept.some(({ day }) => isOld(day))).toBe(isOld(TODAY));
      // The old one is renewed, and does not stay the first for ever.
      expect(daysBetween(kept.at(-1).day, today)).toBeLessThan(60 + 2 * Math.max(...gaps));
    }
  },
);

test("backups dated in the future do not push out the one just written", () => {
  const days = [TODAY, "2099-01-04", "2099-01-03", "2099-01-02", "2099-01-01"];
  const kept = selectBackupsToKeep(
    days.map((day) => ({ day, isComplete: true })),
    TODAY,
  );
  expect([...kept].map(({ day }) => day)).toEqual(days.slice(0, 3));
});
