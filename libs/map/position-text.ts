import type { Position } from "@domain/positions";
import type { DateFormatter } from "@/libs/dates/date-formatter";

/** "Tracker, 2 min ago" or "Scanned 3 h ago" */
export function describePosition({ source, at }: Position, dates: DateFormatter): string {
  return `${source === "tracker" ? "Tracker," : "Scanned"} ${dates.formatAge(at)}`;
}

/** Not localised: map apps read a decimal point. Five decimals are about one metre. */
export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
