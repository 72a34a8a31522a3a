import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chips";

import type { FilePicker } from "./use-file-picker";

const SOURCES = [
  { source: "camera", label: "Take photo", icon: Camera },
  { source: "library", label: "Choose photo", icon: Images },
  { source: "files", label: "Choose file", icon: FolderOpen },
] as const;

interface PickButtonsProps {
  files: FilePicker;
  hasRoom?: boolean;
}

export function PickButtons({ files, hasRoom = true }: PickButtonsProps): ReactElement | null {
  if (!hasRoom) return null;
  return (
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
  );
}
