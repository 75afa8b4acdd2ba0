import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { buildAsset, buildSession, organisation } from "@/test/builders";
import { pressButton, renderApp } from "@/test/render-app";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

async function renderPlan({
  checkoutUrl = "https://pay.example/checkout?shop=1",
  assets = [],
} = {}) {
  const session = buildSession();
  const handlers = {
    "GET /billing": () => ({
      orgId: organisation.id,
      plan: session.organisation.plan,
      checkoutUrl,
    }),
  };
  return {
    ...(await renderApp({ url: "/admin/plan", session, assets, handlers })),
    recordProPlan() {
      session.organisation = { ...organisation, plan: "pro", assetLimit: 1000 };
    },
  };
}

it("does not count retired assets", async () => {
  await renderPlan({ assets: [buildAsset(), buildAsset({ status: "retired" })] });

  expect(screen.getByText("1 of 250")).toBeOnTheScreen();
});

it("opens the hosted checkout with orgId and plan", async () => {
  await renderPlan();

  await pressButton("Upgrade to Pro");

  expect(openBrowserAsync).toHaveBeenLastCalledWith(
    `https://pay.example/checkout?shop=1&orgId=${organisation.id}&plan=pro`,
  );
});

it("shows a purchase as pending until the server pushes the plan", async () => {
  const app = await renderPlan();
  await pressButton("Upgrade to Pro");
  expect(screen.getByText(/^Waiting for payment/)).toBeOnTheScreen();

  app.recordProPlan();
  await app.pushChange(["organisation"]);

  expect(screen.getByText(/^You are now on Pro/)).toBeOnTheScreen();
});

it("restores the plan that the server recorded", async () => {
  const app = await renderPlan();
  app.recordProPlan();

  await pressButton("Restore");

  expect(screen.getByRole("heading", { name: "Pro" })).toBeOnTheScreen();
});

it("refers to the operator when the server has no checkout", async () => {
  await renderPlan({ checkoutUrl: null });

  expect(screen.getByText(/operator of your Pegboard server changes plans/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Upgrade/ })).toBeNull();
});
