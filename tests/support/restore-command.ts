// Restores each archive named on the command line into a blank store, and prints a line for each.
import { readFileSync } from "node:fs";

import { InvalidBackupError } from "@/services/backup/job";

import { restore } from "./backups";
import { launchStore } from "./store";

async function main() {
  for (const path of process.argv.slice(2)) {
    try {
      const problems = await restore(await launchStore(), readFileSync(path));
      console.log(`Restored without ${problems.length} files`);
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      console.log(`Not valid: ${error.message}`);
    }
  }
}

void main();
