import { readFileSync } from "node:fs";

import { PRIVACY_PAGE, PRIVACY_PAGE_PATH } from "../../scripts/privacy-page";

test("the docs have the app's privacy text; scripts/write-privacy-page.ts renews them", () => {
  expect(readFileSync(PRIVACY_PAGE_PATH, "utf8")).toBe(PRIVACY_PAGE);
});
