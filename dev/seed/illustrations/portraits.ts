import { composeSvg } from './compose.ts';
import { PALETTES, type PaletteName } from './palettes.ts';

const SKIN_COLORS = {
  fair: { skin: '#f6cfb4', skinShade: '#d4937c', lip: '#cf6566' },
  olive: { skin: '#e5b48c', skinShade: '#b97a58', lip: '#ba5552' },
  tan: { skin: '#cf9468', skinShade: '#9d5e3e', lip: '#a54642' },
  brown: { skin: '#ad704a', skinShade: '#77412a', lip: '#863636' },
  deep: { skin: '#825036', skinShade: '#512b1e', lip: '#66282b' },
};

const HAIR_COLORS = {
  black: { hair: '#1c141c', hairLight: '#4d3a48', brow: '#1c141c' },
  brown: { hair: '#42271c', hairLight: '#7d5034', brow: '#352016' },
  auburn: { hair: '#7d321c', hairLight: '#bd6534', brow: '#5a2616' },
  blonde: { hair: '#d9a857', hairLight: '#f9e0a2', brow: '#6e4826' },
  white: { hair: '#d9d8dc', hairLight: '#ffffff', brow: '#c2c0c6' },
};

/** A part that is drawn over the face and hair, in the order listed. */
type Detail =
  | 'beard'
  | 'bindi'
  | 'glasses'
  | 'hat'
  | 'headphones'
  | 'hoops'
  | 'necklace'
  | 'stubble'
  | 'sunglasses'
  | 'wrinkles';

export interface Portrait {
  palette: PaletteName;
  face: { shape: 'oval' | 'square'; skin: keyof typeof SKIN_COLORS; mouth: 'calm' | 'grin' | 'smile' };
  hair: {
    style: 'afro' | 'bob' | 'bun' | 'cropped' | 'curly' | 'long' | 'quiff';
    color: keyof typeof HAIR_COLORS;
  };
  garment: { style: 'jacket' | 'shawl' | 'shirt' | 'suit' | 'tshirt' | 'turtleneck'; color: string };
  details: Detail[];
}

export function drawPortrait({ palette, face, hair, garment, details }: Portrait): Promise<string> {
  const partIds = [
    'portrait-backdrop',
    `hair-${hair.style}-back`,
    'neck',
    `garment-${garment.style}`,
    `face-${face.shape}`,
    `hair-${hair.style}-front`,
    ...details,
    `mouth-${face.mouth}`,
  ];
  const layers = partIds.map((id) => `<use href="#${id}"/>`).join('');
  return composeSvg(`<g transform="translate(200 -2) scale(1.08)">${layers}</g>`, {
    ...PALETTES[palette],
    ...SKIN_COLORS[face.skin],
    ...HAIR_COLORS[hair.color],
    cloth: garment.color,
  });
}

