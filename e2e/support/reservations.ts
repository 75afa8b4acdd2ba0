import { callApi } from "./api";

/** Returns the range between two offsets from now, in hours. */
export function getRelativeRange(startHourOffset, endHourOffset) {
  const [startAt, endAt] = [startHourOffset, endHourOffset].map((hourOffset) =>
    new Date(Date.now() + hourOffset * 3_600_000).toISOString(),
  );
  return { startAt, endAt };
}

export function createReservations(session, assets, range) {
  return callApi(session, "POST", "/reservations", {
    assetIds: assets.map(({ id }) => id),
    ...range,
  });
}
