import { resolveLayout } from "../layouts";

it.each([
  { layoutId: null, regionCode: "CA", expected: "Avery 5160" },
  { layoutId: null, regionCode: "DE", expected: "Avery L7160" },
  { layoutId: "unknown", regionCode: "US", expected: "Avery 5160" },
  { layoutId: "dymo-30252", regionCode: "US", expected: "Dymo 30252" },
])("resolves $layoutId in $regionCode to $expected", ({ layoutId, regionCode, expected }) => {
  expect(resolveLayout(layoutId, regionCode).name).toBe(expected);
});
