export interface TimedCoordinates {
  lat: number;
  lng: number;
  at: string;
}

export const POSITION_SOURCES = ["scan", "tracker"] as const;

export interface Position extends TimedCoordinates {
  source: (typeof POSITION_SOURCES)[number];
}

export interface ScanLocation {
  lastLat: number | null;
  lastLng: number | null;
  lastLocAt: string | null;
}

export function getScanPosition({ lastLat, lastLng, lastLocAt }: ScanLocation): Position | null {
  if (lastLat === null || lastLng === null || lastLocAt === null) return null;
  return { lat: lastLat, lng: lastLng, at: lastLocAt, source: "scan" };
}

/** Returns the newer of the last scan position and the tracker position. */
export function getLatestPosition(
  location: ScanLocation,
  tracker: TimedCoordinates | null,
): Position | null {
  const scan = getScanPosition(location);
  if (!tracker || (scan && scan.at >= tracker.at)) return scan;
  return { lat: tracker.lat, lng: tracker.lng, at: tracker.at, source: "tracker" };
}
