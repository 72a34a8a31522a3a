import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { selectAttachments } from "@/domain/documents";
import { useHousehold } from "@/hooks/use-store";

import { AttachmentLink } from "./attachment-row";

export function AttachmentGallery({ deadlineId }: { deadlineId: string }): ReactElement | null {
  const attached = selectAttachments(useHousehold(), deadlineId);
  if (attached.length === 0) return null;
  return (
    <Card title="Attachments" className="gap-3">
      {attached.map((attachment) => (
        <AttachmentLink key={attachment.id} {...attachment} />
      ))}
    </Card>
  );
}
