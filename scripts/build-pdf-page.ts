// Makes the one offline page in which the app shows PDFs. It runs after each install and before each build.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename } from "node:path";

import { buildSync } from "esbuild";

const PDFJS = "node_modules/pdfjs-dist";

// Chinese, Japanese and Korean text needs these where a PDF does not embed its fonts.
const CHARACTER_MAPS = readdirSync(`${PDFJS}/cmaps`)
  .filter((name) => name.endsWith(".bcmap"))
  .map((name) => `cmaps/${name}`);

const SUPPORT_FILES = [
  "wasm/jbig2.wasm",
  "wasm/openjpeg.wasm",
  "standard_fonts/FoxitDingbats.pfb",
  "standard_fonts/FoxitSymbol.pfb",
  ...CHARACTER_MAPS,
]
  .map(
    (path) =>
      `<script type="text/plain" id="${basename(path)}">${readFileSync(`${PDFJS}/${path}`, "base64")}</script>`,
  )
  .join("\n");

const LICENCES = [
  "LICENSE",
  "wasm/LICENSE_JBIG2",
  "wasm/LICENSE_OPENJPEG",
  "wasm/LICENSE_PDFJS_JBIG2",
  "wasm/LICENSE_PDFJS_OPENJPEG",
  "standard_fonts/LICENSE_FOXIT",
  "cmaps/LICENSE",
  "../asn1js/LICENSE",
  "../@peculiar/utils/LICENSE",
]
  .map((path) => readFileSync(`${PDFJS}/${path}`, "utf8"))
  .join("\n");

const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; font-src data:; img-src blob: data:";

const { outputFiles } = buildSync({
  entryPoints: ["src/pdf-page/main.ts"],
  bundle: true,
  minify: true,
  write: false,
  target: ["safari16.4", "chrome100"],
  logLevel: "error",
});

mkdirSync("assets/generated", { recursive: true });
writeFileSync(
  "assets/generated/pdf-page.html",
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1">
<title>PDF</title>
<style>
  html { touch-action: pan-x pan-y; overflow-anchor: none; }
  body { margin: 0; background: #53535a; font: 16px sans-serif; }
  main { width: calc(min(100%, 900px) * var(--zoom, 1)); margin: auto; }
  main > div { margin-bottom: 8px; background: #fff; text-align: center; }
  canvas { display: block; width: 100%; }
</style>
<body>
<!-- pdf.js, Copyright Mozilla Foundation, and its decoders, fonts and character maps; then ASN1.js:
${LICENCES}
-->
<script>${outputFiles[0]?.text}</script>
${SUPPORT_FILES}
</body>
</html>
`,
);
