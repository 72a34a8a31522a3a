import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { getFileExtension } from "@/domain/file-type";
import { useFileUri } from "@/hooks/use-file-uri";
import { mergeClasses } from "@/theme/merge-classes";

import { DOUBLE_SIZE, PAPER } from "./image-styles";

// iOS decodes an image to fit inside its box, which is too few pixels for one that covers it.
const IMAGE_BOX =
  Platform.OS === "ios" ? [DOUBLE_SIZE, { transform: [{ scale: 0.5 }] }] : StyleSheet.absoluteFill;

interface StoredImageProps {
  path: string;
  label: string;
  className: string;
}

export function StoredImage({ path, label, className }: StoredImageProps): ReactElement {
  const uri = useFileUri(path);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      className={mergeClasses("items-center justify-center overflow-hidden bg-pressed", className)}
    >
      {uri === null || uri === failedUri ? (
        <View accessible role="img" aria-label={`${label} cannot be shown`}>
          <Icon icon={ImageOff} />
        </View>
      ) : (
        uri && (
          // A disk cache would keep a copy after the record is deleted.
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            recyclingKey={path}
            cachePolicy="memory"
            // Otherwise iOS decodes every thumbnail at the photo's full size.
            enforceEarlyResizing
            style={[IMAGE_BOX, getFileExtension(path) === "png" && PAPER]}
            onError={() => setFailedUri(uri)}
          />
        )
      )}
    </View>
  );
}
