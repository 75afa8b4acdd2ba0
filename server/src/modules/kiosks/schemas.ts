import { z } from "zod";
import { idSchema, nameSchema, timestampSchema } from "../../http/schemas.ts";
import { pinSchema } from "../members/schemas.ts";

export const kioskSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable().describe("When the kiosk last sent a PIN."),
  })
  .meta({ id: "Kiosk" });
export type Kiosk = z.output<typeof kioskSchema>;

export const kioskMemberSchema = z
  .object({ id: idSchema, displayName: z.string() })
  .meta({ id: "KioskMember" });
export type KioskMember = z.output<typeof kioskMemberSchema>;

export const kioskBodySchema = z.object({ name: nameSchema });

export const identifyBodySchema = z.object({ kioskPin: pinSchema });
