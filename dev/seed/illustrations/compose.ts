import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** Returns the elements inside the root element of the SVG file at `relativePath`. */
export async function readMarkup(relativePath: string): Promise<string> {
  const source = await readFile(path.join(import.meta.dirname, relativePath), 'utf8');
  return source.replace(/<\/?svg[^>]*>/g, '');
}

/** Defines each file of parts/ that `markup` references with `<use>`, directly or through another part. */
async function defineParts(markup: string): Promise<string> {
  const definitions = new Map<string, string>();
  const pendingMarkup = [markup];
  for (const source of pendingMarkup) {
    for (const [, id] of source.matchAll(/href="#([\w-]+)"/g)) {
      if (id === undefined || definitions.has(id)) continue;
      const part = await readMarkup(`parts/${id}.svg`);
      definitions.set(id, `<g id="${id}">${part}</g>`);
      pendingMarkup.push(part);
    }
  }
  return [...definitions.values()].join('');
}

/**
 * Wraps `markup` in a self-contained SVG document of 400 by 400 units.
 * librsvg has no CSS variables, so each `var(--name)` is replaced with `colors[name]`.
 */
export async function composeSvg(markup: string, colors: Record<string, string>): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400" stroke-linecap="round" stroke-linejoin="round">
    <defs>${await readMarkup('paints.svg')}${await defineParts(markup)}</defs>
    ${markup}
    <rect width="400" height="400" fill="url(#vignette)"/>
  </svg>`;
  return svg.replace(/var\(--(\w+)\)/g, (_match, name: string) => {
    const color = colors[name];
    if (color === undefined) throw new Error(`Undefined color variable --${name}`);
    return color;
  });
}
