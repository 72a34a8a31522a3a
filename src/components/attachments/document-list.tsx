import type { ReactElement } from "react";
import { View } from "react-native";

import { useFilePicker } from "@/components/forms/use-file-picker";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { formatDay } from "@/domain/calendar";
import { selectCurrentAttachments } from "@/domain/documents";
import { useDraft } from "@/hooks/use-draft";
import { useAppStore, useHousehold, useStoreState } from "@/hooks/use-store";
import { LIMITS } from "@/registry/limits";
import type { Deadline } from "@/schema/current";

import { AddFiles } from "./add-files";
import { AttachmentLink } from "./attachment-row";

const describeDeadline = ({ title, dueDate, completedAt }: Deadline): string =>
  `${title} · ${completedAt ? `completed ${formatDay(completedAt)}` : `due ${formatDay(dueDate)}`}`;

/** Keep it out of a virtualised list's rows: it must stay mounted while a picker is open. */
export function DocumentList({ vehicleId }: { vehicleId: string }): ReactElement {
  const { files } = useAppStore();
  const household = useHousehold();
  const own = household.documents.filter((document) => document.vehicleId === vehicleId);
  const today = useStoreState((state) => state.today);
  const ofDeadlines = selectCurrentAttachments(household, vehicleId, today);
  const draft = useDraft("/vehicle");
  const picker = useFilePicker({
    draft: draft?.params.id === vehicleId ? draft : null,
    getDraft: () => ({ pathname: "/vehicle", params: { id: vehicleId }, values: {}, files: [] }),
    use: "document",
    room: LIMITS.filesPerRecord - own.length,
    onImported: (imported) => files.addDocuments(vehicleId, imported),
  });

  return (
    <Card title="Documents" className="gap-3">
      {own.map((document) => (
        <AttachmentLink key={document.id} {...document} />
      ))}
      {ofDeadlines.map(({ attachment, deadline }) => (
        <AttachmentLink key={attachment.id} {...attachment} caption={describeDeadline(deadline)} />
      ))}
      {own.length + ofDeadlines.length > 0 && <View className="h-px bg-edge" />}
      <AppText>{"Add the vehicle's own papers, such as its registration."}</AppText>
      <AddFiles files={picker} count={own.length} />
    </Card>
  );
}