export const PORTRAITS: Record<string, Portrait> = {
  'portraits/man-beard-guitar.jpg': {
    palette: 'amber',
    face: { shape: 'square', skin: 'tan', mouth: 'smile' },
    hair: { style: 'quiff', color: 'black' },
    garment: { style: 'tshirt', color: '#2f5d50' },
    details: ['beard'],
  },
  'portraits/man-beard-waistcoat.jpg': {
    palette: 'forest',
    face: { shape: 'square', skin: 'brown', mouth: 'calm' },
    hair: { style: 'quiff', color: 'black' },
    garment: { style: 'suit', color: '#5a3426' },
    details: ['beard'],
  },
  'portraits/man-black-hat-glasses.jpg': {
    palette: 'daylight',
    face: { shape: 'square', skin: 'deep', mouth: 'smile' },
    hair: { style: 'cropped', color: 'black' },
    garment: { style: 'turtleneck', color: '#1d2130' },
    details: ['stubble', 'glasses', 'hat'],
  },
  'portraits/man-black-suit-smiling.jpg': {
    palette: 'rose',
    face: { shape: 'square', skin: 'deep', mouth: 'grin' },
    hair: { style: 'cropped', color: 'black' },
    garment: { style: 'suit', color: '#191b26' },
    details: ['stubble'],
  },
  'portraits/man-hat-orange-wall.jpg': {
    palette: 'sunset',
    face: { shape: 'square', skin: 'brown', mouth: 'grin' },
    hair: { style: 'cropped', color: 'black' },
    garment: { style: 'shirt', color: '#1f6f78' },
    details: ['beard', 'hat'],
  },
  'portraits/man-navy-suit.jpg': {
    palette: 'linen',
    face: { shape: 'square', skin: 'fair', mouth: 'smile' },
    hair: { style: 'quiff', color: 'brown' },
    garment: { style: 'suit', color: '#1f3566' },
    details: [],
  },
  'portraits/man-sunglasses-dark.jpg': {
    palette: 'crimson',
    face: { shape: 'square', skin: 'tan', mouth: 'calm' },
    hair: { style: 'quiff', color: 'black' },
    garment: { style: 'jacket', color: '#1b1a24' },
    details: ['stubble', 'sunglasses'],
  },
  'portraits/man-tan-blazer.jpg': {
    palette: 'lagoon',
    face: { shape: 'square', skin: 'olive', mouth: 'smile' },
    hair: { style: 'curly', color: 'brown' },
    garment: { style: 'jacket', color: '#c28f56' },
    details: ['stubble'],
  },
  'portraits/man-white-tshirt-seated.jpg': {
    palette: 'midnight',
    face: { shape: 'square', skin: 'brown', mouth: 'grin' },
    hair: { style: 'curly', color: 'black' },
    garment: { style: 'tshirt', color: '#f1ede6' },
    details: [],
  },
  'portraits/senior-man-white-beard.jpg': {
    palette: 'ember',
    face: { shape: 'square', skin: 'tan', mouth: 'smile' },
    hair: { style: 'quiff', color: 'white' },
    garment: { style: 'shirt', color: '#7d3b2c' },
    details: ['wrinkles', 'beard', 'glasses'],
  },
  'portraits/woman-blonde-white-jacket.jpg': {
    palette: 'daylight',
    face: { shape: 'oval', skin: 'fair', mouth: 'grin' },
    hair: { style: 'bob', color: 'blonde' },
    garment: { style: 'jacket', color: '#f3efe8' },
    details: ['hoops'],
  },
  'portraits/woman-brown-shawl.jpg': {
    palette: 'forest',
    face: { shape: 'oval', skin: 'tan', mouth: 'smile' },
    hair: { style: 'long', color: 'black' },
    garment: { style: 'shawl', color: '#94512f' },
    details: ['bindi'],
  },
  'portraits/woman-cropped-blonde-hair.jpg': {
    palette: 'crimson',
    face: { shape: 'oval', skin: 'deep', mouth: 'calm' },
    hair: { style: 'cropped', color: 'blonde' },
    garment: { style: 'turtleneck', color: '#1c1a26' },
    details: ['hoops'],
  },
  'portraits/woman-curls-gold-jewellery.jpg': {
    palette: 'amber',
    face: { shape: 'oval', skin: 'deep', mouth: 'smile' },
    hair: { style: 'afro', color: 'black' },
    garment: { style: 'tshirt', color: '#14665f' },
    details: ['hoops', 'necklace'],
  },
  'portraits/woman-curly-hair-with-dog.jpg': {
    palette: 'lagoon',
    face: { shape: 'oval', skin: 'olive', mouth: 'grin' },
    hair: { style: 'afro', color: 'auburn' },
    garment: { style: 'turtleneck', color: '#e8ad3f' },
    details: [],
  },
  'portraits/woman-dark-hair-sunlight.jpg': {
    palette: 'sunset',
    face: { shape: 'oval', skin: 'tan', mouth: 'smile' },
    hair: { style: 'long', color: 'black' },
    garment: { style: 'tshirt', color: '#a82540' },
    details: ['necklace'],
  },
  'portraits/woman-glasses-profile.jpg': {
    palette: 'linen',
    face: { shape: 'oval', skin: 'olive', mouth: 'smile' },
    hair: { style: 'bun', color: 'brown' },
    garment: { style: 'turtleneck', color: '#2c5548' },
    details: ['glasses'],
  },
  'portraits/woman-grey-dupatta.jpg': {
    palette: 'rose',
    face: { shape: 'oval', skin: 'brown', mouth: 'smile' },
    hair: { style: 'bun', color: 'black' },
    garment: { style: 'shawl', color: '#8b8fa3' },
    details: ['bindi', 'hoops'],
  },
  'portraits/woman-long-blonde-hair.jpg': {
    palette: 'forest',
    face: { shape: 'oval', skin: 'fair', mouth: 'smile' },
    hair: { style: 'long', color: 'blonde' },
    garment: { style: 'shirt', color: '#3a6299' },
    details: [],
  },
  'portraits/woman-looking-up.jpg': {
    palette: 'midnight',
    face: { shape: 'oval', skin: 'brown', mouth: 'grin' },
    hair: { style: 'bun', color: 'black' },
    garment: { style: 'tshirt', color: '#e2703a' },
    details: ['hoops'],
  },
  'portraits/woman-neon-studio.jpg': {
    palette: 'neon',
    face: { shape: 'oval', skin: 'olive', mouth: 'calm' },
    hair: { style: 'bob', color: 'black' },
    garment: { style: 'jacket', color: '#18b0bd' },
    details: ['hoops'],
  },
  'portraits/woman-podcast-host.jpg': {
    palette: 'ember',
    face: { shape: 'oval', skin: 'fair', mouth: 'grin' },
    hair: { style: 'long', color: 'auburn' },
    garment: { style: 'tshirt', color: '#28527d' },
    details: ['headphones'],
  },
  'portraits/woman-white-shirt-monochrome.jpg': {
    palette: 'midnight',
    face: { shape: 'oval', skin: 'olive', mouth: 'calm' },
    hair: { style: 'bob', color: 'brown' },
    garment: { style: 'shirt', color: '#f4f2ee' },
    details: ['necklace'],
  },
};
