import { fileURLToPath } from 'node:url';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 48, contentWidth: 516 };

export const COLORS = {
  onSurface: '#0F1F2E',
  onSurfaceVariant: '#55626F',
  onPrimary: '#FFFFFF',
  primary: '#0A3D62',
  border: '#E4E8EC',
  outline: '#808C9A',
  background: '#F4F5F7',
  accentContainer: '#E0F4F7',
  multiplier: '#FFC53D',
  gradientEnd: '#0B6C88',
};

const resolveFont = weight =>
  fileURLToPath(
    import.meta.resolve(
      `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
    ),
  );

export const FONTS = {
  regular: resolveFont('400Regular'),
  semiBold: resolveFont('600SemiBold'),
  bold: resolveFont('700Bold'),
};

const TEXT_STYLES = {
  wordmark: { font: FONTS.bold, size: 20, color: COLORS.onPrimary },
  headerTitle: { font: FONTS.semiBold, size: 14, color: COLORS.onPrimary },
  headerDetail: { font: FONTS.regular, size: 10, color: COLORS.onPrimary },
  total: { font: FONTS.bold, size: 26, color: COLORS.primary },
  heading: { font: FONTS.bold, size: 12, color: COLORS.onSurface },
  strong: { font: FONTS.semiBold, size: 9.5, color: COLORS.onSurface },
  body: { font: FONTS.regular, size: 9.5, color: COLORS.onSurface },
  muted: { font: FONTS.regular, size: 9.5, color: COLORS.onSurfaceVariant },
  tableHeader: {
    font: FONTS.semiBold,
    size: 8,
    color: COLORS.onSurfaceVariant,
  },
  tableCell: { font: FONTS.regular, size: 8.5, color: COLORS.onSurface },
  tableTotal: { font: FONTS.semiBold, size: 8.5, color: COLORS.onSurface },
  caption: { font: FONTS.regular, size: 8, color: COLORS.onSurfaceVariant },
};

// Inter has no emoji, and no script other than Latin, Greek and Cyrillic.
const UNSUPPORTED_CHARACTERS =
  /(?:[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\u0020-\u036f\u2000-\u22ff] ?)+/gu;

/** Returns `text` on one line, with […] in place of each run that the font cannot draw. */
export function getPrintableText(text) {
  return text
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(UNSUPPORTED_CHARACTERS, '[…] ')
    .trim();
}

/** Sets the font and color of the text that follows, and returns `document`. */
export function applyStyle(document, styleName) {
  const { font, size, color } = TEXT_STYLES[styleName];
  return document.font(font).fontSize(size).fillColor(color);
}
