import { expect } from '@playwright/test';

import { button, openTab, photoIn, swipe, tap, test } from './finger';

test('a new user reaches a full Home', async ({ page }) => {
  await swipe(page, [120, 625], [120, 120]);

  await expect(page.getByTestId('on this day').getByRole('heading').nth(2)).toBeAttached();
  await expect(button(page, 'Open today’s collection')).toBeInViewport();
  await expect(page.getByTestId('suggestions').getByRole('button').nth(2)).toBeAttached();
});

test('pulling the panel opens the viewer, and swiping down returns to the photo last seen', async ({
  page,
}) => {
  await swipe(page, [120, 625], [120, 780]);
  await expect(page.getByText(/1 of 8$/)).toBeVisible();

  await swipe(page, [330, 420], [40, 420]);
  await expect(page.getByText(/2 of 8$/)).toBeVisible();
  const seen = await photoIn(page, 'viewer');

  await swipe(page, [200, 300], [200, 600]);
  await expect(page.getByTestId('viewer')).toHaveCount(0);
  expect(await photoIn(page, 'hero')).toBe(seen);
});

test('a restart opens on another photo', async ({ page }) => {
  const lead = await photoIn(page, 'hero');
  await page.reload();
  expect(await photoIn(page, 'hero')).not.toBe(lead);
});

test('swipes sort photos in Drift, and Undo brings the last one back', async ({ page }) => {
  await openTab(page, 'Drift');
  await expect(button(page, 'Keep')).toBeVisible();
  await swipe(page, [195, 330], [380, 330]);
  await expect(page.getByText('1 sorted today')).toBeVisible();
  await swipe(page, [195, 330], [195, 100]);
  await expect(page.getByText('2 sorted today')).toBeVisible();

  const skipped = await photoIn(page, 'cards');
  await swipe(page, [195, 330], [10, 330]);
  await expect.poll(() => photoIn(page, 'cards')).not.toBe(skipped);

  await tap(page, 'Undo');
  await expect.poll(() => photoIn(page, 'cards')).toBe(skipped);
});

test('a marked photo goes only when the system’s prompt is accepted', async ({ page }) => {
  await openTab(page, 'Drift');
  await tap(page, 'To Review');
  await openTab(page, 'Review');

  await tap(page, 'Delete 1');
  await tap(page, 'Don’t Allow');
  await tap(page, 'Delete 1');
  await tap(page, 'Delete');

  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('Back from a search result returns to the same scroll position', async ({ page }) => {
  await openTab(page, 'Search');
  await page.getByLabel('Search photos').fill('lisbon');
  await button(page, /^Photo, Lisbon/)
    .first()
    .hover();
  await page.mouse.wheel(0, 1100);
  const year = page.getByRole('heading', { name: '2024' });
  await year.scrollIntoViewIfNeeded();
  const before = await year.boundingBox();

  await page.touchscreen.tap(50, before.y + 40);
  await tap(page, 'Back');

  await expect.poll(() => year.boundingBox()).toEqual(before);
});

test('a shared card is 1080 pixels wide', async ({ page }) => {
  await tap(page, /^Featured photo/);
  await tap(page, 'Make Card');
  await tap(page, 'Share');
  await expect(page.getByAltText('The exported file')).toHaveJSProperty('naturalWidth', 1080);
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the panel opens the viewer and comes back', async ({ page }) => {
    await swipe(page, [120, 625], [120, 780]);
    await tap(page, 'Close');
    await expect(page.getByText('On this day')).toBeInViewport();
  });
});
