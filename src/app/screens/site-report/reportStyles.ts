import {LIGHT_PALETTE, PANEL_COLORS} from '@lib/theme/palettes';

const colors = {...LIGHT_PALETTE, ...PANEL_COLORS};

/** Uses system fonts only, so that the report renders offline in any script. */
export const REPORT_STYLES = `
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 8.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.onSurface}; overflow-wrap: anywhere; }
header { padding: 16pt 18pt; border-radius: 12pt; background: ${colors.panel}; color: ${colors.panelCaption}; font-size: 10pt; }
h1 { margin: 2pt 0; font-size: 22pt; line-height: 1.2; color: ${colors.onPanel}; }
h2 { margin: 16pt 0 6pt; font-size: 12pt; }
.figures { display: flex; gap: 32pt; margin-top: 12pt; padding-top: 10pt; border-top: 2pt solid ${colors.panelAccent}; }
.figures b { display: block; font-size: 20pt; color: ${colors.onPanel}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 5pt 6pt; text-align: left; vertical-align: top; white-space: pre-line; border-bottom: 0.5pt solid ${colors.outlineVariant}; }
th:first-child { width: 25%; }
thead th { border-bottom: 1pt solid ${colors.onSurface}; }
thead th:nth-child(2) { width: 10.5%; }
thead th:nth-child(3) { width: 22%; }
thead th:last-child { width: 12.5%; }
small, footer { display: block; font-size: 8pt; color: ${colors.onSurfaceVariant}; }
footer { margin-top: 10pt; }
.flagged { background: ${colors.secondaryContainer}; }
.flag { font-weight: bold; color: ${colors.onSecondaryContainer}; }
`;
