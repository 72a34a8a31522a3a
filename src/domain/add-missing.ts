import { indexById } from "@/lib/collections";
import type { Deadline, Household, Vehicle } from "@/schema/current";

import { findPlateHolder } from "./active";
import { getLinks, getTypeKey } from "./series";

/** Asked of a key such as "deadlines/<id>" or "photos/<vehicle id>". A file's key is that of its `FileRef`. */
export type IsChosen = (key: string) => boolean;

/** The phone's own record of a vehicle from elsewhere: the one with its id, or else with its plate. */
export function findCounterpart({ vehicles }: Household, vehicle: Vehicle): Vehicle | undefined {
  return indexById(vehicles).get(vehicle.id) ?? findPlateHolder(vehicles, vehicle);
}

/**
 * Puts the added deadlines back into the series that they had in `source`. Deleting one joins its
 * neighbours, and that join is opened again. Any other link on the phone stays, so no series forks.
 */
function joinSeries(
  present: readonly Deadline[],
  added: readonly Deadline[],
  source: readonly Deadline[],
): Deadline[] {
  const onPhone = indexById(present);
  const isHere = (id: string): boolean => onPhone.has(id) || indexById(added).has(id);
  const theirs = getLinks(source);
  const ours = getLinks(present);
  const taken = new Set(ours.next.keys());
  const previousIds = new Map<string, string>();
  for (const first of source.filter(({ id }) => !theirs.previous.has(id))) {
    let last: string | undefined;
    let lastOnPhone: string | undefined;
    for (let id: string | undefined = first.id; id; id = theirs.next.get(id)?.id) {
      // One that got another vehicle or type has left the series.
      if (!isHere(id) || getTypeKey(onPhone.get(id) ?? first) !== getTypeKey(first)) continue;
      const followed = ours.previous.get(id)?.id;
      const isFree = followed === undefined || followed === lastOnPhone;
      if (last && isFree && !(onPhone.has(last) && onPhone.has(id))) {
        previousIds.set(id, last);
        if (followed) taken.delete(followed);
      }
      last = id;
      if (onPhone.has(id)) lastOnPhone = id;
    }
  }
  return [...present, ...added].map((deadline) => {
    if (onPhone.has(deadline.id) && !previousIds.has(deadline.id)) return deadline;
    const id = previousIds.get(deadline.id) ?? deadline.previousDeadlineId;
    return { ...deadline, previousDeadlineId: id && isHere(id) && !taken.has(id) ? id : null };
  });
}

/**
 * Adds the chosen records of `source` that the household lacks. One whose vehicle or deadline
 * does not come stays out too. The list of files is left to the commit.
 */
export function addMissing(
  present: Household,
  source: Household,
  isChosen: IsChosen = () => true,
): Household {
  const isWanted = (table: "deadlines" | "attachments" | "documents", id: string): boolean =>
    !indexById<{ id: string }>(present[table]).has(id) && isChosen(`${table}/${id}`);

  const vehicles = new Map(indexById(present.vehicles));
  const vehicleIds = new Map<string, string>();
  for (const vehicle of source.vehicles) {
    const photoPath = isChosen(`photos/${vehicle.id}`) ? vehicle.photoPath : null;
    const own = findCounterpart(present, vehicle);
    if (own) {
      vehicleIds.set(vehicle.id, own.id);
      if (photoPath && !own.photoPath) vehicles.set(own.id, { ...own, photoPath });
    } else if (isChosen(`vehicles/${vehicle.id}`)) {
      vehicles.set(vehicle.id, { ...vehicle, photoPath });
    }
  }
  const onVehicles = <Item extends { vehicleId: string }>(records: readonly Item[]): Item[] =>
    records.flatMap((record) => {
      const vehicleId = vehicleIds.get(record.vehicleId) ?? record.vehicleId;
      return vehicles.has(vehicleId) ? [{ ...record, vehicleId }] : [];
    });

  const offered = onVehicles(source.deadlines);
  const added = offered.filter(({ id }) => isWanted("deadlines", id));
  const deadlines =
    added.length > 0 ? joinSeries(present.deadlines, added, offered) : present.deadlines;
  const attachments = source.attachments.filter(
    ({ id, deadlineId }) => isWanted("attachments", id) && indexById(deadlines).has(deadlineId),
  );
  const documents = onVehicles(source.documents.filter(({ id }) => isWanted("documents", id)));
  return {
    ...present,
    vehicles: [...vehicles.values()],
    deadlines,
    attachments: [...present.attachments, ...attachments],
    documents: [...present.documents, ...documents],
  };
}
