import { defineRoute } from "../../http/route.ts";
import { sessionSchema } from "../sessions/schemas.ts";
import { loginBodySchema, signupBodySchema } from "./schemas.ts";
import { logIn, signUp } from "./service.ts";

export const authRoutes = [
  defineRoute({
    method: "post",
    path: "/auth/signup",
    summary: "Create an organisation and its first admin",
    access: "public",
    body: signupBodySchema,
    status: 201,
    response: sessionSchema,
    handle: ({ body }, dependencies) => signUp(dependencies, body),
  }),
  defineRoute({
    method: "post",
    path: "/auth/login",
    summary: "Sign in with an email and a password",
    access: "public",
    body: loginBodySchema,
    response: sessionSchema,
    handle: ({ body, request }, dependencies) => logIn(dependencies, body, request.ip),
  }),
];
