import type { Transporter } from "nodemailer";
import type { Message } from "./outbox.ts";

const SHUTDOWN_TIMEOUT_MS = 2000;

/** Resolves when SMTP accepts `message`. Once `signal` aborts, it waits `SHUTDOWN_TIMEOUT_MS` at most. */
export function sendMessage(
  mailer: Transporter,
  message: Message,
  signal?: AbortSignal,
): Promise<unknown> {
  const { recipient, subject, textBody, htmlBody } = message;
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const startTimeout = (): void => {
      setTimeout(reject, SHUTDOWN_TIMEOUT_MS, signal?.reason).unref();
    };
    signal?.addEventListener("abort", startTimeout);
    void mailer
      .sendMail({ to: recipient, subject, text: textBody, html: htmlBody })
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", startTimeout));
  });
}

/** True when the server refused this message's address or content, so other messages may still pass. */
export function isMessageRejection(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    (error.code === "EENVELOPE" || error.code === "EMESSAGE")
  );
}
