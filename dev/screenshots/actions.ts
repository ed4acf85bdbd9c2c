import type { Page } from '@playwright/test';

type PageAction = (page: Page) => Promise<void>;

/** Presses the first button whose accessible name contains or matches `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Scrolls whatever is under the middle of the screen down by `distance` pixels. */
export async function scrollDown(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

/** Scrolls a virtualized list until the element with exactly `text` is near the top. */
export async function scrollToText(page: Page, text: string): Promise<void> {
  const label = page.getByText(text, { exact: true }).first();
  for (let step = 0; step < 30 && (await label.count()) === 0; step += 1) {
    await scrollDown(page, 400);
    await page.waitForTimeout(200);
  }
  await label.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await scrollDown(page, -120);
}

/** Returns an action that presses the named buttons in order. */
export function createPressAction(...names: (string | RegExp)[]): PageAction {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

export function createTabAction(name: string | RegExp): PageAction {
  return (page) => page.getByRole('tab', { name }).first().click();
}
