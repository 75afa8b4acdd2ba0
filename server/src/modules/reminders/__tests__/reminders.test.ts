import { beforeEach, describe, expect, it } from "vitest";
import {
  createAsset,
  createCheckedOutAsset,
  createMember,
  createOrganisation,
  createTransaction,
  getRelativeTime,
} from "../../../../test/factories.ts";
import {
  createReservation,
  fetchReservations,
  getRelativeRange,
  listReminders,
  postCancellation,
  runJobsAfter,
  runWithoutSmtp,
} from "../../../../test/reservation-factories.ts";

let admin;
let member;

beforeEach(async () => {
  ({ admin } = await createOrganisation({ timeZone: "America/Vancouver" }));
  member = await createMember(admin);
  // Sends the invite, so that the outbox starts empty.
  await runJobsAfter(0);
});

describe("the reservation reminder", () => {
  async function reserveAsset(name, startHourOffset = 23) {
    return createReservation(
      member,
      await createAsset(admin, { name }),
      getRelativeRange(startHourOffset, 48),
    );
  }

  it("acceptance check 8: a reservation that starts in 23 h gets one email and reminderSentAt", async () => {
    await reserveAsset("Hammer drill", 23);

    await runJobsAfter(0);
    await runJobsAfter(1);

    expect(listReminders(member)).toMatchObject([
      { subject: "Reservation reminder: Hammer drill" },
    ]);
    expect(await fetchReservations(member)).toMatchObject([{ reminderSentAt: expect.any(String) }]);
  });

  it.each([25, -1])("is not sent for a start in %i h", async (startHourOffset) => {
    await reserveAsset("Hammer drill", startHourOffset);

    await runJobsAfter(0);

    expect(listReminders(member)).toEqual([]);
  });

  it("covers all of the member's assets in one email", async () => {
    await reserveAsset("Hammer drill", 22);
    await reserveAsset("Ladder", 23);

    await runJobsAfter(0);

    const bothNames = expect.stringMatching(/Hammer drill.*Ladder/s);
    expect(listReminders(member)).toMatchObject([{ text: bothNames, html: bothNames }]);
  });

  it("is sent once by concurrent job runs", async () => {
    await reserveAsset("Hammer drill");

    await Promise.all([0, 0.1, 0.2, 0.3].map(runJobsAfter));

    expect(listReminders(member)).toHaveLength(1);
  });

  it("leaves reminderSentAt null while SMTP is down", async () => {
    await reserveAsset("Hammer drill");

    await runWithoutSmtp(() => runJobsAfter(0));

    expect(await fetchReservations(member)).toMatchObject([{ reminderSentAt: null }]);
  });

  it("is sent after an SMTP outage, without what was cancelled meanwhile", async () => {
    const cancelled = await reserveAsset("Hammer drill");
    await reserveAsset("Ladder");
    await runWithoutSmtp(() => runJobsAfter(0));
    await postCancellation(member, cancelled);

    await runJobsAfter(1);

    expect(listReminders(member)).toMatchObject([{ subject: "Reservation reminder: Ladder" }]);
  });

  it("is not sent when the reservation was cancelled during an SMTP outage", async () => {
    const reservation = await reserveAsset("Hammer drill");
    await runWithoutSmtp(() => runJobsAfter(0));
    await postCancellation(member, reservation);

    await runJobsAfter(1);

    expect(listReminders(member)).toEqual([]);
  });
});

describe("the overdue reminder", () => {
  function createDueAsset(dueAt = getRelativeTime(-1)) {
    return createCheckedOutAsset(admin, member, { dueAt });
  }

  it("is not sent before dueAt", async () => {
    await createDueAsset(getRelativeTime(1));

    await runJobsAfter(0);

    expect(listReminders(member)).toEqual([]);
  });

  it("is sent once for all of the holder's assets", async () => {
    await createDueAsset();
    await createDueAsset();

    await Promise.all([0, 0.1].map(runJobsAfter));
    await runJobsAfter(48);

    expect(listReminders(member)).toMatchObject([{ subject: "Overdue: Hammer drill and 1 more" }]);
  });

  it("is sent again for a new due date", async () => {
    const { id: assetId } = await createDueAsset();
    await runJobsAfter(0);
    await createTransaction(member, { assetId, type: "check_in" });
    await createTransaction(member, { assetId, type: "check_out", dueAt: getRelativeTime(1) });

    await runJobsAfter(2);

    expect(listReminders(member)).toHaveLength(2);
  });

  it("gives the time in the organisation's zone", async () => {
    await createDueAsset("2025-05-06T00:30:00Z");

    await runJobsAfter(0);

    expect(listReminders(member)[0].text).toMatch(/Due Mon,? 5 May, 5:30\spm/);
  });

  it("is not sent when the asset was returned during an SMTP outage", async () => {
    const { id: assetId } = await createDueAsset();
    await runWithoutSmtp(() => runJobsAfter(0));
    await createTransaction(member, { assetId, type: "check_in" });

    await runJobsAfter(1);

    expect(listReminders(member)).toEqual([]);
  });
});
