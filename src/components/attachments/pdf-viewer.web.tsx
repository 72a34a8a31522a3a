import { Asset } from "expo-asset";
import { useEffect, useRef, type ReactElement } from "react";

import type { PageCommand, PageReport } from "@/pdf-page/messages";
import { fetchBlob } from "@/platform/browser-blob";
import pdfPage from "@assets/generated/pdf-page.html";

import type { ViewerProps } from "./viewer.types";

export function PdfViewer({ uri, label, zoom, onReport }: ViewerProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  // The sandbox gives the page no origin that could be named here.
  const send = (command: PageCommand): void =>
    frame.current?.contentWindow?.postMessage(command, "*");

  useEffect(() => {
    send({ zoom });
  }, [zoom]);
  useEffect(() => {
    function listen({ source, data }: MessageEvent<PageReport>): void {
      if (source !== frame.current?.contentWindow) return;
      if (!data.ready) return onReport(data);
      fetchBlob(uri).then(
        (blob) => send({ blob, open: true }),
        () => onReport({ error: "missing" }),
      );
    }
    window.addEventListener("message", listen);
    return () => window.removeEventListener("message", listen);
  }, [uri, onReport]);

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
