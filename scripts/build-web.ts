// Exports the site, and gives each screen a page of its own so that any static server can reload it.
import { execSync } from "node:child_process";
import { cpSync, readdirSync } from "node:fs";
import { join, sep } from "node:path";

const SITE = "dist/web";

execSync(`npx expo export --platform web --output-dir ${SITE}`, { stdio: "inherit" });

const routes = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !/[_+]/.test(file))
  .map((file) => file.replace(`(tabs)${sep}`, "").replace(/(index)?\.tsx$/, ""))
  .filter((route) => route !== "");

for (const page of [...routes.map((route) => join(route, "index.html")), "404.html"]) {
  cpSync(join(SITE, "index.html"), join(SITE, page));
}
