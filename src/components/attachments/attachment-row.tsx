import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { formatBytes } from "@/lib/format";
import { goTo } from "@/navigation/routes";
import type { Attachment } from "@/schema/current";

import { StoredImage } from "./stored-image";

export interface AttachmentRowProps extends Pick<
  Attachment,
  "kind" | "fileName" | "filePath" | "sizeBytes"
> {
  /** Stands in place of the file's type and size. */
  caption?: string;
  isRemoved?: boolean;
}

export function AttachmentRow({
  kind,
  fileName,
  filePath,
  sizeBytes,
  caption = `${kind === "pdf" ? "PDF" : "Image"} · ${formatBytes(sizeBytes)}`,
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
        <AppText variant="caption">{isRemoved ? "Removed" : caption}</AppText>
      </View>
    </View>
  );
}

/** A row that opens a stored file in the viewer. */
export function AttachmentLink({ id, ...row }: AttachmentRowProps & { id: string }): ReactElement {
  return (
    <Touchable
      aria-label={`Open ${row.fileName}${row.caption ? `, ${row.caption}` : ""}`}
      className="flex-row"
      onPress={() => goTo.attachment(id)}
    >
      <AttachmentRow {...row} />
    </Touchable>
  );
}
