import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AttachmentPage } from "@/components/attachments/attachment-page";
import { DeadEnd } from "@/components/shell/dead-end";
import { useRecord } from "@/hooks/use-tracker";

export default function AttachmentRoute(): ReactElement {
  const attachment = useRecord("attachments", useLocalSearchParams<{ id?: string }>().id);
  return attachment ? <AttachmentPage attachment={attachment} /> : <DeadEnd missing="attachment" />;
}
