import type { ReactElement } from "react";

import { goTo } from "@/components/shell/navigation";
import { Panel } from "@/components/ui/panel";
import { Touchable } from "@/components/ui/touchable";
import { useHousehold } from "@/hooks/use-tracker";

import { AttachmentLine } from "./attachment-line";

export function AttachmentGallery({ deadlineId }: { deadlineId: string }): ReactElement | null {
  const attached = useHousehold().attachments.filter(
    (attachment) => attachment.deadlineId === deadlineId,
  );
  if (attached.length === 0) return null;
  return (
    <Panel title="Attachments" className="gap-3">
      {attached.map((attachment) => (
        <Touchable
          key={attachment.id}
          aria-label={`Open ${attachment.fileName}`}
          className="flex-row"
          onPress={() => goTo.attachment(attachment.id)}
        >
          <AttachmentLine {...attachment} />
        </Touchable>
      ))}
    </Panel>
  );
}
