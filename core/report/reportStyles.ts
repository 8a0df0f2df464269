import type { DrawingTheme } from "../drawing/svgAttributes";

export const PAGE_SIZE_PT = { width: 595, height: 842 };
export const PAGE_MARGIN_PT = 40;

/** Escapes every character, so that `text` can end neither the string nor the style element. */
function toCssString(text: string): string {
  return `"${[...text].map((character) => `\\${character.codePointAt(0)?.toString(16)}`).join("")}"`;
}

/** `footerText` is printed beside the page number, where the print engine supports margin boxes. */
export function createReportCss(
  { palette, fontFamilies }: DrawingTheme,
  footerText: string,
): string {
  return `
    @page { size: A4; margin: ${PAGE_MARGIN_PT}pt;
      @bottom-left { content: ${toCssString(footerText)}; font: 7.5pt ${fontFamilies.userText}; color: ${palette.secondary}; }
      @bottom-right { content: counter(page); font: 8pt ${fontFamilies.sans}; color: ${palette.secondary}; } }
    @page :first { @bottom-left { content: none; } @bottom-right { content: none; } }
    * { margin: 0; padding: 0; box-sizing: border-box; }
    body { padding: 0 1pt; font: 9.5pt/1.45 ${fontFamilies.sans}; color: ${palette.wall}; overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    b, th, h3, h4, .number { font-family: ${fontFamilies.sansBold}; font-weight: normal; }
    small { font: 8.5pt ${fontFamilies.sans}; color: ${palette.secondary}; }
    h2 { font: 18pt/1.3 ${fontFamilies.serif}; color: ${palette.ringBand}; break-after: avoid; }
    h2.userText { font-family: ${fontFamilies.userText}; }
    h2 + p { margin: 2pt 0 10pt; color: ${palette.secondary}; break-after: avoid; }
    h3 { font-size: 12pt; }
    section { break-before: page; }
    .definitions { position: absolute; width: 0; height: 0; }
    .figure { display: block; width: 100%; margin: 40pt auto 0; }
    section .figure { width: 72%; margin: 0 auto 10pt; }
    .long-table .figure { width: 56%; }

    table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
    tr { break-inside: avoid; }
    th { background: ${palette.directionBand}; color: ${palette.directionText}; text-align: left; }
    th, td { padding: 2pt 6pt; border-bottom: 0.5pt solid ${palette.brassLight}; }
    th, td + td { overflow-wrap: normal; }

    .number { display: inline-block; min-width: 14pt; margin: 0 2pt 1pt 0; padding: 0 2pt; border-radius: 7pt;
      font-size: 7.5pt; line-height: 14pt; text-align: center; color: ${palette.face}; }
    .wall { background: ${palette.wall}; }
    .corner { background: ${palette.secondary}; }
    .door { background: ${palette.door}; }
    .window { background: ${palette.window}; }

    .card { margin-top: 10pt; padding: 11pt; border: 0.75pt solid ${palette.brassLight}; border-radius: 8pt; break-inside: avoid; }
    .card header { display: flex; align-items: center; gap: 10pt; }
    .furniture .figure { width: 66%; margin-bottom: 0; }
    .piece header { margin-bottom: 7pt; }
    .piece .number { vertical-align: 1.5pt; }
    .character { flex: none; width: 38pt; border-radius: 7pt; font: 23pt/38pt ${fontFamilies.serif};
      text-align: center; background: ${palette.ringBand}; color: ${palette.ringText}; }
    .columns { display: flex; gap: 14pt; margin: 8pt 0 6pt; font-size: 9pt; }
    .glossary { margin-bottom: 10pt; padding: 1pt 11pt; }
    .columns > * { flex: 1; }
    ul { padding-left: 11pt; }
    .favourable h4, .favourable ::marker { color: ${palette.favourable}; }
    .unfavourable h4, .unfavourable ::marker { color: ${palette.unfavourable}; }
    .remark { padding: 3pt 0; border-top: 0.5pt solid ${palette.directionBand}; font-size: 8.5pt; }
    .remark .numbers { margin-right: 4pt; }
    .common { padding-bottom: 0; color: ${palette.secondary}; }
    .finding { display: flex; gap: 8pt; }
    .finding > div { flex: 0 0 56pt; }
    footer { margin-top: 14pt; text-align: center; color: ${palette.secondary}; break-before: avoid; }`;
}
