import {
  fitSize,
  getDecodeEdgePixels,
  getSourceRect,
  IDENTITY_EDIT,
  limitSize,
  moveCorner,
  rotateEdit,
} from './crop-geometry';

const FULL_CROP = IDENTITY_EDIT.crop;
const TOP_LEFT_EDIT = { quarterTurns: 0, crop: { left: 0, top: 0, right: 0.5, bottom: 0.25 } };
const SOURCE_SIZE = { width: 4000, height: 3000 };

test('moving a corner changes only its two edges', () => {
  expect(moveCorner(FULL_CROP, 'topRight', { x: -0.25, y: 0.5 })).toEqual({
    left: 0,
    top: 0.5,
    right: 0.75,
    bottom: 1,
  });
});

test("a corner stops at the image's border", () => {
  expect(moveCorner(FULL_CROP, 'bottomLeft', { x: -1, y: 1 })).toEqual(FULL_CROP);
});

test('a corner stops before the opposite corner', () => {
  expect(moveCorner(FULL_CROP, 'topLeft', { x: 2, y: 2 })).toMatchObject({ left: 0.8, top: 0.8 });
});

test('a quarter turn moves a top left selection to the top right', () => {
  expect(rotateEdit(TOP_LEFT_EDIT).crop).toEqual({ left: 0.75, top: 0, right: 1, bottom: 0.5 });
});

test.each([0, 1, 2, 3, 4])('the same source pixels stay selected after %i quarter turns', (turnCount) => {
  const edit = Array.from({ length: turnCount }).reduce(rotateEdit, TOP_LEFT_EDIT);
  expect(getSourceRect(edit, SOURCE_SIZE)).toEqual({ originX: 0, originY: 0, width: 2000, height: 750 });
});

test('rounding keeps the source rectangle inside an odd-sized image', () => {
  const edit = { quarterTurns: 0, crop: { ...FULL_CROP, left: 0.5 } };
  expect(getSourceRect(edit, { width: 101, height: 101 })).toMatchObject({ originX: 51, width: 50 });
});

test('fitSize keeps the aspect ratio', () => {
  expect(fitSize(SOURCE_SIZE, { width: 400, height: 800 })).toEqual({ width: 400, height: 300 });
});

test.each([
  [SOURCE_SIZE, { width: 3000, height: 2250 }],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
  [
    { width: 1, height: 9000 },
    { width: 1, height: 3000 },
  ],
])('limitSize maps %j to %j', (size, expected) => {
  expect(limitSize(size, 3000)).toEqual(expected);
});

test('a tighter crop is decoded at a higher resolution', () => {
  expect(getDecodeEdgePixels(FULL_CROP, 3000)).toBe(3000);
  expect(getDecodeEdgePixels(TOP_LEFT_EDIT.crop, 3000)).toBe(12_000);
});
