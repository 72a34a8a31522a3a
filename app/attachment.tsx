import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useHousehold } from "@/hooks/use-store";
import { indexById } from "@/lib/collections";
import { AttachmentScreen } from "@/screens/attachment-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";

export default function AttachmentRoute(): ReactElement {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const { attachments, documents } = useHousehold();
  const attachment = indexById(attachments).get(id) ?? indexById(documents).get(id);
  return attachment ? (
    <AttachmentScreen attachment={attachment} />
  ) : (
    <NotFoundScreen missing="attachment" />
  );
}
