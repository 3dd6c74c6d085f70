import { lightPalette } from '@/shared/theme/palettes';

import type { Markup } from './markup';

const { colors, tones } = lightPalette;

const toneRules = Object.entries(tones)
  .map(([tone, { foreground }]) => `.${tone} { color: ${foreground}; }`)
  .join('\n');

/**
 * Uses system fonts, because the print web view gets none of the app's. Meaning is carried by text
 * and borders, so the report survives a monochrome printer and omitted backgrounds.
 */
export const REPORT_STYLES: Markup = {
  html: `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; }
body {
  padding: 0 1pt;
  font: 9pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
}
header {
  display: flex; align-items: flex-end; justify-content: space-between;
  padding-bottom: 7pt; border-bottom: 2pt solid ${colors.primary};
}
h1 { font-size: 11pt; color: ${colors.primary}; }
h2 {
  margin: 11pt 0 4pt; padding-bottom: 2pt; border-bottom: 0.75pt solid ${colors.outline};
  font-size: 8pt; text-transform: uppercase; color: ${colors.primary}; break-after: avoid;
}
h3 { flex: 1; font-size: 10.5pt; }
.car { font-size: 20pt; font-weight: bold; line-height: 1.2; }
.stamp {
  padding: 1pt 6pt; border: 1pt solid; border-radius: 3pt; font-weight: bold; white-space: nowrap;
}
header .stamp { padding: 3pt 9pt; border-width: 1.5pt; font-size: 11pt; text-transform: uppercase; }
.notice { margin-top: 7pt; padding: 1pt 0 1pt 8pt; border-left: 3pt solid; break-inside: avoid; }
.verdict { margin: 10pt 0 3pt; font-size: 14pt; font-weight: bold; }
.text { white-space: pre-wrap; }
.label, .detail { color: ${colors.secondaryText}; }
.detail { font-size: 8pt; }
.unbroken { break-inside: avoid; }
.field { display: flex; padding: 1.5pt 0; }
.field > .label { flex: none; width: 116pt; padding-right: 8pt; }
.field > .value { flex: 1; min-width: 0; }
.columns { display: flex; break-inside: avoid; }
.columns > * { flex: 1; min-width: 0; }
.columns > * + * { margin-left: 16pt; }
.columns > :last-child .field > .label { width: 124pt; }
.columns > section:first-child { flex-grow: 1.12; }
.columns > :first-child .field > .label { width: 92pt; }
.fixes .field { display: block; }
.columns.fixes .field > .label { width: auto; }
.finding + .finding { margin-top: 8pt; padding-top: 5pt; border-top: 0.5pt solid ${colors.divider}; }
.finding-title { display: flex; align-items: baseline; padding: 2pt 0; }
.finding-title .stamp { margin-left: 10pt; }
.reading .value { display: flex; }
.reading .value > * { flex: 1; padding-right: 6pt; }
.photo-row { display: flex; padding-top: 5pt; break-inside: avoid; }
figure { width: 32%; }
figure + figure { margin-left: 2%; }
img, .missing-photo {
  width: 100%; height: 123pt; margin-bottom: 2pt; border: 0.5pt solid ${colors.divider};
}
img { display: block; object-fit: contain; }
.missing-photo { display: flex; align-items: center; justify-content: center; }
.signature { display: flex; align-items: flex-start; justify-content: space-between; padding: 16pt 0 6pt; }
.signature-line {
  flex: none; width: 190pt; margin: 14pt 0 0 16pt; border-top: 0.75pt solid ${colors.text};
  text-align: center;
}
footer { break-inside: avoid; break-before: avoid; }
${toneRules}
`,
};
