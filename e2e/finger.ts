import { test as base, expect, type Page } from '@playwright/test';

type Point = [x: number, y: number];

const STEPS = 12;

/** Every journey starts on Home, after Onboarding, and fails on any error in the console. */
export const test = base.extend({
  page: async ({ page }, runJourney) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });

    await page.goto('/');
    await tap(page, 'Continue');
    await tap(page, 'Allow Full Access');
    await tap(page, 'Name places and continue');
    await expect(button(page, /^Featured photo/)).toBeVisible();
    await expect(page.getByText(/^(Reading|Naming) /)).toHaveCount(0);

    await runJourney(page);
    expect(complaints).toEqual([]);
  },
});

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tap(page: Page, name: string | RegExp) {
  return button(page, name).first().tap();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).tap();
}

/** A real touch, through the browser's own input pipeline. */
export async function swipe(page: Page, [fromX, fromY]: Point, [toX, toY]: Point) {
  const input = await page.context().newCDPSession(page);
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: fromX, y: fromY }],
  });
  for (let step = 1; step <= STEPS; step += 1) {
    const point = {
      x: fromX + ((toX - fromX) * step) / STEPS,
      y: fromY + ((toY - fromY) * step) / STEPS,
    };
    await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  // Chromium swallows the first tap after a fling, so the finger stops before it lifts.
  await page.waitForTimeout(150);
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The photo that is in view, large. Its test id holds its asset id. */
export function photoIn(page: Page, stage: 'hero' | 'viewer' | 'cards') {
  return page
    .getByTestId(stage)
    .locator('[data-testid^="large photo"]:not([aria-hidden="true"] *)')
    .getAttribute('data-testid');
}
