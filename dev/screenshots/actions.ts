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

/** Returns an action that presses the named buttons in order. */
export function createPressAction(...names: (string | RegExp)[]): PageAction {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

export function createTabAction(name: string | RegExp): PageAction {
  return (page) => page.getByRole('tab', { name }).first().click();
}
