import type { Locator } from '@playwright/test';

const MOVE_COUNT = 12;
const MOVE_INTERVAL_MS = 16;

/** Drags one finger from the center of `target` by `offset` pixels. Playwright's own touch API only taps. */
export async function swipeElement(target: Locator, offset: { x?: number; y?: number }): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`Cannot swipe ${target}: it is not visible`);

  const page = target.page();
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index <= MOVE_COUNT; index += 1) {
    const x = box.x + box.width / 2 + ((offset.x ?? 0) * index) / MOVE_COUNT;
    const y = box.y + box.height / 2 + ((offset.y ?? 0) * index) / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
    await page.waitForTimeout(MOVE_INTERVAL_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
