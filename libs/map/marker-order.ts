/** Keeps the markers of `previousMarkers` in their order, and puts new markers last. */
export function preserveMarkerOrder<Marker extends { key: string }>(
  markers: Marker[],
  previousMarkers: Marker[],
): Marker[] {
  const indexesByKey = new Map(previousMarkers.map(({ key }, index) => [key, index]));
  const getIndex = ({ key }: Marker): number => indexesByKey.get(key) ?? previousMarkers.length;
  return [...markers].sort((first, second) => getIndex(first) - getIndex(second));
}
