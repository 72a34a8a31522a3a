import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { Touchable } from "@/components/ui/touchable";
import { useHousehold } from "@/hooks/use-store";
import { goTo } from "@/navigation/routes";

import { AttachmentRow } from "./attachment-row";

export function AttachmentGallery({ deadlineId }: { deadlineId: string }): ReactElement | null {
  const attached = useHousehold().attachments.filter(
    (attachment) => attachment.deadlineId === deadlineId,
  );
  if (attached.length === 0) return null;
  return (
    <Card title="Attachments" className="gap-3">
      {attached.map((attachment) => (
        <Touchable
          key={attachment.id}
          aria-label={`Open ${attachment.fileName}`}
          className="flex-row"
          onPress={() => goTo.attachment(attachment.id)}
        >
          <AttachmentRow {...attachment} />
        </Touchable>
      ))}
    </Card>
  );
}
