import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import {
  admin,
  buildAsset,
  buildMember,
  buildSession,
  getRelativeTime,
  member,
  organisation,
} from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { advanceTime, fillField, pressButton, renderApp } from "@/test/render-app";

const invite = {
  id: "invite-1",
  email: "ana@example.com",
  role: "member",
  memberId: null,
  expiresAt: getRelativeTime(48),
};

function renderMembers({ handlers = {}, ...options } = {}) {
  return renderApp({
    url: "/admin/members",
    handlers: {
      "GET /invites": () => ({ items: [invite], cursor: null }),
      "GET /members/suggested-pin": () => ({ kioskPin: "0042" }),
      ...handlers,
    },
    ...options,
  });
}

it("leads to the plan from the free plan's member limit", async () => {
  const app = await renderMembers({
    session: { ...buildSession(), organisation: { ...organisation, plan: "free", memberLimit: 3 } },
    members: [admin, member, buildMember()],
  });

  await pressButton("Upgrade");

  expect(app.getPathname()).toBe("/admin/plan");
});

it("shares the link of a resent invite", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await renderMembers({
    handlers: {
      "POST /invites/invite-1/resend": () => ({ ...invite, inviteCode: "AAAA-BBBB-CCCC" }),
    },
  });

  await pressButton(/ana@example.com/);
  await pressButton("Resend");
  await pressButton("Share link");

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("pegboard://join?code=AAAA-BBBB-CCCC"),
  });
});

it("adds a member with the suggested PIN", async () => {
  const app = await renderMembers({ url: "/member-form" });

  await fillField("Name", "Mei Tanaka");
  await pressButton("Save");

  expect(app.listRequests("POST /members")).toMatchObject([
    { body: { displayName: "Mei Tanaka", kioskPin: "0042" } },
  ]);
});

it("keeps a PIN that was typed before the suggestion arrived", async () => {
  let resolveSuggestion;
  const suggestion = new Promise((resolve) => (resolveSuggestion = resolve));
  await renderMembers({
    url: `/pin-form?memberId=${member.id}`,
    handlers: { "GET /members/suggested-pin": () => suggestion },
  });
  await fillField("New PIN", "7305");

  resolveSuggestion({ kioskPin: "0042" });
  await advanceTime();

  expect(screen.getByLabelText("New PIN")).toHaveDisplayValue("7305");
});

it.each([
  ["12", "Use 4 to 6 digits"],
  ["4821", "Another member has this PIN. Choose a different one."],
])("explains why the PIN %s is refused", async (pin, expectedMessage) => {
  const handlers = {
    "POST /members": () => buildErrorResponse(409, "pin_taken", { field: "kioskPin" }),
  };
  await renderMembers({ url: "/member-form", handlers });
  await fillField("Name", "Mei Tanaka");

  await fillField("Kiosk PIN (optional)", pin);
  await pressButton("Save");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it("hands off everything that a deactivated member holds", async () => {
  const luc = buildMember({ active: false });
  const heldAssets = ["Drill", "Ladder"].map((name) =>
    buildAsset({ name, status: "checked_out", holderId: luc.id }),
  );
  const app = await renderMembers({
    url: `/admin/members/${luc.id}`,
    members: [admin, member, luc],
    assets: heldAssets,
    handlers: {
      "POST /transactions": ({ body }) => ({
        ...body,
        asset: heldAssets.find(({ id }) => id === body.assetId),
      }),
    },
  });

  await pressButton("Check in or hand off all");
  await pressButton("Hand off 2");
  await pressButton(/Priya Nair/);

  expect(app.listRequests("POST /transactions")).toMatchObject(
    heldAssets.map(({ id }) => ({ body: { type: "handoff", assetId: id, toMemberId: member.id } })),
  );
});
