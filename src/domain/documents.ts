import { groupBy } from "es-toolkit/array/groupBy";

import { memoizeByRef } from "@/lib/collections";
import type { Attachment, Deadline, Household, VehicleDocument } from "@/schema/current";

import { selectOpenDeadlines } from "./agenda";
import { selectLastCompleted } from "./series";

/** A file that the viewer can show. */
export type AttachedFile = Attachment | VehicleDocument;

const groupByDeadline = memoizeByRef((attachments: readonly Attachment[]) =>
  groupBy(attachments, ({ deadlineId }) => deadlineId),
);

export function selectAttachments({ attachments }: Household, deadlineId: string): Attachment[] {
  return groupByDeadline(attachments)[deadlineId] ?? [];
}

/**
 * The files of a vehicle's open deadlines, then those of each job's last completed one.
 * After an early renewal, that last one is the certificate that is still valid.
 */
export function selectCurrentAttachments(
  household: Household,
  vehicleId: string,
): { attachment: Attachment; deadline: Deadline }[] {
  const { deadlines } = household;
  const open = selectOpenDeadlines(deadlines, vehicleId);
  return [...open, ...selectLastCompleted(deadlines, vehicleId)].flatMap((deadline) =>
    selectAttachments(household, deadline.id).map((attachment) => ({ attachment, deadline })),
  );
}
