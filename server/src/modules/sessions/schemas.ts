import { z } from "zod";
import { idSchema } from "../../http/schemas.ts";
import { memberSchema } from "../members/schemas.ts";
import { organisationSchema } from "../organisations/schemas.ts";

export const identitySchema = z
  .object({
    organisation: organisationSchema,
    member: z.union([memberSchema, z.null()]).describe("Null in a kiosk session."),
    kiosk: z
      .object({ id: idSchema, name: z.string() })
      .nullable()
      .describe("Null in a member session."),
  })
  .meta({ id: "Identity" });
export type Identity = z.output<typeof identitySchema>;

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), ...identitySchema.shape })
  .meta({ id: "Session" });
export type Session = z.output<typeof sessionSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });
