import { createTransport, type Transporter } from "nodemailer";
import type { Logger } from "pino";
import type { Config } from "./config.ts";
import { connectDatabase, type Database } from "./db/database.ts";
import { ChangePublisher } from "./modules/realtime/change-publisher.ts";

const SMTP_TIMEOUT_MS = 15_000;

export interface Dependencies {
  config: Config;
  logger: Logger;
  db: Database;
  mailer: Transporter;
  changes: ChangePublisher;
}

export function createDependencies(config: Config, logger: Logger): Dependencies {
  const db = connectDatabase(config.DATABASE_URL, logger);
  const mailer = createTransport(
    { url: config.SMTP_URL, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from: config.MAIL_FROM },
  );
  return { config, logger, db, mailer, changes: new ChangePublisher(db, logger) };
}

export async function closeDependencies({ db, mailer, changes }: Dependencies): Promise<void> {
  await changes.flush();
  mailer.close();
  await db.$client.end();
}
