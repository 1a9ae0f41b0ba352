import { applyStyle, COLORS, PAGE } from './pdf-theme.js';

export const HEADER_HEIGHT = 88;

// The logo's paths, on its 96-unit grid. The heart is centered on the origin.
const LOGO_ARCH =
  'M19 23a4 4 0 0 1 4-4h25a29 29 0 0 1 29 29v25a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4V48a17 17 0 0 0-34 0v25a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4Z';
const LOGO_HEART =
  'M0 10.5C-1.2 10.5-12 3.6-12-3.6C-12-7.6-9-10.2-5.8-10.2C-3.2-10.2-1.2-8.8 0-6.8C1.2-8.8 3.2-10.2 5.8-10.2C9-10.2 12-7.6 12-3.6C12 3.6 1.2 10.5 0 10.5Z';

export function drawHeader(document, { title, number }) {
  drawBackground(document);
  drawLogo(document);
  applyStyle(document, 'wordmark').text('Nearkind', PAGE.margin + 36, 32);
  const options = { width: PAGE.contentWidth, align: 'right' };
  applyStyle(document, 'headerTitle').text(title, PAGE.margin, 29, options);
  applyStyle(document, 'headerDetail').text(number, PAGE.margin, 48, options);
}

function drawBackground(document) {
  const gradient = document
    .linearGradient(0, 0, PAGE.width, HEADER_HEIGHT)
    .stop(0, COLORS.primary)
    .stop(1, COLORS.gradientEnd);
  document.rect(0, 0, PAGE.width, HEADER_HEIGHT).fill(gradient);

  document.save().rect(0, 0, PAGE.width, HEADER_HEIGHT).clip();
  document.lineWidth(22).strokeColor(COLORS.onPrimary, 0.05);
  for (const radius of [48, 96, 144]) {
    document.circle(PAGE.width - 40, HEADER_HEIGHT / 2, radius).stroke();
  }
  document.restore();
}

function drawLogo(document) {
  document.save().translate(PAGE.margin, 31).scale(0.45).translate(-19, -19);
  document.path(LOGO_ARCH).fill(COLORS.onPrimary);
  document.translate(48, 56).path(LOGO_HEART).fill(COLORS.multiplier);
  document.restore();
}
