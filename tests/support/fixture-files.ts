import { readFileSync } from "node:fs";

export const readFixture = (name: string) => readFileSync(`tests/fixtures/files/${name}`);
export const readArchive = (name: string) => readFileSync(`tests/fixtures/backups/${name}`);
