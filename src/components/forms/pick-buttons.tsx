import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Callout } from "@/components/ui/callout";
import { Chip } from "@/components/ui/chips";

import type { FormFiles } from "./use-form-files";

const SOURCES = [
  { source: "camera", label: "Take photo", icon: Camera },
  { source: "library", label: "Choose photo", icon: Images },
  { source: "files", label: "Choose file", icon: FolderOpen },
] as const;

export function PickButtons({
  files,
  hasRoom = true,
}: {
  files: FormFiles;
  hasRoom?: boolean;
}): ReactElement {
  return (
    <>
      {hasRoom && (
        <View className="flex-row flex-wrap gap-2">
          {SOURCES.map(({ source, label, icon }) => (
            <Chip
              key={source}
              role="button"
              label={label}
              icon={icon}
              onPress={() => files.pick(source)}
            />
          ))}
        </View>
      )}
      {files.errors.map((message, index) => (
        <Callout key={index} isAlert tone="danger" title={message} />
      ))}
    </>
  );
}
