// Makes the one offline page in which the app shows PDFs. It runs after each install.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename } from "node:path";

import { buildSync } from "esbuild";

const SUPPORT_FILES = [
  "wasm/jbig2.wasm",
  "wasm/openjpeg.wasm",
  "standard_fonts/FoxitDingbats.pfb",
  "standard_fonts/FoxitSymbol.pfb",
].map((path) => [basename(path), readFileSync(`node_modules/pdfjs-dist/${path}`, "base64")]);

const LICENCES = [
  "LICENSE",
  "wasm/LICENSE_JBIG2",
  "wasm/LICENSE_OPENJPEG",
  "wasm/LICENSE_PDFJS_JBIG2",
  "wasm/LICENSE_PDFJS_OPENJPEG",
  "standard_fonts/LICENSE_FOXIT",
]
  .map((path) => readFileSync(`node_modules/pdfjs-dist/${path}`, "utf8"))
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
  define: { SUPPORT_FILES: JSON.stringify(Object.fromEntries(SUPPORT_FILES)) },
});

mkdirSync("assets/generated", { recursive: true });
writeFileSync(
  "assets/generated/pdf-page.html",
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF</title>
<style>
  body { margin: 0; background: #53535a; font: 16px sans-serif; }
  main { width: calc(min(100%, 900px) * var(--zoom, 1)); margin: auto; }
  main > div { margin-bottom: 8px; background: #fff; text-align: center; }
  canvas { display: block; width: 100%; }
</style>
<body>
<!-- pdf.js, Copyright Mozilla Foundation, and its decoders and fonts:
${LICENCES}
-->
<script>${outputFiles[0]?.text}</script>
</body>
</html>
`,
);
