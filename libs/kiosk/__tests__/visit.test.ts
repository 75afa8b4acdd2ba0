import { admin, buildAsset, buildCheckedOutAsset, member } from "@/test/builders";
import { buildScan, buildVisit } from "@/test/kiosk-builders";
import { addDamage, addScan, inferIntent, setIntent } from "../visit";
import { createVisitDrafts } from "../visit-drafts";

const available = buildAsset();
const heldByMember = buildCheckedOutAsset(member);
const heldByAdmin = buildCheckedOutAsset(admin);
const reservedByAdmin = { currentReservation: { memberId: admin.id } };

function listRequests(visit) {
  return createVisitDrafts(visit).map(({ request }) => request);
}

describe("inferIntent", () => {
  it.each([
    ["an available asset", "take", buildScan(available)],
    ["the member's own asset", "return", buildScan(heldByMember)],
    ["another member's asset", "undecided", buildScan(heldByAdmin)],
    ["another member's damaged asset", "return", buildScan({ ...heldByAdmin, status: "damaged" })],
    [
      "a held asset that another member reserved",
      "return",
      buildScan(heldByAdmin, reservedByAdmin),
    ],
    ["an asset that another member reserved", "none", buildScan(available, reservedByAdmin)],
    ["a damaged asset", "none", buildScan(buildAsset({ status: "damaged" }))],
    ["a retired asset", "none", buildScan(buildAsset({ status: "retired" }))],
    ["an unregistered code", "none", buildScan(available, { asset: undefined })],
  ])("maps %s to %s", (_description, expectedIntent, scan) => {
    expect(inferIntent(scan, member)).toBe(expectedIntent);
  });

  it.each([
    ["a held asset", "undecided", buildScan(heldByMember)],
    [
      "an unsent check-out without a holder",
      "undecided",
      buildScan({ ...heldByMember, holderId: null }),
    ],
    ["a reserved asset", "take", buildScan(available, reservedByAdmin)],
  ])("with an unchecked PIN, maps %s to %s", (_description, expectedIntent, scan) => {
    expect(inferIntent(scan, null)).toBe(expectedIntent);
  });

  it("gives an admin no right to another member's reservation", () => {
    const scan = buildScan(available, { currentReservation: { memberId: member.id } });

    expect(inferIntent(scan, admin)).toBe("none");
  });
});

describe("createVisitDrafts", () => {
  it("keeps the order and the time of the scans", () => {
    const scans = [
      buildScan(available, { scannedAt: "2026-03-02T14:00:00.000Z" }),
      buildScan(heldByMember, { scannedAt: "2026-03-02T14:00:05.000Z" }),
    ];

    expect(listRequests(scans.reduce(addScan, buildVisit()))).toMatchObject([
      { type: "check_out", at: "2026-03-02T14:00:00.000Z" },
      { type: "check_in", at: "2026-03-02T14:00:05.000Z" },
    ]);
  });

  it("records Take as a check-in and a check-out that expects it", () => {
    const visit = addScan(buildVisit(), buildScan(heldByAdmin));

    const requests = listRequests(setIntent(visit, heldByAdmin.tagCode, "take"));

    expect(requests).toMatchObject([
      { type: "check_in", expectedCustodyId: heldByAdmin.custodyId },
      { type: "check_out", expectedCustodyId: requests[0].clientId, toMemberId: member.id },
    ]);
  });

  it("records an unanswered question as a check-in", () => {
    const visit = addScan(buildVisit(), buildScan(heldByAdmin));

    expect(listRequests(visit)).toMatchObject([{ type: "check_in" }]);
  });

  it("ends the due date with its day in the organisation's time zone", () => {
    const visit = addScan(buildVisit({ dueDate: "2026-03-03" }), buildScan(available));

    expect(listRequests(visit)[0].dueAt).toBe("2026-03-04T04:59:59.999Z");
  });

  it("keeps the due date before the next reservation", () => {
    const reservation = {
      memberId: admin.id,
      status: "active",
      startAt: "2026-03-03T12:00:00.000Z",
    };
    const scan = buildScan(available, { reservations: [reservation] });

    expect(listRequests(addScan(buildVisit(), scan))[0].dueAt).toBe("2026-03-03T11:59:59.999Z");
  });
});

describe("addScan", () => {
  it("keeps the member's answer when the asset is scanned again", () => {
    const scan = buildScan(heldByAdmin);
    const visit = setIntent(addScan(buildVisit(), scan), scan.tagCode, "take");

    expect(addScan(visit, scan).entries).toMatchObject([{ intent: "take" }]);
  });

  it("does not check out an asset that was reported as damaged in the visit", () => {
    const visit = addDamage(buildVisit(), buildScan(available), "Cracked");

    expect(listRequests(addScan(visit, buildScan(available)))).toMatchObject([{ type: "damage" }]);
  });
});

describe("addDamage", () => {
  it("records the damage before the return", () => {
    const scan = buildScan(heldByMember);

    const visit = addDamage(addScan(buildVisit(), scan), scan, "Cracked");

    expect(listRequests(visit)).toMatchObject([
      { type: "damage", notes: "Cracked" },
      { type: "check_in" },
    ]);
  });

  it("cancels the asset's check-out", () => {
    const scan = buildScan(available);

    const visit = addDamage(addScan(buildVisit(), scan), scan, "Cracked");

    expect(listRequests(visit)).toMatchObject([{ type: "damage" }]);
  });

  it("leaves an asset that was not scanned with its holder", () => {
    const visit = addDamage(buildVisit(), buildScan(heldByAdmin), "Cracked");

    expect(listRequests(visit)).toMatchObject([{ type: "damage" }]);
  });
});
