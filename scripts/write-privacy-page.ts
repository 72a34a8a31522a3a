import { writeFileSync } from "node:fs";

import { PRIVACY_PAGE, PRIVACY_PAGE_PATH } from "./privacy-page";

writeFileSync(PRIVACY_PAGE_PATH, PRIVACY_PAGE);
