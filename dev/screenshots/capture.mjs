import { writeFile, mkdir } from 'node:fs/promises';
import { listSeriousViolations } from '../../e2e/helpers/accessibility.mjs';
import { expect, test as endToEndTest } from '../../e2e/helpers/test.mjs';
import { lengthenNames, scaleText } from './variants.mjs';

export {
  editResponse,
  failRoute,
  stallRoute,
} from '../../e2e/helpers/network.mjs';
export { expect };

const OUTPUT_DIRECTORY = new URL('output/', import.meta.url);
const MAX_CAPTURE_ATTEMPTS = 5;

const test = endToEndTest.extend({
  hasLongNames: [false, { option: true }],
  fontScale: [1, { option: true }],

  page: async ({ page, hasLongNames, fontScale }, provide) => {
    if (hasLongNames) {
      await page.addInitScript(lengthenNames);
    }
    if (fontScale !== 1) {
      await page.addInitScript(scaleText, fontScale);
    }
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

/** Captures until two consecutive frames are equal. A spinner never settles, hence the limit. */
async function captureSettledFrame(page) {
  let frame = await page.screenshot();
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt += 1) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

/** Saves output/<stateName>.<project>.png once `arrangeState` resolves, and runs axe on that state. */
export function captureState(stateName, arrangeState) {
  test(stateName, async ({ page, api, openApp, openDemo }, { project }) => {
    await arrangeState({ page, api, openApp, openDemo });

    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(
      new URL(`${stateName}.${project.name}.png`, OUTPUT_DIRECTORY),
      await captureSettledFrame(page),
    );
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
