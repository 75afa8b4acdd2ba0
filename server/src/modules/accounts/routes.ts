import { defineRoute } from "../../http/route.ts";
import { passwordBodySchema } from "../auth/schemas.ts";
import { generatedPinSchema, memberSchema } from "../members/schemas.ts";
import { updateMember } from "../members/service.ts";
import { accountChangesSchema, passwordChangeBodySchema } from "./schemas.ts";
import { changePassword, deleteAccount, regeneratePin } from "./service.ts";

export const accountRoutes = [
  defineRoute({
    method: "patch",
    path: "/account",
    summary: "Change the caller's name",
    access: ["admin", "member"],
    body: accountChangesSchema,
    response: memberSchema,
    handle: ({ auth, body }, dependencies) => updateMember(dependencies, auth, body),
  }),
  defineRoute({
    method: "post",
    path: "/account/password",
    summary: "Change the caller's password and end their other sessions",
    access: ["admin", "member"],
    body: passwordChangeBodySchema,
    handle: ({ auth, body }, dependencies) => changePassword(dependencies, auth, body),
  }),
  defineRoute({
    method: "post",
    path: "/account/pin",
    summary: "Replace the caller's PIN with a random one",
    access: ["admin", "member"],
    response: generatedPinSchema,
    handle: async ({ auth }, dependencies) => ({
      kioskPin: await regeneratePin(dependencies, auth),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/account/delete",
    summary: "Delete the caller's account and anonymise their history",
    access: ["admin", "member"],
    body: passwordBodySchema,
    handle: ({ auth, body }, dependencies) => deleteAccount(dependencies, auth, body.password),
  }),
];
