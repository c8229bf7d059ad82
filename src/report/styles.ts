import { PALETTES } from '../constants/theme';
import type { PageFormat } from '../types/printer';
import { type Markup, markup } from './markup';

export const COLORS = {
  text: '#1A1A1A',
  muted: PALETTES.light.mutedText,
  navy: PALETTES.light.text,
  gold: PALETTES.light.accent,
  danger: PALETTES.light.dangerText,
  rule: '#C9CBD6',
  outline: '#9296A8',
  paper: '#FFFFFF',
};

/** A fill, and the colour of text on it. */
export interface Shade {
  fill: string;
  text: string;
}

/** One hue, with luminance steps that stay distinct in a greyscale print. */
export const SHADES = {
  lightest: { fill: '#DADDEE', text: COLORS.text },
  light: { fill: '#A9B1DA', text: COLORS.text },
  dark: { fill: '#5A65A8', text: COLORS.paper },
  darkest: { fill: COLORS.navy, text: COLORS.paper },
} satisfies Record<string, Shade>;

/**
 * Nothing depends on a CSS background, which iOS may drop. The body has a fixed width because
 * WebKit prints at 90 px per inch and Chromium at 96: WebKit shrinks the body to the same scale.
 */
export function renderStyles({ widthPt, heightPt, marginPt }: PageFormat): Markup {
  return markup`<style>
    @page {
      size: ${widthPt}pt ${heightPt}pt;
      margin: ${marginPt}pt;
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        font: 8pt Helvetica, Arial, sans-serif;
        color: ${COLORS.muted};
      }
    }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { background: ${COLORS.paper}; -webkit-text-size-adjust: none; text-size-adjust: none; }
    @media screen {
      html { padding: ${marginPt}pt; }
      .first-page { border-bottom: 1pt dashed ${COLORS.outline}; }
      .appendix { padding-top: ${marginPt}pt; }
    }
    body {
      width: ${widthPt - 2 * marginPt}pt;
      font: 11pt/1.25 Helvetica, Arial, sans-serif;
      color: ${COLORS.text};
      overflow-wrap: break-word;
    }

    h1, h2, h3, thead th { color: ${COLORS.navy}; }
    h1 { font-size: 19pt; }
    h2 { font-size: 12pt; margin-bottom: 3pt; }
    h3 { font-size: 9.5pt; margin: 9pt 0 2pt; }
    h2, h3 { break-after: avoid; }
    small, .note { font-size: 8pt; font-weight: normal; color: ${COLORS.muted}; }
    .note { margin-top: 3pt; }
    h2 + .note { margin: 0 0 4pt; break-after: avoid; }
    .empty { font-size: 10pt; font-style: italic; color: ${COLORS.muted}; }
    .unbroken { white-space: nowrap; }
    svg { vertical-align: middle; }

    section { padding-top: 15pt; }
    .appendix section { padding-top: 0; }
    .compact section { padding-top: 10pt; }
    section, figure, tr, .disclaimer { break-inside: avoid; }
    /* Not a forced break: a long list of treatments continues above the next section. */
    .first-page { min-height: ${heightPt - 3 * marginPt}pt; }
    .first-page section, .breakable section { break-inside: auto; }
    .appendix { break-before: page; }
    .columns { display: flex; gap: 16pt; align-items: flex-start; }
    .columns > * { flex: 1; min-width: 0; }
    .wide-right .columns > :last-child { flex: 1.5; }

    header { padding-bottom: 7pt; border-bottom: 2pt solid ${COLORS.navy}; }
    header > aside.issuer { flex: 0 0 205pt; }
    .brand { font-size: 9pt; text-align: right; color: ${COLORS.navy}; margin-bottom: 3pt; }
    .disclaimer {
      padding: 4pt 6pt;
      border: 0.75pt solid ${COLORS.gold};
      border-radius: 3pt;
      font-size: 7.5pt;
    }
    footer { padding-top: 8pt; break-before: avoid; }

    .figures { display: flex; }
    .figures > div { flex: 1; min-width: 0; padding: 0 4pt 0 7pt; border-left: 0.5pt solid ${COLORS.rule}; }
    .figures > :first-child { padding-left: 0; border-left: 0; }
    .figures b { font-size: 16pt; color: ${COLORS.navy}; white-space: nowrap; }
    .figures p { font-size: 8.5pt; }

    table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 9.5pt; }
    th, td { padding: 1.25pt 3pt; border-bottom: 0.5pt solid ${COLORS.rule}; vertical-align: baseline; }
    thead th { font-size: 8pt; line-height: 1.15; vertical-align: bottom; border-bottom: 1pt solid ${COLORS.navy}; }
    tr > :first-child { padding-left: 0; }
    .groups > * { padding-bottom: 0; border: 0; }
    .groups p { padding-bottom: 1pt; border-bottom: 0.5pt solid ${COLORS.muted}; }
    .content-sized table { table-layout: auto; }
    td small { display: block; white-space: pre-line; }
    .first-page:not(.compact) tbody td { padding-top: 3pt; padding-bottom: 3pt; }
    .dense table { font-size: 8pt; }
    .dense td { padding-top: 0.75pt; padding-bottom: 0.75pt; }
    .left { text-align: left; }
    .center { text-align: center; }
    .right { text-align: right; }
    .strong { font-weight: bold; }
    .tag, .overuse { padding: 0 3pt; border: 0.75pt solid; border-radius: 2pt; white-space: nowrap; }
    .tag { font-size: 7pt; color: ${COLORS.navy}; }
    .overuse { color: ${COLORS.danger}; }

    .legend { display: flex; flex-wrap: wrap; gap: 1pt 9pt; margin-top: 3pt; font-size: 8pt; }
  </style>`;
}
