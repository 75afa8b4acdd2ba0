import { defineRoute } from "../../http/route.ts";
import { sessionSchema } from "../sessions/schemas.ts";
import { resetPassword, sendResetCode } from "./password-reset.ts";
import {
  loginBodySchema,
  passwordResetBodySchema,
  resetRequestBodySchema,
  signupBodySchema,
} from "./schemas.ts";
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
    handle: ({ body, request }, dependencies) => signUp(dependencies, body, request.ip),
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
  defineRoute({
    method: "post",
    path: "/auth/reset-code",
    summary: "Email a password reset code, if the email has an account",
    access: "public",
    body: resetRequestBodySchema,
    handle: ({ body, request }, dependencies) =>
      sendResetCode(dependencies, body.email, request.ip),
  }),
  defineRoute({
    method: "post",
    path: "/auth/reset-password",
    summary: "Set a new password with a reset code, and sign in",
    access: "public",
    body: passwordResetBodySchema,
    response: sessionSchema,
    handle: ({ body, request }, dependencies) => resetPassword(dependencies, body, request.ip),
  }),
];
