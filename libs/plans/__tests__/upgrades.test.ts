import { suggestUpgrade } from "../upgrades";

it.each([
  ["free", 3, "shop"],
  ["free", 250, "pro"],
  ["shop", 1000, "unlimited"],
  ["unlimited", 3, undefined],
])("on %s with %i assets, suggests %s", (plan, assetCount, expectedTier) => {
  expect(suggestUpgrade(plan, assetCount)).toBe(expectedTier);
});
