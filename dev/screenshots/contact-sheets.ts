import { globSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './options';

const SCREENS_PER_SHEET = 5;
const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');
const SHEET_STYLE = `
  main { display: inline-flex; gap: 8px; padding: 8px; background: dimgray; color: white; font: 16px/28px sans-serif }
  body, figure { margin: 0 }
  img { display: block }`;

function renderFigure(imagePath: string, width: number): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  const caption = path.basename(imagePath, '.png');
  return `<figure><figcaption>${caption}</figcaption><img width="${width}" src="${source}"></figure>`;
}

/** Replaces the sheets named `name` with labeled rows of the images, and returns the sheets' paths. */
export async function writeContactSheets(
  browser: Browser,
  name: string,
  imagePaths: string[],
  imageWidth: number,
): Promise<string[]> {
  for (const fileName of globSync(`${name}-+([0-9]).png`, { cwd: SHEET_DIRECTORY })) {
    rmSync(path.join(SHEET_DIRECTORY, fileName));
  }
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += SCREENS_PER_SHEET) {
    const figures = imagePaths
      .slice(start, start + SCREENS_PER_SHEET)
      .map((file) => renderFigure(file, imageWidth));
    const sheetPath = path.join(SHEET_DIRECTORY, `${name}-${sheetPaths.length + 1}.png`);
    await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`);
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
