import { groupBy } from "es-toolkit/array/groupBy";

import { indexById, memoizeByRef } from "@/lib/collections";
import { UserFacingError } from "@/lib/errors";
import type { Attachment, Deadline, Household, VehicleDocument } from "@/schema/current";

import { selectCompletedDeadlines, selectOpenDeadlines } from "./agenda";
import type { Day } from "./calendar";
import { getLinks } from "./series";

/** A file that the viewer can show. */
export type AttachedFile = Attachment | VehicleDocument;

const groupByDeadline = memoizeByRef((attachments: readonly Attachment[]) =>
  groupBy(attachments, ({ deadlineId }) => deadlineId),
);

export function selectAttachments({ attachments }: Household, deadlineId: string): Attachment[] {
  return groupByDeadline(attachments)[deadlineId] ?? [];
}

/**
 * The files of a vehicle's open deadlines, then those of completed ones that may still be valid.
 * A certificate runs until the next due date, however early that job is done.
 */
export function selectCurrentAttachments(
  household: Household,
  vehicleId: string,
  today: Day,
): { attachment: Attachment; deadline: Deadline }[] {
  const { deadlines } = household;
  const completed = selectCompletedDeadlines(deadlines).filter((deadline) => {
    const next = getLinks(deadlines).next.get(deadline.id);
    const hasRunOut = next?.status === "completed" && next.dueDate < today;
    return deadline.vehicleId === vehicleId && !hasRunOut;
  });
  return [...selectOpenDeadlines(deadlines, vehicleId), ...completed].flatMap((deadline) =>
    selectAttachments(household, deadline.id).map((attachment) => ({ attachment, deadline })),
  );
}

export function renameFile(household: Household, id: string, fileName: string): Household {
  const table = (["attachments", "documents"] as const).find((name) =>
    indexById<AttachedFile>(household[name]).has(id),
  );
  if (!table) throw new UserFacingError("This file has been deleted.");
  return {
    ...household,
    [table]: household[table].map((file) => (file.id === id ? { ...file, fileName } : file)),
  };
}
