import { COLORS, HERO_COLORS, HERO_GRADIENT } from '../theme/tokens';
import { Html } from './html';

/** CSS pixels. iOS lays an A4 sheet out at about 744 × 1052, Android and Chromium at 794 × 1123. */
export const PAGE_BODY_HEIGHT = 920;
export const TEXT_LINE_HEIGHT = 20;
export const BLOCK_GAP = 12;

const colors = COLORS.light;

// System fonts only: the print view does not wait for a font to load.
export const STYLES = new Html(`
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { color: ${colors.foreground}; font: 12.5px/${TEXT_LINE_HEIGHT}px -apple-system, Roboto, 'Noto Sans', 'Noto Sans Devanagari', sans-serif; overflow-wrap: anywhere }
h1, h2 { font-family: Georgia, 'Noto Serif', 'Noto Serif Devanagari', serif }
h1 { font-size: 32px; line-height: 48px }
h1.long { font-size: 20px; line-height: 32px }
h2 { height: 40px; padding-top: 6px; font-size: 19px; line-height: 30px; color: ${colors.primary}; border-bottom: 1px solid ${colors.chartLine} }
h3 { font-size: 13.5px }
.page { padding: 44px 44px 0; page-break-after: always }
.page:last-child { page-break-after: auto }
main { min-height: ${PAGE_BODY_HEIGHT}px }
footer { display: flex; justify-content: space-between; gap: 24px; margin-top: 16px; padding-top: 6px; border-top: 1px solid ${colors.border}; font-size: 10.5px; color: ${colors.mutedForeground}; white-space: nowrap }
footer span:first-child { overflow: hidden; text-overflow: ellipsis }
.block { margin-bottom: ${BLOCK_GAP}px; page-break-inside: avoid }
.muted, dt { color: ${colors.mutedForeground}; font-weight: normal }
.note { padding: 10px 14px; border-radius: 10px; background: ${colors.muted} }
.banner { padding: 28px; border-radius: 16px; text-align: center; color: ${HERO_COLORS.foreground}; background: linear-gradient(160deg, ${HERO_GRADIENT.join(', ')}) }
.banner p { font-size: 14px; line-height: 24px }
.banner .brand { color: ${HERO_COLORS.primary}; font-weight: 600 }
.entry-title { display: flex; justify-content: space-between; gap: 16px }
dl { display: grid; grid-template-columns: 1fr 1fr; column-gap: 28px }
dl div { display: flex; justify-content: space-between; gap: 12px; padding: 3px 0; border-bottom: 1px solid ${colors.border} }
dt { flex-shrink: 0 }
dd { font-weight: 600; text-align: right }
table { width: 100%; border-collapse: collapse; font-size: 11.5px; overflow-wrap: normal }
table.equal { table-layout: fixed }
th, td { padding: 1.5px 6px; text-align: left; vertical-align: top }
th { border-bottom: 1px solid ${colors.border}; color: ${colors.primary}; font-weight: 600 }
td:first-child { font-weight: 500 }
tbody tr:nth-child(even) { background: ${colors.background} }
.columns { display: grid; gap: 20px }
figcaption { padding-bottom: 4px; font-size: 13.5px; font-weight: 600; text-align: center }
svg { display: block }
`);
