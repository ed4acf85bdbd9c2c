import type { Page } from '@playwright/test';

const MAX_TEXT_SIZE = 48;

/**
 * Imitates the system's text size, which react-native-web ignores, by overriding the inline sizes of Inter text.
 * It does not apply `maxFontSizeMultiplier` or `allowFontScaling`.
 */
export async function applyTextScale(page: Page, textScale: number): Promise<void> {
  const sizes = Array.from({ length: MAX_TEXT_SIZE }, (_, index) => index + 1);
  const rules = ['font-size', 'line-height'].flatMap((property) =>
    sizes.map(
      (size) =>
        `[style*="Inter_"][style*="${property}: ${size}px"] { ${property}: ${size * textScale}px !important }`,
    ),
  );
  await page.addStyleTag({ content: rules.join('\n') });
}
