import type { Bytes } from '../../src/platform/types';

export interface SamplePage {
  /** ASCII only, since the standard PDF fonts have no other glyphs. */
  heading: string;
  lines: string[];
}

function formatString(text: string): string {
  return `(${text.replace(/[\\()]/g, '\\$&')})`;
}

function formatStream(content: string): string {
  return `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function formatPageContent({ heading, lines }: SamplePage): string {
  return formatStream(
    [
      `BT /Bold 24 Tf 64 750 Td ${formatString(heading)} Tj ET`,
      '64 732 467 1.5 re f',
      'BT /Regular 14 Tf 26 TL 64 716 Td',
      ...lines.map(line => `${formatString(line)} '`),
      'ET',
    ].join('\n'),
  );
}

/** Returns a valid A4 PDF. `padding` goes into an unreferenced stream, to reach a given size. */
export function createSamplePdf(pages: SamplePage[], padding: Buffer = Buffer.alloc(0)): Bytes {
  const getPageObjectNumber = (pageIndex: number) => 6 + 2 * pageIndex;
  const pageReferences = pages.map((_page, index) => `${getPageObjectNumber(index)} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
    formatStream(padding.toString('latin1')),
    ...pages.flatMap((page, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${getPageObjectNumber(index) + 1} 0 R` +
        ' /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>',
      formatPageContent(page),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new Uint8Array(Buffer.from(body + crossReferences + trailer, 'latin1'));
}
