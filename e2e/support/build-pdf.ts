const RESOURCES =
  '/Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >> >>';
/** Its hashes are those of no empty password, so a reader must ask for one. */
const ENCRYPTION = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'01'.repeat(32)}> /U <${'02'.repeat(32)}> >>`;

/** Draws a black image over the whole page. */
export const SCAN_CONTENT = 'q 600 0 0 800 0 0 cm BI /W 1 /H 1 /CS /G /BPC 8 /F /AHx ID 00> EI Q';

/** Returns the operators that draw `title` and `body` in Courier. */
export function drawSong(title: string, body: string) {
  const lines = body.split('\n').map((line) => `(${line}) '`);
  return `BT /F1 18 Tf 50 740 Td (${title}) Tj /F1 10 Tf 12 TL 0 -30 Td ${lines.join(' ')} ET`;
}

/** Returns a PDF with a page of 600 by 800 points for each content stream. Its font is `/F1`. */
export function buildPdf(contents: readonly string[], { isLocked = false, pageEntries = '' } = {}) {
  const pageReferences = contents.map((_, index) => `${3 + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${contents.length} >>`,
    ...contents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Resources << ${RESOURCES} >> /Contents ${4 + 2 * index} 0 R ${pageEntries} >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];
  let text = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${isLocked ? ENCRYPTION : ''} >>`;
  return Buffer.from(`${text}${table}${trailer}\nstartxref\n${text.length}\n%%EOF\n`, 'latin1');
}
