import { type ColorScheme, FONT_FAMILIES } from '@/constants/theme';
import type { MapCircle, MapPoint } from '@/lib/maps/types';

import { type Camera, getScale, type Position, projectPoint, type Size, toScreenPosition } from './camera';
import { HIGHWAYS, PLACE_LABELS, RIVERS, SEAS } from './geography';

const PALETTES = {
  light: {
    land: '#ECEEF1',
    park: '#D2E8D0',
    road: '#FFFFFF',
    highway: '#F6DC9F',
    water: '#B5D7F0',
    label: '#55627A',
  },
  dark: {
    land: '#161F33',
    park: '#16302F',
    road: '#27324B',
    highway: '#4B4A45',
    water: '#0A1428',
    label: '#9CA9C0',
  },
};
const EQUATOR_METERS = 40_075_000;
const MIN_LABEL_ZOOM = 9;
/** A street grid has 2^GRID_DETAIL blocks across a tile. */
const GRID_DETAIL = 4;
const PARK_SHARE = 0.12;

type Scene = {
  context: CanvasRenderingContext2D;
  camera: Camera;
  size: Size;
  palette: typeof PALETTES.light;
};

/** Returns a number from 0 to 1 that depends only on the arguments, so that the map holds still. */
function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43_758.5453) % 1;
}

function tracePath({ context, camera, size }: Scene, positions: Position[]): void {
  context.beginPath();
  for (const position of positions) {
    const { x, y } = toScreenPosition(position, camera, size);
    context.lineTo(x, y);
  }
}

function strokeLines(scene: Scene, lines: MapPoint[][], color: string, width: number): void {
  Object.assign(scene.context, { strokeStyle: color, lineWidth: width });
  for (const line of lines) {
    tracePath(scene, line.map(projectPoint));
    scene.context.stroke();
  }
}

/** Draws a bent grid of streets with `2^level` blocks around the world, some of them parks. */
function drawStreets(scene: Scene, level: number, lineWidth: number, hasParks: boolean): void {
  const { context, camera, size, palette } = scene;
  const cellCount = 2 ** level;
  const radius = Math.ceil((Math.max(size.width, size.height) / 2 / getScale(camera)) * cellCount) + 2;
  const getCorner = (column: number, row: number): Position => ({
    x: (column + 0.5 * hashCell(column, 0) + 0.45 * Math.sin(row / 3)) / cellCount,
    y: (row + 0.5 * hashCell(0, row) + 0.35 * Math.sin(column / 4)) / cellCount,
  });
  const [centerColumn, centerRow] = [Math.round(camera.x * cellCount), Math.round(camera.y * cellCount)];
  Object.assign(context, { strokeStyle: palette.road, fillStyle: palette.park, lineWidth });

  for (let column = centerColumn - radius; column < centerColumn + radius; column++) {
    for (let row = centerRow - radius; row < centerRow + radius; row++) {
      const edges = [getCorner(column, row + 1), getCorner(column, row), getCorner(column + 1, row)];
      if (hasParks && hashCell(column, row) < PARK_SHARE) {
        tracePath(scene, [...edges, getCorner(column + 1, row + 1)]);
        context.fill();
      }
      tracePath(scene, edges);
      context.stroke();
    }
  }
}

function drawLabels({ context, camera, size, palette }: Scene): void {
  Object.assign(context, {
    fillStyle: palette.label,
    strokeStyle: palette.land,
    lineWidth: 3,
    textAlign: 'center',
  });
  context.font = `11px ${FONT_FAMILIES.semibold}, sans-serif`;
  for (const { name, point } of PLACE_LABELS) {
    const { x, y } = toScreenPosition(projectPoint(point), camera, size);
    context.strokeText(name, x, y);
    context.fillText(name, x, y);
  }
}

function drawCircle({ context, camera, size }: Scene, circle: MapCircle): void {
  const { x, y } = toScreenPosition(projectPoint(circle.center), camera, size);
  const parallelMeters = EQUATOR_METERS * Math.cos((circle.center.latitude * Math.PI) / 180);
  Object.assign(context, { fillStyle: circle.fillColor, strokeStyle: circle.strokeColor, lineWidth: 2 });
  context.beginPath();
  context.arc(x, y, (circle.radiusMeters / parallelMeters) * getScale(camera), 0, 2 * Math.PI);
  context.fill();
  context.stroke();
}

type DrawOptions = { camera: Camera; size: Size; colorScheme: ColorScheme; circle?: MapCircle };

export function drawMap(canvas: HTMLCanvasElement, { camera, size, colorScheme, circle }: DrawOptions): void {
  Object.assign(canvas, { width: size.width * devicePixelRatio, height: size.height * devicePixelRatio });
  const context = canvas.getContext('2d')!;
  const palette = PALETTES[colorScheme];
  const scene = { context, camera, size, palette };
  context.scale(devicePixelRatio, devicePixelRatio);
  Object.assign(context, { lineJoin: 'round', lineCap: 'round', fillStyle: palette.land });
  context.fillRect(0, 0, size.width, size.height);

  const level = Math.floor(camera.zoom) + GRID_DETAIL;
  drawStreets(scene, level, 1, false);
  drawStreets(scene, level - 1, 1.5, true);
  drawStreets(scene, level - 3, 3.5, false);
  strokeLines(scene, HIGHWAYS, palette.highway, Math.max(1, camera.zoom - 6.5));
  strokeLines(scene, RIVERS, palette.water, Math.max(2, getScale(camera) / 100_000));
  context.fillStyle = palette.water;
  for (const sea of SEAS) {
    tracePath(scene, sea.map(projectPoint));
    context.fill();
  }
  if (camera.zoom >= MIN_LABEL_ZOOM) drawLabels(scene);
  if (circle) drawCircle(scene, circle);
}
