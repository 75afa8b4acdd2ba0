import { z } from "zod";
import { PLANS } from "./domain/plans.ts";

const secretSchema = z.string().min(32);

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  AUTH_SECRET: secretSchema,
  PIN_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DEFAULT_PLAN: z.enum(PLANS).default("free"),
  CHECKOUT_URL: z.url({ protocol: /^https?$/ }).optional(),
  BILLING_SECRET: secretSchema.optional(),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
});

export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

/** Validates the environment. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join(".")}: ${issue.message}`,
  );
  throw new ConfigError(["Invalid configuration:", ...problems].join("\n"));
}
