import type { Page } from '@playwright/test';

/** The longest values that the server accepts, by response field. */
const MAX_CHARACTERS: Record<string, number> = { displayName: 40, title: 80 };
const PADDING = ' Alexandria Montgomery-Featherstonehaugh';

function padField(fieldName: string, value: unknown): unknown {
  const length = MAX_CHARACTERS[fieldName];
  return length && typeof value === 'string' ? value.padEnd(length, PADDING) : value;
}

/** Pads the names and titles in the API's responses to their longest allowed length. */
export async function simulateLongText(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, async (route) => {
    const request = route.request();
    if (request.method() !== 'GET' || request.resourceType() !== 'xhr') return route.fallback();
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
    await route.fulfill({ response, json: JSON.parse(await response.text(), padField) });
  });
}
