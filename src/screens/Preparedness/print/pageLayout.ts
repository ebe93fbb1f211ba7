import { formatCalendarDate } from '../../../domain/calendarDate';
import { lightColors as colors } from '../../../theme/palettes';
import type { DisplayContext } from '../../Vault/text/displayFields';
import { html, markAsSafe, type SafeHtml } from './html';

export type PageContext = Pick<DisplayContext, 't' | 'language' | 'today'>;

/**
 * The print view fetches nothing, so the fonts are the system's. No meaning depends on a
 * background colour, which printers omit by default.
 */
const STYLE_ELEMENT = markAsSafe(`<style>
@page {
  size: A4; margin: 16mm 16mm 18mm;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${colors.onSurfaceVariant}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9.5pt/1.45 -apple-system, Roboto, 'Segoe UI', 'Noto Sans', 'Noto Sans Devanagari', 'Kohinoor Devanagari', 'Nirmala UI', sans-serif;
  color: ${colors.onSurface}; overflow-wrap: anywhere; word-break: break-word;
}
header { padding-bottom: 4mm; margin-bottom: 4mm; border-bottom: 2pt solid ${colors.brass}; }
.brand { display: flex; align-items: center; gap: 2.5mm; margin-bottom: 5mm; }
.brand b { flex: 1; font-size: 12pt; color: ${colors.primary}; }
h1 { font-size: 23pt; line-height: 1.25; }
h2 { margin: 8mm 0 1mm; padding-bottom: 1mm; font-size: 14pt; color: ${colors.primary}; border-bottom: 1pt solid ${colors.primary}; }
h3 { margin: 5mm 0 1mm; font-size: 12pt; }
h4 { font-size: 9.5pt; font-weight: 600; }
h2, h3, h4 { break-after: avoid; }
ol, ul { padding-left: 6mm; }
li { margin: 0.6mm 0; break-inside: avoid; }
.lead { margin-top: 1mm; font-size: 11pt; }
.muted, dt { color: ${colors.onSurfaceVariant}; }
.note { margin: 3mm 0; padding: 2.5mm 3.5mm; border: 0.75pt solid ${colors.outline}; border-radius: 2mm; break-inside: avoid; }
.warning { color: ${colors.warning}; border-color: ${colors.warning}; font-weight: 600; }
.totals { display: flex; margin: 4mm 0; }
.totals div { flex: 1; padding-left: 3mm; border-left: 2pt solid ${colors.primary}; }
.totals dd { font-size: 13pt; font-weight: 700; }
.row { display: flex; gap: 5mm; padding: 2mm 0; border-top: 0.5pt solid ${colors.outlineVariant}; break-inside: avoid; }
h2 + .row { border-top: 0; }
.row > :first-child { flex: 0 0 50mm; }
.row > :last-child { flex: 1; min-width: 0; }
.fields div { display: flex; gap: 3mm; }
.fields dt { flex: 0 0 42mm; }
.fields dd { flex: 1; min-width: 0; white-space: pre-line; }
.line { display: flex; justify-content: space-between; gap: 4mm; }
.line > :last-child { flex: none; }
.line + .line { border-top: 0.5pt dotted ${colors.outlineVariant}; }
.item-notes { margin: 0 0 2mm 55mm; padding-left: 3mm; border-left: 1.5pt solid ${colors.outlineVariant}; white-space: pre-line; }
.guide > p { margin-bottom: 1.5mm; break-after: avoid; }
.guide > :last-child { break-before: avoid; }
.new-page { break-before: page; margin-top: 0; }
.sheet { font-size: 11pt; }
.sheet h2 { margin: 6mm 0 3mm; }
.words { display: grid; grid-auto-flow: column; grid-template: repeat(6, auto) / repeat(4, 1fr); gap: 2mm 3mm; padding: 0; list-style: none; }
.words li { margin: 0; padding: 2mm; border: 0.75pt solid ${colors.outline}; border-radius: 2mm; font: 700 13pt/1.4 Menlo, Consolas, 'Roboto Mono', monospace; white-space: nowrap; }
.words span { display: inline-block; width: 7mm; font-size: 9pt; font-weight: 400; }
.blank { margin-top: 5mm; padding-bottom: 10mm; border-bottom: 0.75pt solid ${colors.outline}; }
</style>`);

const TRUNK_MARK = html`<svg width="28" height="22" viewBox="0 0 28 22" aria-hidden="true">
  <path d="M0 8a8 8 0 0 1 8-8h12a8 8 0 0 1 8 8zM0 9h28v11l-2 2H2l-2-2z" fill="${colors.primary}" />
  <path d="M6 0h2.5v22H6zM19.5 0H22v22h-2.5zM12 6h4v7h-4z" fill="${colors.brass}" />
</svg>`;

export function renderFields(fields: { label: string; text: string }[]): SafeHtml {
  return html`<dl class="fields">
    ${fields.map(
      ({ label, text }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${text}</dd>
        </div>`,
    )}
  </dl>`;
}

/** A line of two columns that stays on one page unless it is taller than a page. */
export function renderRow(title: string, caption: string, content: SafeHtml): SafeHtml {
  return html`<div class="row">
    <div>
      <h4>${title}</h4>
      <p class="muted">${caption}</p>
    </div>
    <div>${content}</div>
  </div>`;
}

export function renderList(texts: string[]): SafeHtml {
  return html`<ol>
    ${texts.map(text => html`<li>${text}</li>`)}
  </ol>`;
}

export function renderPage(
  { t, language, today }: PageContext,
  page: { title: string; subtitle: string; body: SafeHtml },
): string {
  const printDate = formatCalendarDate(today, language);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${page.title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div class="brand">
            ${TRUNK_MARK}<b>${t('common.appName')}</b>
            <span class="muted">${t('preparedness.print.printedOn', { date: printDate })}</span>
          </div>
          <h1>${page.title}</h1>
          <p class="lead muted">${page.subtitle}</p>
        </header>
        ${page.body}
      </body>
    </html>`.markup;
}
