import { applyStyle, COLORS, FONTS, PAGE } from './pdf-theme.js';

const SECTION_GAP = 24;
// The title, the header row and two more rows.
const MIN_TABLE_HEIGHT = 90;

const BODY_ROW = {
  font: { src: FONTS.regular, size: 8.5 },
  textColor: COLORS.onSurface,
  border: [0, 0, 0.5, 0],
  borderColor: COLORS.border,
};

const HEADER_ROW = {
  font: { src: FONTS.semiBold, size: 8 },
  textColor: COLORS.onSurfaceVariant,
  backgroundColor: COLORS.background,
  border: 0,
};

const TOTAL_ROW = {
  font: { src: FONTS.semiBold, size: 8.5 },
  textColor: COLORS.onSurface,
  border: [0.75, 0, 0, 0],
  borderColor: COLORS.outline,
};

const NUMBER_CELL = {
  align: { x: 'right' },
  textOptions: { features: ['tnum'] },
};

/** Draws a table from tables.js. Its header row repeats on every page. */
export function drawTable(document, { title, columns, rows, totalRow }) {
  document.y += SECTION_GAP;
  if (document.y + MIN_TABLE_HEIGHT > document.page.maxY()) {
    document.addPage();
  }
  applyStyle(document, 'heading').text(title, PAGE.margin).moveDown(0.5);

  const buildCells = (texts, style) =>
    texts.map((text, index) => ({
      ...style,
      text,
      ...(columns[index].formatTotals && NUMBER_CELL),
    }));
  const headers = columns.map(column => column.header);

  document.table({
    headerRows: 1,
    defaultStyle: { padding: [5, 6] },
    columnStyles: columns.map(column => column.width ?? '*'),
    data: [
      buildCells(headers, HEADER_ROW),
      ...rows.map(row => buildCells(row, BODY_ROW)),
      buildCells(totalRow, TOTAL_ROW),
    ],
  });
}
