import { defineRoute } from "../../http/route.ts";
import { organisationSchema } from "../organisations/schemas.ts";
import { updateOrganisation } from "../organisations/service.ts";
import { getBearerToken } from "../sessions/auth.ts";
import { billingStatusSchema, planBodySchema } from "./schemas.ts";
import { assertBillingSecret, getBillingStatus } from "./service.ts";

export const billingRoutes = [
  defineRoute({
    method: "get",
    path: "/billing",
    summary: "Get the recorded plan and the address of the hosted checkout",
    access: ["admin"],
    response: billingStatusSchema,
    handle: ({ auth }, dependencies) => getBillingStatus(dependencies, auth.orgId),
  }),
  defineRoute({
    method: "post",
    path: "/billing/plan",
    summary: "Record an organisation's plan, with BILLING_SECRET as the Bearer token",
    access: "public",
    authenticate: async (request, { config }) =>
      assertBillingSecret(config, getBearerToken(request)),
    isEnabled: (config) => config.BILLING_SECRET !== undefined,
    body: planBodySchema,
    response: organisationSchema,
    handle: ({ body: { orgId, ...fields } }, dependencies) =>
      updateOrganisation(dependencies, orgId, fields),
  }),
];
