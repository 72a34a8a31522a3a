import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { useFileUri } from "@/hooks/use-file-uri";
import { mergeClasses } from "@/theme/merge-classes";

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
            style={StyleSheet.absoluteFill}
            onError={() => setFailedUri(uri)}
          />
        )
      )}
    </View>
  );
}
