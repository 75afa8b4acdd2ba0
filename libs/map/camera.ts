import type { TimedCoordinates } from "@domain/positions";

export type LatLng = Pick<TimedCoordinates, "lat" | "lng">;

/** The centre of the view. At `zoom` 0 the world is `TILE_SIZE` points wide, and each level doubles it. */
export interface MapCamera extends LatLng {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Across the antimeridian, `west` or `east` is outside ±180. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const TILE_SIZE = 256;
const MAX_LATITUDE = 85;
const FIT_MARGIN = 44;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The Web Mercator projection, with the origin at latitude 0 and longitude 0. */
export function projectPosition({ lat, lng }: LatLng, zoom: number): Point {
  const pointsPerRadian = (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: pointsPerRadian * lng * RADIANS_PER_DEGREE,
    y: -pointsPerRadian * Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): LatLng {
  const radiansPerPoint = (2 * Math.PI) / (TILE_SIZE * 2 ** zoom);
  return {
    lat: Math.atan(Math.sinh(-y * radiansPerPoint)) / RADIANS_PER_DEGREE,
    lng: (x * radiansPerPoint) / RADIANS_PER_DEGREE,
  };
}

/** Shifts the longitude by whole turns to within 180° of `referenceLng`. */
export function unwrapPosition({ lat, lng }: LatLng, referenceLng: number): LatLng {
  return { lat, lng: lng - 360 * Math.round((lng - referenceLng) / 360) };
}

export function getBounds(camera: MapCamera, { width, height }: Size): Bounds {
  const { x, y } = projectPosition(camera, camera.zoom);
  const southWest = unprojectPoint({ x: x - width / 2, y: y + height / 2 }, camera.zoom);
  const northEast = unprojectPoint({ x: x + width / 2, y: y - height / 2 }, camera.zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

function getRange(values: number[]): { centre: number; span: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { centre: (min + max) / 2, span: max - min };
}

/** Returns the closest camera that shows every position, within the zoom limits. */
export function fitCamera(
  positions: LatLng[],
  size: Size,
  { minZoom = 1, maxZoom = 16 } = {},
): MapCamera {
  const [reference] = positions;
  if (!reference) return { lat: 0, lng: 0, zoom: minZoom };

  const points = positions.map((position) =>
    projectPosition(unwrapPosition(position, reference.lng), 0),
  );
  const xRange = getRange(points.map(({ x }) => x));
  const yRange = getRange(points.map(({ y }) => y));
  const scale = Math.min(
    Math.max(1, size.width - 2 * FIT_MARGIN) / xRange.span,
    Math.max(1, size.height - 2 * FIT_MARGIN) / yRange.span,
  );
  const centre = unprojectPoint({ x: xRange.centre, y: yRange.centre }, 0);
  return {
    ...unwrapPosition(centre, 0),
    zoom: Math.max(minZoom, Math.min(maxZoom, Math.log2(scale))),
  };
}
