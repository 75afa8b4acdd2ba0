import { defineRoute } from "../../http/route.ts";
import { digestSettingsSchema } from "./schemas.ts";
import { getDigestSettings, updateDigestSettings } from "./service.ts";

export const digestRoutes = [
  defineRoute({
    method: "get",
    path: "/digest",
    summary: "Get whether the caller receives the morning digest",
    access: ["admin"],
    response: digestSettingsSchema,
    handle: ({ auth }, { db }) => getDigestSettings(db, auth),
  }),
  defineRoute({
    method: "put",
    path: "/digest",
    summary: "Turn the caller's morning digest on or off",
    access: ["admin"],
    body: digestSettingsSchema,
    response: digestSettingsSchema,
    handle: ({ auth, body }, { db }) => updateDigestSettings(db, auth, body),
  }),
];
