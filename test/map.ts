import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildAsset, getRelativeTime } from "./builders";
import { advanceTime } from "./render-app";

export function buildScannedAsset({ lat = 43.7, lng = -79.45, ...fields } = {}) {
  const at = getRelativeTime(-3.5);
  return buildAsset({
    lastLat: lat,
    lastLng: lng,
    lastLocAt: at,
    position: { lat, lng, at, source: "scan" },
    ...fields,
  });
}

export function buildTrackedAsset({ lat = 43.74, lng = -79.37, ...fields } = {}) {
  const report = { lat, lng, at: getRelativeTime(-1.5) };
  return buildScannedAsset({
    trackerId: "tracker-1",
    trackerReport: { ...report, batteryPct: 71 },
    position: { ...report, source: "tracker" },
    ...fields,
  });
}

/** A map mounts once its area has been measured, and Jest runs no layout. */
export async function reportMapLayout(testId) {
  const layout = { x: 0, y: 100, width: 390, height: 560 };
  await act(async () =>
    fireEvent(screen.getByTestId(testId), "layout", { nativeEvent: { layout } }),
  );
  await advanceTime();
}
