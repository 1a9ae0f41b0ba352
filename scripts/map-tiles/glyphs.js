import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import fontnik from 'fontnik';

const FONT_NAMES = ['Inter-Medium', 'Inter-Bold'];
const RANGE_SIZE = 256;
// Latin with its extensions and combining marks, and general punctuation.
const RANGE_STARTS = [0, 256, 512, 768, 8192];

const renderRange = promisify(fontnik.range);

async function createGlyphRange(fontName, start) {
  const font = await readFile(
    new URL(`../../src/assets/fonts/${fontName}.ttf`, import.meta.url),
  );
  const end = start + RANGE_SIZE - 1;
  return {
    filePath: `glyphs/${fontName}/${start}-${end}.pbf`,
    contents: await renderRange({ font, start, end }),
  };
}

/** Returns the label glyphs as `{ filePath, contents }`. */
export const createGlyphs = () =>
  Promise.all(
    FONT_NAMES.flatMap(fontName =>
      RANGE_STARTS.map(start => createGlyphRange(fontName, start)),
    ),
  );
