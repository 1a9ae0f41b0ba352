import sumBy from 'lodash-es/sumBy.js';
import { iterateChunks } from '../../../lib/chunks.js';
import { applyStyle, COLORS, getPrintableText, PAGE } from './pdf-theme.js';

// pdfkit's table() is several times slower with tabular figures: it lays out each cell
// repeatedly, and does not cache a layout that uses a font feature.

const SECTION_GAP = 22;
// The title, the header row and two more rows.
const MIN_TABLE_HEIGHT = 90;
const PADDING = { x: 6, y: 5 };
const ROW_HEIGHT = 20;
const ROWS_PER_CHUNK = 20;
const NUMBER_OPTIONS = { features: ['tnum'], lineBreak: false };

/** Draws a table from tables.js. Its header row repeats on every page. */
export async function drawTable(document, table) {
  const columns = positionColumns(table.columns);
  document.y += SECTION_GAP;
  if (!hasVerticalSpace(document, MIN_TABLE_HEIGHT)) {
    document.addPage();
  }
  applyStyle(document, 'heading').text(table.title, PAGE.margin).moveDown(0.5);
  drawHeaderRow(document, columns);

  for await (const rows of iterateChunks(table.rows, ROWS_PER_CHUNK)) {
    rows.forEach(row => drawBodyRow(document, columns, row));
  }
  drawRule(document, COLORS.outline);
  drawRow(document, columns, { cells: table.totalRow, style: 'tableTotal' });
}

/** The one column without a width takes the remaining space. */
function positionColumns(columns) {
  const fixedWidth = sumBy(columns, 'width');
  let right = PAGE.margin;
  return columns.map(column => {
    const { width = PAGE.contentWidth - fixedWidth } = column;
    right += width;
    return {
      header: column.header,
      isNumeric: Boolean(column.formatTotals),
      left: right - width + PADDING.x,
      width: width - 2 * PADDING.x,
    };
  });
}

function drawHeaderRow(document, columns) {
  document
    .rect(PAGE.margin, document.y, PAGE.contentWidth, ROW_HEIGHT)
    .fill(COLORS.background);
  const cells = columns.map(column => column.header);
  drawRow(document, columns, { cells, style: 'tableHeader' });
}

function drawBodyRow(document, columns, row) {
  const cells = row.map(getPrintableText);
  applyStyle(document, 'tableCell');
  const textHeights = columns.map(({ isNumeric, width }, index) =>
    isNumeric ? 0 : document.heightOfString(cells[index], { width }),
  );
  const height = Math.max(...textHeights) + 2 * PADDING.y;
  // Room for one more row keeps the total row from starting a page.
  if (!hasVerticalSpace(document, height + ROW_HEIGHT)) {
    drawHeaderRow(document.addPage(), columns);
  }
  drawRow(document, columns, { cells, style: 'tableCell', height });
  drawRule(document, COLORS.border);
}

function drawRow(document, columns, { cells, style, height = ROW_HEIGHT }) {
  const rowTop = document.y;
  const top = rowTop + PADDING.y;
  applyStyle(document, style);
  columns.forEach(({ isNumeric, left, width }, index) => {
    const text = cells[index];
    if (isNumeric) {
      const indent = width - document.widthOfString(text, NUMBER_OPTIONS);
      document.text(text, left + indent, top, NUMBER_OPTIONS);
    } else {
      document.text(text, left, top, { width });
    }
  });
  document.y = rowTop + height;
}

function drawRule(document, color) {
  document
    .moveTo(PAGE.margin, document.y)
    .lineTo(PAGE.width - PAGE.margin, document.y)
    .lineWidth(0.5)
    .stroke(color);
}

function hasVerticalSpace(document, height) {
  return document.y + height <= document.page.maxY();
}
