import { useAssets } from "expo-asset";
import { File } from "expo-file-system";
import { useEffect, useRef, type ReactElement } from "react";
import { WebView } from "react-native-webview";

import { logError } from "@/lib/errors";
import type { PageCommand, PageReport } from "@/pdf-page/messages";
import pdfPage from "@assets/generated/pdf-page.html";

import type { ViewerProps } from "./viewer.types";

/** A multiple of four, so that each piece of the base64 text decodes by itself. */
const PIECE_LENGTH = 2 ** 20;

/** Android's web view cannot show a PDF, so a bundled page draws it with pdf.js. */
export function PdfViewer({ uri, label, zoom, onReport }: ViewerProps): ReactElement | null {
  const [assets, assetError] = useAssets(pdfPage);
  const pageUri = assets?.[0]?.localUri;
  const webView = useRef<WebView>(null);
  const send = (command: PageCommand): void =>
    webView.current?.postMessage(JSON.stringify(command));

  useEffect(() => {
    send({ zoom });
  }, [zoom]);
  useEffect(() => {
    if (assetError) onReport({ error: "undisplayable" });
  }, [assetError, onReport]);

  async function sendFile(): Promise<void> {
    const base64 = await new File(uri).base64();
    for (let at = 0; at < base64.length; at += PIECE_LENGTH) {
      send({ base64: base64.slice(at, at + PIECE_LENGTH) });
    }
    send({ open: true });
  }

  function fail(cause?: unknown): void {
    logError("Showing a PDF", cause);
    onReport({ error: "undisplayable" });
  }

  if (!pageUri) return null;
  return (
    <WebView
      ref={webView}
      aria-label={label}
      source={{ uri: pageUri }}
      allowFileAccess
      // An origin outside this list is handed to the system, so all pass here and are refused below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith("file:") && url.endsWith(pageUri.slice(pageUri.lastIndexOf("/")))
      }
      setSupportMultipleWindows={false}
      onMessage={({ nativeEvent: { data } }) => {
        const { ready, ...report } = JSON.parse(data) as PageReport;
        if (ready) sendFile().catch(fail);
        else onReport(report);
      }}
      onError={({ nativeEvent }) => fail(nativeEvent.description)}
      onRenderProcessGone={() => fail("The web view was closed.")}
      onContentProcessDidTerminate={() => fail("The web view was closed.")}
    />
  );
}
