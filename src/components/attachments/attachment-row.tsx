import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon";
import type { Attachment } from "@/format/current";
import { formatBytes } from "@/lib/format";

import { StoredImage } from "./stored-image";

export interface AttachmentRowProps extends Pick<
  Attachment,
  "kind" | "fileName" | "filePath" | "sizeBytes"
> {
  isRemoved?: boolean;
}

export function AttachmentRow({
  kind,
  fileName,
  filePath,
  sizeBytes,
  isRemoved,
}: AttachmentRowProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      {kind === "image" ? (
        <StoredImage path={filePath} label="Thumbnail" className="h-16 w-16 rounded-hero" />
      ) : (
        <IconTile icon={FileText} isLarge />
      )}
      <View className="flex-1">
        <AppText
          variant="control"
          numberOfLines={2}
          className={isRemoved ? "text-ink-faint line-through" : undefined}
        >
          {fileName}
        </AppText>
        <AppText variant="caption">
          {isRemoved
            ? "Removed"
            : `${kind === "pdf" ? "PDF" : "Image"} · ${formatBytes(sizeBytes)}`}
        </AppText>
      </View>
    </View>
  );
}
