import { COLORS } from '../../utils/theme';
import { markup } from './html';

const colors = COLORS.light;

export const REPORT_STYLES = markup`
  @page { margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 13px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.textBody}; overflow-wrap: anywhere; }
  h1, h2 { font-family: Georgia, serif; font-weight: normal; color: ${colors.textPrimary}; }
  h1 { margin: 2px 0; font-size: 30px; }
  h2 { margin: 18px 0 6px; font-size: 18px; page-break-after: avoid; }
  h3 { margin: 0 0 4px; font-size: 15px; color: ${colors.textPrimary}; }
  p { margin: 0 0 6px; }
  svg { display: block; width: 100%; }
  svg text { font-size: 12px; fill: ${colors.textMuted}; }
  .eyebrow { margin: 0; font-size: 10px; font-weight: bold; letter-spacing: 1px; text-transform: uppercase; color: ${colors.primary}; }
  .muted { color: ${colors.textMuted}; }
  .notice, .warning { padding: 8px 12px; border-radius: 8px; }
  .notice { margin-top: 10px; background: ${colors.surfaceMuted}; }
  .warning { background: ${colors.severeTint}; color: ${colors.severe}; }
  .scan { display: flex; padding: 12px 0; border-top: 1px solid ${colors.border}; page-break-inside: avoid; }
  .photo { flex: none; width: 200px; margin-right: 16px; }
  .photo img { display: block; max-width: 200px; max-height: 200px; border-radius: 8px; }
  .photo p { padding: 24px 8px; border-radius: 8px; text-align: center; background: ${colors.surfaceMuted}; }
  .details { flex: 1; min-width: 0; }
  .note { white-space: pre-wrap; }
`;
