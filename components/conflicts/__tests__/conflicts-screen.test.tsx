import { screen } from "@testing-library/react-native";
import { admin, buildCheckedOutAsset, getRelativeTime, member } from "@/test/builders";
import { buildErrorResponse } from "@/test/fake-api";
import { pressButton, renderApp } from "@/test/render-app";

const asset = buildCheckedOutAsset(admin);

function buildCheckOut(memberId, fields) {
  return {
    type: "check_out",
    actorId: memberId,
    toMemberId: memberId,
    at: getRelativeTime(-1),
    conflict: null,
    ...fields,
  };
}

function renderConflict({
  actorId = member.id,
  code = "invalid_transition",
  isReturned = false,
  response = {},
} = {}) {
  const conflict = {
    id: "conflict-id",
    assetId: asset.id,
    isReturned,
    transaction: buildCheckOut(actorId, {
      conflict: { code, assetStatus: "checked_out", holderId: admin.id },
    }),
    custodyTransaction: buildCheckOut(admin.id),
  };
  return renderApp({
    url: "/admin/conflicts",
    assets: [asset],
    handlers: {
      "GET /conflicts": () => ({ items: [conflict], cursor: null, totalCount: 1 }),
      "PATCH /conflicts/conflict-id": () => response,
    },
  });
}

it("shows both sides", async () => {
  await renderConflict();

  expect(screen.getByText("Sam K. checked out")).toBeOnTheScreen();
  expect(screen.getByText("Priya N. tried to check out")).toBeOnTheScreen();
});

it("dismisses a conflict", async () => {
  const app = await renderConflict();

  await pressButton("Dismiss");

  expect(app.listRequests("PATCH /conflicts/conflict-id")).toMatchObject([
    { body: { status: "dismissed" } },
  ]);
});

it("says why a returned asset cannot be given", async () => {
  await renderConflict({ isReturned: true });

  expect(screen.getByText(/Priya N. has since returned it/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Give to/ })).toBeNull();
});

it("lets the admin name the member after a wrong PIN", async () => {
  const app = await renderConflict({ actorId: null, code: "invalid_pin" });

  await pressButton(/Who took it/);
  await pressButton(/Priya Nair/);
  await pressButton("Give to Priya N.");

  expect(app.listRequests("PATCH /conflicts/conflict-id")).toMatchObject([
    { body: { status: "reassigned", toMemberId: member.id } },
  ]);
});

it("says so when another admin was faster", async () => {
  await renderConflict({ response: buildErrorResponse(409, "conflict_settled") });

  await pressButton("Give to Priya N.");

  expect(screen.getByText("Another admin has already settled this.")).toBeOnTheScreen();
});
