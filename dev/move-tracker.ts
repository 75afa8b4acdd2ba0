import { setInterval } from "node:timers/promises";
import { DEMO_DEVICE_ID, DEMO_INGEST_KEY, DEMO_TRACKER_POSITION } from "../server/dev/demo-tracker";

const PING_URL = `http://localhost:${Number(process.env.PORT ?? 3000)}/trackers/ping`;
const INGEST_KEY = process.env.INGEST_KEY ?? DEMO_INGEST_KEY;
const PING_INTERVAL_MS = 2000;
const STEP_RADIANS = Math.PI / 24;
const RADIUS_DEGREES = 0.015;

/** The route is a loop that starts at the seeded position. */
async function sendPing(angle: number): Promise<void> {
  const lat = DEMO_TRACKER_POSITION.lat + RADIUS_DEGREES * Math.sin(angle);
  const lng = DEMO_TRACKER_POSITION.lng + RADIUS_DEGREES * (Math.cos(angle) - 1);
  const response = await fetch(PING_URL, {
    method: "POST",
    headers: { Authorization: `Bearer ${INGEST_KEY}`, "Content-Type": "application/json" },
    body: JSON.stringify({ deviceId: DEMO_DEVICE_ID, lat, lng, at: new Date(), battery: 71 }),
  });
  if (!response.ok) throw new Error(`status ${response.status}, ${await response.text()}`);
  console.log(`${DEMO_DEVICE_ID} is at ${lat.toFixed(4)}, ${lng.toFixed(4)}`);
}

async function moveTracker(): Promise<void> {
  console.log("Moving the thermal camera. Watch the Map tab, and stop with Ctrl+C.");
  let angle = 0;
  for await (const step of setInterval(PING_INTERVAL_MS, STEP_RADIANS)) {
    angle += step;
    await sendPing(angle);
  }
}

moveTracker().catch((error: Error) => {
  console.error(`POST ${PING_URL} failed: ${error.message}`);
  console.error("Start `npm run dev` first. If the demo key was replaced, set INGEST_KEY.");
  process.exit(1);
});
