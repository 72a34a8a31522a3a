// Rough heights in points, gaps included. They need only decide what gives way on a small screen.
const ALWAYS_THERE = 64 + 170 + 34 + 88 + 78; // header, hero, section title, first row, tabs
const TILES = 80;
const NOTICE = 108;
const SHORT_LINE = 56;

interface Contents {
  /** The reminders banner and the line about other vehicles. */
  warnings: number;
  notices: number;
  hasMoreButton: boolean;
}

/** The first row must show without scrolling. The tiles go first; then the notices move below it. */
export function fitAboveFirstRow(
  height: number,
  { warnings, notices, hasMoreButton }: Contents,
): { hasTiles: boolean; hasNotices: boolean } {
  const spare = height - ALWAYS_THERE - warnings * SHORT_LINE;
  const noticeHeight = notices * NOTICE + (hasMoreButton ? SHORT_LINE : 0);
  return {
    hasTiles: spare >= noticeHeight + TILES,
    hasNotices: notices === 0 || spare >= noticeHeight,
  };
}
