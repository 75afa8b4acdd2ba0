import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { beforeEach, expect, it } from "vitest";
import { createOrganisation, generateEmail } from "../../../../test/factories.ts";
import { runJobsAfter, runWithoutSmtp } from "../../../../test/reservation-factories.ts";
import { testServer } from "../../../../test/test-server.ts";
import { emailOutbox } from "../../../db/schema/email-outbox.ts";
import { enqueueEmail } from "../outbox.ts";

let orgId;
let recipient;

beforeEach(async () => {
  ({ orgId } = await createOrganisation());
  recipient = generateEmail();
});

function enqueueTestEmail(fields = {}) {
  const content = { subject: "Subject", heading: "Heading", paragraphs: [] };
  return enqueueEmail(testServer.db, {
    orgId,
    recipient,
    deduplicationKey: randomUUID(),
    ...content,
    ...fields,
  });
}

function listReceivedEmails() {
  return testServer.emails.filter(({ recipients }) => recipients.includes(recipient));
}

it("sends one email per deduplicationKey", async () => {
  await enqueueTestEmail({ deduplicationKey: "key" });
  await runJobsAfter(0);
  await enqueueTestEmail({ deduplicationKey: "key" });
  await runJobsAfter(0);

  expect(listReceivedEmails()).toHaveLength(1);
});

it("clears a sent email from the outbox", async () => {
  await enqueueTestEmail({ code: "SECRET" });

  await runJobsAfter(0);

  expect(
    await testServer.db.select().from(emailOutbox).where(eq(emailOutbox.orgId, orgId)),
  ).toMatchObject([{ recipient: "", subject: "", textBody: "", htmlBody: "" }]);
});

it("retries a failed email only after its backoff", async () => {
  await enqueueTestEmail();
  await runWithoutSmtp(() => runJobsAfter(1));

  await runJobsAfter(0.9);
  expect(listReceivedEmails()).toHaveLength(0);

  await runJobsAfter(1.1);
  expect(listReceivedEmails()).toHaveLength(1);
});

it("keeps markup in every field as text", async () => {
  const text = '"><img src=x>';
  await enqueueTestEmail({
    subject: text,
    heading: text,
    paragraphs: [text],
    code: text,
    link: { label: text, url: text },
    items: [{ title: text, detail: text }],
    footer: text,
  });

  await runJobsAfter(0);

  expect(listReceivedEmails()).toMatchObject([
    { text: expect.stringContaining(text), html: expect.not.stringContaining("<img") },
  ]);
});

it("keeps a line break in the subject from starting a header", async () => {
  await enqueueTestEmail({ subject: "Drill\r\nBcc: other@example.com" });

  await runJobsAfter(0);

  expect(listReceivedEmails()).toMatchObject([
    { recipients: [recipient], subject: "Drill Bcc: other@example.com" },
  ]);
});
