const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');
const { writeGeneratedFile } = require('../write-generated-file.cjs');

const OUTPUT_PATH = path.join(__dirname, 'dist/pdf-page.html');
/**
 * Without the two decoders a scan renders white. pdf.js's Liberation fonts are GPL, and a phone has equivalents.
 * licenses/build-licenses.cjs names the license of each file.
 */
const EMBEDDED_PATHS = [
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitSymbol.pfb',
  'standard_fonts/FoxitDingbats.pfb',
];
/** Runs after the main script, in any WebView. It reports that the main script could not be parsed or run. */
const FALLBACK_SCRIPT = `if (!window.receiveRequest) ReactNativeWebView.postMessage(JSON.stringify(
  { type: 'failure', requestId: 0, code: 'pdfReaderOutdated', detail: navigator.userAgent }));`;

function bundleMainScript() {
  const embeddedFiles = EMBEDDED_PATHS.map((filePath) => [
    path.basename(filePath),
    fs.readFileSync(require.resolve(`pdfjs-dist/${filePath}`), 'base64'),
  ]);
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    define: { EMBEDDED_FILES: JSON.stringify(Object.fromEntries(embeddedFiles)), 'import.meta.url': '""' },
  });
  return outputFiles[0].text;
}

/** Returns the page. Its policy allows no request and no script but its own, whatever a PDF holds. */
function buildPageHtml() {
  const scripts = [bundleMainScript(), FALLBACK_SCRIPT];
  const hashes = scripts.map((script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`);
  const policy = `default-src 'none'; script-src ${hashes.join(' ')} 'wasm-unsafe-eval'; font-src data:; img-src data: blob:`;
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><body>${scripts.map((script) => `<script>${script}</script>`).join('')}`;
}

/** Writes the asset that src/services/pdf/page-asset.ts imports. */
function writePageAsset() {
  writeGeneratedFile(OUTPUT_PATH, buildPageHtml());
}

module.exports = { writePageAsset };
