import { Asset } from "expo-asset";
import { useEffect, useRef, type ReactElement } from "react";

import pdfPage from "@assets/generated/pdf-page.html";
import { isPdfError, type PageCommand } from "@/pdf-page/messages";
import { fetchBlob } from "@/platform/browser-blob";

import type { ViewerProps } from "./viewer.types";

export function PdfViewer({ uri, label, zoom, onError }: ViewerProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  // The sandbox gives the page no origin that could be named here.
  const send = (command: PageCommand): void =>
    frame.current?.contentWindow?.postMessage(command, "*");

  useEffect(() => {
    send({ zoom });
  }, [zoom]);
  useEffect(() => {
    function listen({ source, data }: MessageEvent<unknown>): void {
      if (source !== frame.current?.contentWindow) return;
      if (isPdfError(data)) onError(data);
      if (data === "ready")
        fetchBlob(uri).then(
          (blob) => send({ blob, open: true }),
          () => onError("missing"),
        );
    }
    window.addEventListener("message", listen);
    return () => window.removeEventListener("message", listen);
  }, [uri, onError]);

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      src={Asset.fromModule(pdfPage).uri}
      className="flex-1"
    />
  );
}
