import PDFDocument from 'pdfkit';
import { drawHeader, HEADER_HEIGHT } from './pdf-header.js';
import { drawTable } from './pdf-table.js';
import {
  applyStyle,
  COLORS,
  FONTS,
  getPrintableText,
  PAGE,
} from './pdf-theme.js';

const CONTENT_TOP = HEADER_HEIGHT + 28;
const FOOTER_TOP = PAGE.height - 44;
const CARD = { width: 216, height: 116, padding: 16, radius: 12 };
const LEFT_COLUMN_WIDTH = PAGE.contentWidth - CARD.width - 24;
const DETAIL_LABEL_WIDTH = 64;
const LINE_GAP = 2.5;

/** Returns the statement as a stream of PDF bytes. */
export async function renderPdf(statement) {
  const { title, number, operator, type, lines } = statement;
  const { margin } = PAGE;
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: margin, left: margin, right: margin, bottom: 64 },
    font: FONTS.regular,
    bufferPages: true,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: `${title} ${number}`, Author: operator.name },
  });

  drawHeader(document, statement);
  drawTotalCard(document, statement);
  drawRecipient(document, statement);
  drawDetails(document, statement);
  drawParagraphs(document, statement);
  drawNote(document, statement);
  for (const table of type.buildTables(lines)) {
    await drawTable(document, table);
  }
  drawFooters(document, statement);
  document.end();
  return document;
}

function drawTotalCard(document, { totalLabel, total, subtotals }) {
  const cardLeft = PAGE.width - PAGE.margin - CARD.width;
  document
    .roundedRect(cardLeft, CONTENT_TOP, CARD.width, CARD.height, CARD.radius)
    .fill(COLORS.accentContainer);

  const left = cardLeft + CARD.padding;
  const width = CARD.width - 2 * CARD.padding;
  applyStyle(document, 'strong').text(totalLabel, left, CONTENT_TOP + 14);
  applyStyle(document, 'total').text(total, left, CONTENT_TOP + 28);
  subtotals.forEach(({ label, value }, index) => {
    const top = CONTENT_TOP + 72 + index * 17;
    applyStyle(document, 'muted').text(label, left, top);
    applyStyle(document, 'strong').text(value, left, top, {
      width,
      align: 'right',
    });
  });
}

function drawRecipient(document, { recipientLabel, recipientDetails, record }) {
  const options = { width: LEFT_COLUMN_WIDTH, lineGap: LINE_GAP };
  applyStyle(document, 'muted');
  document.text(recipientLabel, PAGE.margin, CONTENT_TOP, options);
  applyStyle(document, 'heading').text(
    getPrintableText(record.recipientName),
    options,
  );
  applyStyle(document, 'body').text(
    getPrintableText(recipientDetails.join(' · ')),
    options,
  );
}

function drawDetails(document, { details }) {
  document.moveDown();
  for (const { label, value } of details) {
    const top = document.y;
    applyStyle(document, 'muted').text(label, PAGE.margin, top);
    applyStyle(document, 'strong');
    document.text(
      getPrintableText(value),
      PAGE.margin + DETAIL_LABEL_WIDTH,
      top,
      {
        width: LEFT_COLUMN_WIDTH - DETAIL_LABEL_WIDTH,
        lineGap: 4,
      },
    );
  }
}

function drawParagraphs(document, { paragraphs }) {
  const top = Math.max(document.y, CONTENT_TOP + CARD.height) + 18;
  applyStyle(document, 'body').text(paragraphs.join('\n'), PAGE.margin, top, {
    lineGap: LINE_GAP,
  });
}

function drawNote(document, { note, operator }) {
  const text = `${note} Amounts are in US dollars, and the statement's CSV file lists every line. Questions? Write to ${operator.email}.`;
  applyStyle(document, 'caption').text(text, PAGE.margin, document.y + 6, {
    lineGap: LINE_GAP,
  });
}

function drawFooters(document, { number, operator }) {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    // With a height, text below the bottom margin starts no new page.
    const drawText = (text, options) =>
      applyStyle(document, 'caption').text(text, PAGE.margin, FOOTER_TOP, {
        height: 24,
        ...options,
      });
    drawText(`${operator.name} · ${operator.postalAddress}`, {
      width: PAGE.contentWidth - 130,
    });
    drawText(`${number} · Page ${pageIndex + 1} of ${pageCount}`, {
      width: PAGE.contentWidth,
      align: 'right',
    });
  }
}
