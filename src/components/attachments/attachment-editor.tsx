import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { PickButtons } from "@/components/forms/pick-buttons";
import type { FormFiles } from "@/components/forms/use-form-files";
import { Button } from "@/components/ui/button";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { Attachment } from "@/domain/records";
import { formatBytes } from "@/lib/format";
import { LIMITS } from "@/registry/limits";

import { AttachmentRow, type AttachmentRowProps } from "./attachment-row";

interface AttachmentEditorProps {
  /** The saved attachments that the form has not removed. */
  kept: readonly Attachment[];
  files: FormFiles;
  onRemove(id: string): void;
}

export function AttachmentEditor({ kept, files, onRemove }: AttachmentEditorProps): ReactElement {
  const shown: (AttachmentRowProps & { remove(): void })[] = [
    ...kept.map((attachment) => ({ ...attachment, remove: () => onRemove(attachment.id) })),
    ...files.added.map(({ file, ...named }) => ({
      ...named,
      filePath: file.path,
      sizeBytes: file.size,
      remove: () => files.drop(file.path),
    })),
  ];
  const most = LIMITS.attachmentsPerDeadline;
  return (
    <Card title="Attachments" className="gap-3">
      {shown.map(({ remove, ...attachment }) => (
        <View key={attachment.filePath} className="flex-row items-center gap-2">
          <AttachmentRow {...attachment} />
          <Button label={`Remove ${attachment.fileName}`} icon={X} shape="round" onPress={remove} />
        </View>
      ))}
      <PickButtons files={files} hasRoom={shown.length < most} />
      <AppText variant="caption">{`${shown.length} of ${most}. JPEG, PNG, HEIC or PDF, up to ${formatBytes(LIMITS.fileBytes)} each.`}</AppText>
    </Card>
  );
}
