import { PRIVACY_SECTIONS } from "../src/registry/privacy";

export const PRIVACY_PAGE_PATH = "docs/privacy.md";

export const PRIVACY_PAGE = `${[
  "<!-- Written by scripts/write-privacy-page.ts from src/registry/privacy.ts. -->",
  "# Privacy",
  ...PRIVACY_SECTIONS.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]),
].join("\n\n")}\n`;
