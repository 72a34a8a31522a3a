import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Copy } from "@/components/ui/copy";
import { GlyphTile } from "@/components/ui/glyph";
import type { Attachment } from "@/domain/records";
import { formatBytes } from "@/lib/format";

import { StoredImage } from "./stored-image";

export type ShownAttachment = Pick<Attachment, "kind" | "fileName" | "filePath" | "sizeBytes">;

export function AttachmentLine({
  kind,
  fileName,
  filePath,
  sizeBytes,
}: ShownAttachment): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      {kind === "image" ? (
        <StoredImage path={filePath} label="Thumbnail" className="h-16 w-16 rounded-hero" />
      ) : (
        <GlyphTile icon={FileText} isLarge />
      )}
      <View className="flex-1">
        <Copy kind="control" numberOfLines={2}>
          {fileName}
        </Copy>
        <Copy kind="caption">{`${kind === "pdf" ? "PDF" : "Image"} · ${formatBytes(sizeBytes)}`}</Copy>
      </View>
    </View>
  );
}
