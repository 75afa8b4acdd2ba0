import { defineRoute } from "../../http/route.ts";
import { createListSchema } from "../../http/schemas.ts";
import { passwordBodySchema } from "../auth/schemas.ts";
import { namedTimeZoneSchema, organisationChangesSchema, organisationSchema } from "./schemas.ts";
import { deleteOrganisation, updateOrganisation } from "./service.ts";
import { listTimeZones } from "./time-zones.ts";

export const organisationRoutes = [
  defineRoute({
    method: "patch",
    path: "/organisation",
    summary: "Change the organisation's name or time zone",
    access: ["admin"],
    body: organisationChangesSchema,
    response: organisationSchema,
    handle: ({ auth, body }, dependencies) => updateOrganisation(dependencies, auth.orgId, body),
  }),
  defineRoute({
    method: "post",
    path: "/organisation/delete",
    summary: "Delete the organisation and all of its data, as its last admin",
    access: ["admin"],
    body: passwordBodySchema,
    handle: ({ auth, body }, dependencies) => deleteOrganisation(dependencies, auth, body.password),
  }),
  defineRoute({
    method: "get",
    path: "/time-zones",
    summary: "List the IANA time zones",
    access: "public",
    response: createListSchema(namedTimeZoneSchema),
    handle: () => Promise.resolve({ items: listTimeZones(), cursor: null }),
  }),
];
