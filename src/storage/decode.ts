import { findIntegrityError } from "@/domain/integrity";
import { assertShape } from "@/schema/assert-shape";
import { schemas, type Household, type SnapshotHeader } from "@/schema/current";
import type { HouseholdSchema } from "@/schema/record";

import { MIGRATIONS } from "./migrations";

/** Records that contradict each other. The message is written for the owner. */
export class IntegrityError extends Error {}

/**
 * The one way in for the stored value, spare copies, earlier sets and backups. Only the steps
 * after `version` run, so none runs twice on a set of data.
 *
 * `read` gives the value as a household of that schema, or throws.
 */
export async function decodeHousehold(
  value: unknown,
  version: number,
  read: (schema: HouseholdSchema, value: unknown) => unknown,
): Promise<Household> {
  let older = value;
  for (const step of MIGRATIONS.slice(version - 1)) {
    older = step.household((await read(step.from.household, older)) as never);
  }
  const household = (await read(schemas.household, older)) as Household;
  const integrityError = findIntegrityError(household);
  if (integrityError) throw new IntegrityError(integrityError);
  return household;
}

export function decodeHeader(value: unknown, version: number): SnapshotHeader {
  const migrated = MIGRATIONS.slice(version - 1).reduce(
    (older, step) => step.header(step.from.header.parse(older) as never),
    value,
  );
  return assertShape(schemas.header, migrated);
}
