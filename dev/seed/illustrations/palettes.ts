/** Five tones from darkest to lightest, and a contrasting accent. Drawings read them as `var(--ink)`. */
export type Palette = Record<'ink' | 'shade' | 'mid' | 'tint' | 'light' | 'accent', string>;

function createPalette(...colors: [string, string, string, string, string, string]): Palette {
  const [ink, shade, mid, tint, light, accent] = colors;
  return { ink, shade, mid, tint, light, accent };
}

export const PALETTES = {
  amber: createPalette('#24130f', '#66331f', '#bd6c35', '#f2b566', '#fff3d6', '#1f7a78'),
  crimson: createPalette('#16060f', '#520d24', '#b81d35', '#ff6b4d', '#ffe3c2', '#f5b942'),
  daylight: createPalette('#14304a', '#2a6f9e', '#62b4dc', '#c4e8ee', '#fffcf2', '#f0704a'),
  ember: createPalette('#0b1522', '#1c3d52', '#9a5f4c', '#f5a04e', '#fff0cc', '#ef5b3c'),
  forest: createPalette('#0b2020', '#1b4d45', '#4c8c6c', '#c4d493', '#fff8dc', '#f09a3e'),
  lagoon: createPalette('#061c28', '#0c4a5c', '#16939a', '#86dcc8', '#f2fff0', '#ff9552'),
  linen: createPalette('#33261f', '#8a6650', '#cfae8c', '#efdcc0', '#fffaf0', '#c8553a'),
  midnight: createPalette('#070c20', '#15275e', '#2f5cb8', '#7db8f5', '#eef7ff', '#f5bd55'),
  neon: createPalette('#100828', '#35177a', '#9230b8', '#ff6fb1', '#ffe9f3', '#3fe0e8'),
  rose: createPalette('#34142c', '#8c3558', '#e0708a', '#fbb9ae', '#fff3ea', '#f5c04e'),
  sunset: createPalette('#1a1030', '#4d2763', '#c9506a', '#ffa45c', '#fff0c9', '#2fb5b0'),
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
