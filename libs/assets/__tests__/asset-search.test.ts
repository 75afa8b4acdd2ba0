import { buildAsset, buildCheckedOutAsset, member } from "@/test/builders";
import { restoreNameOrder } from "../asset-order";
import { AssetSearch } from "../asset-search";

const assets = [
  buildAsset({ name: "Hammer drill", tagCode: "PB-7K4M2Q" }),
  buildAsset({ name: "Core drill", serial: "SN-00412" }),
  buildCheckedOutAsset(member, { name: "Échelle", category: "Ladders" }),
];

it.each([
  ["words in any order", "drill ham", ["Hammer drill"]],
  ["part of a tag", "7k4m", ["Hammer drill"]],
  ["a serial", "sn-00412", ["Core drill"]],
  ["a holder", "priya", ["Échelle"]],
  ["a name without its accent", "echelle", ["Échelle"]],
  ["a wrong first letter", "jammer", ["Hammer drill"]],
  ["swapped letters", "dirll", ["Hammer drill", "Core drill"]],
  ["nothing for a serial with one wrong digit", "sn-00413", []],
])("finds %s", (_name, query, expectedNames) => {
  const matches = new AssetSearch(assets, [member]).findAssets(query);

  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});

it("sorts numbers in names by value", () => {
  const sorted = restoreNameOrder([
    buildAsset({ name: "Drill 10" }),
    buildAsset({ name: "drill 2" }),
  ]);

  expect(sorted.map(({ name }) => name)).toEqual(["drill 2", "Drill 10"]);
});
