/** Development values for the required configuration. The process environment overrides them. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: "postgres://postgres:postgres@localhost:5432/pegboard_dev",
  AUTH_SECRET: "development-only-auth-secret-0123456789",
  PIN_SECRET: "development-only-pin-secret-0123456789",
  BILLING_SECRET: "development-only-billing-secret-0123456789",
  MAIL_FROM: "Pegboard <pegboard@example.com>",
};

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEV_ENVIRONMENT.DATABASE_URL;
}
