import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { FormFiles } from "@/components/forms/use-form-files";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { LIMITS } from "@/registry/limits";
import type { Attachment } from "@/schema/current";

import { AddFiles } from "./add-files";
import { AttachmentRow, type AttachmentRowProps } from "./attachment-row";

interface AttachmentEditorProps {
  saved: readonly Attachment[];
  files: FormFiles;
  /** The saved attachments that go when the form is saved. */
  removedIds: readonly string[];
  onRemovedIds(ids: string[]): void;
}

/** A removed file keeps its row until Save, so that no other row moves under the finger. */
export function AttachmentList({
  saved,
  files,
  removedIds,
  onRemovedIds,
}: AttachmentEditorProps): ReactElement {
  const rows: (AttachmentRowProps & { setRemoved(isRemoved: boolean): void })[] = [
    ...saved.map((attachment) => ({
      ...attachment,
      isRemoved: removedIds.includes(attachment.id),
      setRemoved(isRemoved: boolean) {
        const others = removedIds.filter((id) => id !== attachment.id);
        onRemovedIds(isRemoved ? [...others, attachment.id] : others);
      },
    })),
    ...files.picked.map((picked) => ({
      ...picked,
      filePath: picked.file.path,
      sizeBytes: picked.file.size,
      isRemoved: !files.added.includes(picked),
      setRemoved: (isRemoved: boolean) => files.setRemoved(picked.file.path, isRemoved),
    })),
  ];
  const count = rows.filter(({ isRemoved }) => !isRemoved).length;
  const hasRoom = count < LIMITS.filesPerRecord;
  return (
    <View className="gap-3">
      {rows.map(({ setRemoved, ...row }) => (
        <View key={row.filePath} className="flex-row items-center gap-2">
          <AttachmentRow {...row} />
          {row.isRemoved ? (
            <Button
              label="Undo"
              accessibilityLabel={`Undo removing ${row.fileName}`}
              shape="pill"
              disabled={!hasRoom}
              onPress={() => setRemoved(false)}
            />
          ) : (
            <Button
              label={`Remove ${row.fileName}`}
              icon={X}
              shape="round"
              onPress={() => setRemoved(true)}
            />
          )}
        </View>
      ))}
      <AddFiles files={files} count={count} />
    </View>
  );
}

export function AttachmentEditor(props: AttachmentEditorProps): ReactElement {
  return (
    <Card title="Attachments">
      <AttachmentList {...props} />
    </Card>
  );
}
