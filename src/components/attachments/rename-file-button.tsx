import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";

import { promptForValue } from "@/components/forms/prompt-dialog";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import type { AttachedFile } from "@/domain/documents";
import { createRenameSchema, getFileStem } from "@/domain/file-name";
import { useAppStore } from "@/hooks/use-store";

export function RenameFileButton({ file }: { file: AttachedFile }): ReactElement {
  const { files } = useAppStore();
  const promptForName = (): Promise<boolean> =>
    promptForValue({
      title: "Rename file",
      confirmLabel: "Save",
      initial: getFileStem(file.fileName),
      schema: createRenameSchema(file.fileName),
      usesKeyboard: true,
      save: (fileName) => files.renameFile(file.id, fileName),
      Input: ({ value, onChange, error, submit }) => (
        <TextField
          autoFocus
          selectTextOnFocus
          label="Name"
          error={error}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={submit}
        />
      ),
    });
  return <Button label="Rename" icon={Pencil} shape="pill" onPress={promptForName} />;
}
