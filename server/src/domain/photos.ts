/** The longer side of a stored photo, in pixels. */
export const MAX_PHOTO_DIMENSION = 1600;

/** The shorter side of a thumbnail, in pixels: the largest tile, 88 points, at three pixels a point. */
export const THUMBNAIL_DIMENSION = 264;
