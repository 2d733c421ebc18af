export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Edges as fractions of the image's size, from its top left corner. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `crop` applies to the image after `quarterTurns` (0 to 3) clockwise rotations. */
export interface ImageEdit {
  quarterTurns: number;
  crop: Crop;
}

export const IDENTITY_EDIT: ImageEdit = { quarterTurns: 0, crop: { left: 0, top: 0, right: 1, bottom: 1 } };

const MIN_CROP_FRACTION = 0.2;
const CORNER_EDGES = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;

export type Corner = keyof typeof CORNER_EDGES;
export const CORNERS: Corner[] = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

export function getCornerPosition(crop: Crop, corner: Corner): Point {
  const [xEdge, yEdge] = CORNER_EDGES[corner];
  return { x: crop[xEdge], y: crop[yEdge] };
}

function clampEdge(crop: Crop, edge: keyof Crop, value: number): number {
  const { min, max } = {
    left: { min: 0, max: crop.right - MIN_CROP_FRACTION },
    top: { min: 0, max: crop.bottom - MIN_CROP_FRACTION },
    right: { min: crop.left + MIN_CROP_FRACTION, max: 1 },
    bottom: { min: crop.top + MIN_CROP_FRACTION, max: 1 },
  }[edge];
  return Math.max(min, Math.min(max, value));
}

/** The corner stops at the image's border and before the opposite corner. */
export function moveCorner(crop: Crop, corner: Corner, { x, y }: Point): Crop {
  const [xEdge, yEdge] = CORNER_EDGES[corner];
  return {
    ...crop,
    [xEdge]: clampEdge(crop, xEdge, crop[xEdge] + x),
    [yEdge]: clampEdge(crop, yEdge, crop[yEdge] + y),
  };
}

/** Adds a clockwise quarter turn and keeps the same part of the image selected. */
export function rotateEdit({ quarterTurns, crop }: ImageEdit): ImageEdit {
  return {
    quarterTurns: (quarterTurns + 1) % 4,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** The largest whole-pixel size with the aspect ratio of `size` inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Never enlarges. */
export function limitSize(size: Size, maxEdgePixels: number): Size {
  return fitSize(size, {
    width: Math.min(size.width, maxEdgePixels),
    height: Math.min(size.height, maxEdgePixels),
  });
}

/** The pixels that `edit` selects in the unrotated source image. */
export function getSourceRect(
  edit: ImageEdit,
  sourceSize: Size,
): Size & { originX: number; originY: number } {
  // Completing the full turn maps the crop back to the source's orientation.
  if (edit.quarterTurns !== 0) return getSourceRect(rotateEdit(edit), sourceSize);
  const { left, top, right, bottom } = edit.crop;
  const originX = Math.round(left * sourceSize.width);
  const originY = Math.round(top * sourceSize.height);
  return {
    originX,
    originY,
    width: Math.round(right * sourceSize.width) - originX,
    height: Math.round(bottom * sourceSize.height) - originY,
  };
}

/** A source edge length at which `crop` still spans `maxEdgePixels`, whatever the source's aspect ratio. */
export function getDecodeEdgePixels({ left, top, right, bottom }: Crop, maxEdgePixels: number): number {
  return Math.ceil(maxEdgePixels / Math.min(right - left, bottom - top));
}
