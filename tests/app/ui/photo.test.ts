import { getImageSource } from '@/components/ui/photo';
import { applyTouchMove, IDENTITY_TRANSFORM } from '@/components/ui/zoom';

const VIEWPORT = { width: 400, height: 800 };

test('caches an image by media key and variant', () => {
  const photo = { key: 'a1', url: '/display?signature=1', thumbnailUrl: '/thumbnail?signature=1' };

  expect(getImageSource(photo, 'display')).toEqual({ uri: '/display?signature=1', cacheKey: 'a1:display' });
});

test('uses the thumbnail and its cache key when url is null', () => {
  const photo = { key: 'a1', url: null, thumbnailUrl: '/thumbnail' };

  expect(getImageSource(photo, 'display')).toEqual({ uri: '/thumbnail', cacheKey: 'a1:thumbnail' });
});

test('uses the display size for a card when cardUrl is missing', () => {
  const photo = { key: 'a1', url: '/display', thumbnailUrl: '/thumbnail' };

  expect(getImageSource(photo, 'card')).toEqual({ uri: '/display', cacheKey: 'a1:display' });
});

test('zooms around the midpoint of a pinch', () => {
  const transform = applyTouchMove(
    IDENTITY_TRANSFORM,
    { x: 50, y: 20, distance: 100 },
    { x: 50, y: 20, distance: 200 },
    VIEWPORT,
  );

  expect(transform).toEqual({ scale: 2, x: -50, y: -20 });
});

test('stops a pan at the edge of the viewport', () => {
  const transform = applyTouchMove(
    { scale: 2, x: 0, y: 0 },
    { x: 0, y: 0, distance: 0 },
    { x: 900, y: 0, distance: 0 },
    VIEWPORT,
  );

  expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});
