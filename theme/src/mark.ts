/** The Plimsoll mark: a circle crossed by a bar, as one stroked SVG path in a square view box. */
export const MARK = {
  viewBoxSize: 48,
  strokeWidth: 4,
  path: 'M12 24a12 12 0 1 0 24 0a12 12 0 1 0-24 0M6 24h36',
} as const;
