import { swipeLeft } from '../../e2e/helpers/gestures.mjs';
import {
  captureState,
  editResponse,
  expect,
  failRoute,
  stallRoute,
} from './capture.mjs';

const fillCharityList = page =>
  editResponse(page, '/charities', ({ items }) => ({
    items: Array.from({ length: 10 }, (_, index) => ({
      ...items[index % items.length],
      id: String(1000 + index),
      isActive: index === 0,
    })),
  }));

captureState('charities', async ({ page, openDemo }) => {
  await openDemo('/charities');
  await expect(page.getByText('New donations go to')).toBeVisible();
});

captureState('charities-swiped', async ({ page, openDemo }) => {
  await openDemo('/charities');
  await swipeLeft(page.getByRole('radio', { checked: false }).first());
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
});

captureState('charities-editing', async ({ page, openDemo }) => {
  await openDemo('/charities');
  await page.getByRole('button', { name: 'Edit charities' }).click();
});

captureState('charities-removal', async ({ page, openDemo }) => {
  await openDemo('/charities');
  await page.getByRole('button', { name: 'Edit charities' }).click();
  await page
    .getByRole('button', { name: /^Remove/ })
    .last()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('charities-limit', async ({ page, openDemo }) => {
  await fillCharityList(page);
  await openDemo('/charities');
  await expect(page.getByText('10 of 10')).toBeVisible();
});

captureState('charities-closed', async ({ page, openDemo }) => {
  await editResponse(page, '/charities', ({ items }) => ({
    items: items.map(charity => ({ ...charity, active: !charity.isActive })),
  }));
  await openDemo('/charities');
  await expect(page.getByRole('radio', { name: /Closed/ })).toBeVisible();
});

captureState('charities-offline', async ({ page, openDemo }) => {
  await openDemo('/charities');
  await expect(page.getByText('New donations go to')).toBeVisible();
  await page.context().setOffline(true);
  await expect(
    page.getByRole('button', { name: 'Add charity' }),
  ).toBeDisabled();
});

captureState('charities-loading', async ({ page, openDemo }) => {
  await stallRoute(page, '/charities');
  await openDemo('/charities');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('charities-error', async ({ page, openDemo }) => {
  await failRoute(page, '/charities');
  await openDemo('/charities');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

captureState('charity-search', async ({ page, openDemo }) => {
  await openDemo('/charities/search');
  await expect(
    page.getByRole('button', { name: /, NY/ }).first(),
  ).toBeVisible();
});

captureState('charity-search-empty', async ({ page, openDemo }) => {
  await openDemo('/charities/search');
  await page.getByRole('searchbox').fill('zzqx');
  await expect(page.getByText('No charities found')).toBeVisible();
});

captureState('charity-search-limit', async ({ page, openDemo }) => {
  await fillCharityList(page);
  await openDemo('/charities/search');
  await expect(page.getByText(/up to 10 charities/)).toBeVisible();
});

captureState('charity-search-loading', async ({ page, openDemo }) => {
  await stallRoute(page, '/charities/search');
  await openDemo('/charities/search');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('charity-search-error', async ({ page, openDemo }) => {
  await failRoute(page, '/charities/search');
  await openDemo('/charities/search');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

captureState('charity-search-offline', async ({ page, openDemo }) => {
  await openDemo('/charities/search');
  await page.getByText('Added').first().waitFor();
  await page.context().setOffline(true);
  await expect(page.getByText(/^You’re offline/)).toBeVisible();
});
