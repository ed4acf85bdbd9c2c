import { expect, type Page } from '@playwright/test';

/** Decides the Admin Queue case that contains `caseText`. */
export async function decideCase(page: Page, caseText: string, label: string, note: string) {
  const caseCard = page.getByTestId('case-card').filter({ hasText: caseText });
  await caseCard.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('textbox', { name: /^Note/ }).fill(note);
  await page.getByRole('button', { name: `Confirm: ${label}` }).click();
  await expect(caseCard).toBeHidden();
}
