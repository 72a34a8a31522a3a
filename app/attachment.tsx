import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useRecord } from "@/hooks/use-store";
import { AttachmentScreen } from "@/screens/attachment-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";

export default function AttachmentRoute(): ReactElement {
  const attachment = useRecord("attachments", useLocalSearchParams<{ id?: string }>().id);
  return attachment ? (
    <AttachmentScreen attachment={attachment} />
  ) : (
    <NotFoundScreen missing="attachment" />
  );
}
