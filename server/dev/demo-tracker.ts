export const DEMO_INGEST_KEY = "development-only-ingest-key";

/** The tracker on the demo shop's thermal camera. */
export const DEMO_DEVICE_ID = "TRK-40211";
export const DEMO_TRACKER_POSITION = { lat: 43.739, lng: -79.372 };
