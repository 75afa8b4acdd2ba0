import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface CapturedEmail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

export interface SmtpSink {
  port: number;
  url: string;
  stop: () => Promise<void>;
}

/** Starts an SMTP server on loopback that hands each email to `onEmail` and delivers none. */
export async function startSmtpSink(
  onEmail: (email: CapturedEmail) => void,
  requestedPort = 0,
): Promise<SmtpSink> {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        onEmail({
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          html: html || "",
        });
        callback();
      }, callback);
    },
  });
  server.on("error", (error) => console.warn(`SMTP sink connection failed: ${error.message}`));
  await new Promise<void>((resolve) => server.listen(requestedPort, "127.0.0.1", resolve));

  const { port } = server.server.address() as AddressInfo;
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
