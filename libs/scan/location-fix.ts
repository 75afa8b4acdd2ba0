import * as Location from "expo-location";
import type { Coordinates } from "@/libs/sync/queued-action";

const FIX_TIMEOUT_MS = 3000;
const MAX_FIX_AGE_MS = 120_000;

/** Five decimals are about one metre. Further digits are noise that every sync would carry. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

async function readCoordinates(): Promise<Coordinates | null> {
  let permission = await Location.getForegroundPermissionsAsync();
  if (permission.status === "undetermined")
    permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return null;

  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
}

/** A search for the device's position, and a bounded wait for its result. */
export class LocationFix {
  private result: Promise<Coordinates | null> = Promise.resolve(null);
  private startedAtMs = 0;

  startSearch(): void {
    this.startedAtMs = Date.now();
    // Disabled location services reject, and mean an action without coordinates.
    this.result = readCoordinates().catch(() => null);
  }

  /** Resolves with null when there is no position within `FIX_TIMEOUT_MS`. */
  waitForCoordinates(): Promise<Coordinates | null> {
    if (Date.now() - this.startedAtMs > MAX_FIX_AGE_MS) this.startSearch();
    const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS));
    return Promise.race([this.result, timeout]);
  }
}
