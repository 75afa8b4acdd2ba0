import { eq, type SQL } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { getFirstRow, matchRow } from "../../db/rows.ts";
import { members, users } from "../../db/schema/members.ts";
import type { Dependencies } from "../../dependencies.ts";
import { getCalendarDate, getClockTime, getInstant } from "../../domain/calendar-dates.ts";
import { NotFoundError } from "../../http/errors.ts";
import { enqueueReminder } from "../emails/outbox.ts";
import { getMember } from "../members/queries.ts";
import { listRecipients } from "../reminders/recipients.ts";
import type { MemberAuth } from "../sessions/auth.ts";
import type { DigestSettings } from "./schemas.ts";

const DIGEST_TIME = "07:00";
// A server that was down all morning skips that day's digest.
const LATEST_DIGEST_TIME = "12:00";

export async function enqueueDigests({ db }: Dependencies, now: Date): Promise<void> {
  for (const admin of await listRecipients(db, eq(members.role, "admin"))) {
    const { timeZone, joinedAt } = admin;
    const clockTime = getClockTime(now, timeZone);
    if (clockTime < DIGEST_TIME || clockTime >= LATEST_DIGEST_TIME) continue;

    const scheduledAt = getInstant(getCalendarDate(now, timeZone), DIGEST_TIME, timeZone);
    if (joinedAt < scheduledAt) await enqueueReminder(db, "digest", admin, scheduledAt);
  }
}

async function matchUser(db: Executor, { orgId, memberId }: MemberAuth): Promise<SQL | undefined> {
  const { authUserId } = await getMember(db, orgId, memberId);
  if (!authUserId) throw new NotFoundError("user of member", memberId);
  return matchRow(users, orgId, authUserId);
}

export async function getDigestSettings(db: Executor, auth: MemberAuth): Promise<DigestSettings> {
  const condition = await matchUser(db, auth);
  return getFirstRow(
    await db.select({ isEnabled: users.isDigestEnabled }).from(users).where(condition),
  );
}

export async function updateDigestSettings(
  db: Executor,
  auth: MemberAuth,
  settings: DigestSettings,
): Promise<DigestSettings> {
  const condition = await matchUser(db, auth);
  await db.update(users).set({ isDigestEnabled: settings.isEnabled }).where(condition);
  return settings;
}
