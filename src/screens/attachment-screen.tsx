import FileX from "lucide-react-native/icons/file-x";
import Share2 from "lucide-react-native/icons/share-2";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useReducer, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DeleteDocumentButton } from "@/components/attachments/delete-document-button";
import { ImageViewer } from "@/components/attachments/image-viewer";
import { PdfViewer } from "@/components/attachments/pdf-viewer";
import { RenameFileButton } from "@/components/attachments/rename-file-button";
import type { ViewerError, ViewerReport } from "@/components/attachments/viewer.types";
import { Button } from "@/components/ui/button";
import { runOrAlert } from "@/components/ui/dialog";
import { EmptyView } from "@/components/ui/empty-view";
import { Screen, ScreenTitle } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-content";
import type { AttachedFile } from "@/domain/documents";
import { useFileUri } from "@/hooks/use-file-uri";
import { useAppStore } from "@/hooks/use-store";
import { formatBytes } from "@/lib/format";
import { clampZoom, MAX_ZOOM } from "@/lib/zoom";
import { goBack } from "@/navigation/routes";

const ZOOM_STEP = 2;

const ERROR_TEXTS: Record<ViewerError, { title: string; message: string }> = {
  missing: {
    title: "This file is missing",
    message: "It is no longer on this device. Restore a backup, or attach it again.",
  },
  locked: {
    title: "This PDF is locked",
    message: "It needs a password. Share it to an app that can ask for one.",
  },
  damaged: {
    title: "This PDF is damaged",
    message: "It cannot be read here. Share it to try another app.",
  },
  undisplayable: {
    title: "This file cannot be shown",
    message: "It is damaged, or this device cannot show its format. Share it to try another app.",
  },
};

const mergeReports = (known: ViewerReport, news: ViewerReport): ViewerReport => ({
  ...known,
  ...news,
});

export function AttachmentScreen({ attachment }: { attachment: AttachedFile }): ReactElement {
  const { files } = useAppStore();
  const { bottom } = useSafeAreaInsets();
  const uri = useFileUri(attachment.filePath);
  const [{ zoom = 1, error: viewerError }, report] = useReducer(mergeReports, {});
  const error = uri === null ? "missing" : viewerError;
  const Viewer = attachment.kind === "pdf" ? PdfViewer : ImageViewer;

  return (
    <Screen
      isWide
      header={
        <>
          <ScreenTitle
            title={attachment.fileName}
            caption={formatBytes(attachment.sizeBytes)}
            onBack={goBack}
          />
          {error !== "missing" && (
            <Button
              label="Share"
              icon={Share2}
              shape="round"
              onPress={() => runOrAlert("Not shared", () => files.shareFile(attachment))}
            />
          )}
        </>
      }
    >
      {error ? (
        <ScreenScrollView>
          <EmptyView icon={FileX} tone="danger" {...ERROR_TEXTS[error]} />
        </ScreenScrollView>
      ) : (
        <View className="flex-1">
          {uri && <Viewer uri={uri} label={attachment.fileName} zoom={zoom} onReport={report} />}
        </View>
      )}
      <View
        className="w-full max-w-column flex-row flex-wrap items-center gap-2 self-center px-4 py-2.5"
        style={{ marginBottom: bottom }}
      >
        <RenameFileButton file={attachment} />
        {"vehicleId" in attachment && <DeleteDocumentButton document={attachment} />}
        {!error && (
          <View className="ml-auto flex-row gap-2">
            <Button
              label="Zoom out"
              icon={ZoomOut}
              isRepeatable
              shape="round"
              disabled={zoom === 1}
              onPress={() => report({ zoom: clampZoom(zoom / ZOOM_STEP) })}
            />
            <Button
              label="Zoom in"
              icon={ZoomIn}
              isRepeatable
              shape="round"
              disabled={zoom === MAX_ZOOM}
              onPress={() => report({ zoom: clampZoom(zoom * ZOOM_STEP) })}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
