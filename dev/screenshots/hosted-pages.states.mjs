import { test } from '@playwright/test';
import {
  API_URL,
  HOSTED_PAGE_STATES,
} from '../../e2e/helpers/hosted-pages.mjs';
import { captureState } from './capture.mjs';

test.use({ baseURL: API_URL });

for (const [stateName, arrangeState] of Object.entries(HOSTED_PAGE_STATES)) {
  captureState(`hosted-${stateName}`, arrangeState);
}
