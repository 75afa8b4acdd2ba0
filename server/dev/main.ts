import cors from "cors";
import express from "express";
import { parseConfig } from "../src/config.ts";
import { createDependencies } from "../src/dependencies.ts";
import { startProcess } from "../src/lifecycle.ts";
import { createLogger } from "../src/logger.ts";
import { DEV_ENVIRONMENT } from "./environment.ts";
import { startSmtpSink, type CapturedEmail } from "./smtp-sink.ts";

const emails: CapturedEmail[] = [];
const sink = await startSmtpSink((email) => {
  emails.push(email);
  console.log(`\nEmail to ${email.recipients.join(", ")}: ${email.subject}\n\n${email.text}\n`);
});
console.log(`SMTP sink at ${sink.url} prints emails here and delivers none.`);

// Listens on every interface, so that a phone on the same network reaches it.
const config = parseConfig({
  ...DEV_ENVIRONMENT,
  HOST: "0.0.0.0",
  LOG_LEVEL: "warn",
  SMTP_URL: sink.url,
  ...process.env,
});

const inboxRouter = express.Router().get("/dev/emails", (_request, response) => {
  response.json(emails);
});

// Only the browser preview, which runs on another origin, needs CORS.
const corsMiddleware = cors({ maxAge: 7200, exposedHeaders: "*" });

await startProcess(createDependencies(config, createLogger(config.LOG_LEVEL)), [
  corsMiddleware,
  inboxRouter,
]);
