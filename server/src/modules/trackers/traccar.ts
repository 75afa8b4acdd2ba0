import { z } from "zod";
import { timestampSchema } from "../../http/schemas.ts";
import type { DevicePing } from "./pings.ts";
import { batteryPctSchema, deviceIdSchema, latitudeSchema, longitudeSchema } from "./schemas.ts";

/** The fields that are read from what Traccar posts when its `forward.type` is `json`. */
export const traccarBodySchema = z.object({
  // `position.deviceId` is Traccar's own row id, not the id that is printed on the device.
  device: z.object({ uniqueId: deviceIdSchema }),
  position: z.object({
    valid: z.boolean(),
    latitude: latitudeSchema,
    longitude: longitudeSchema,
    fixTime: timestampSchema,
    deviceTime: timestampSchema.nullish(),
    // `attributes.battery` is in volts, which give no percentage without the cell's discharge curve.
    attributes: z.object({ batteryLevel: z.unknown().optional().describe("Percent.") }).optional(),
  }),
});

/** A heartbeat repeats the last fix and its `fixTime`, with a new `deviceTime`. */
export function convertTraccarPosition({
  device,
  position,
}: z.output<typeof traccarBodySchema>): DevicePing {
  const { valid, latitude, longitude, fixTime, deviceTime, attributes } = position;
  return {
    deviceId: device.uniqueId,
    at: deviceTime ?? fixTime,
    fix: valid ? { lat: latitude, lng: longitude, at: fixTime } : null,
    // Traccar passes on whatever level the device sent. A bad one must not discard the fix.
    batteryPct: batteryPctSchema.safeParse(attributes?.batteryLevel).data ?? null,
  };
}
