import { AssetClusterIndex } from "../asset-clusters";

const SIZE = { width: 390, height: 560 };
const SHOP = { lat: 43.7, lng: -79.45 };

function createIndex(positions) {
  return new AssetClusterIndex(
    positions.map((position, index) => ({ id: String(index), position })),
  );
}

it("keeps assets at one position in a cluster at the closest zoom", () => {
  const index = createIndex(Array(10_000).fill(SHOP));

  expect(index.listVisibleItems({ ...SHOP, zoom: 20 }, SIZE)).toMatchObject([
    { cluster: { assetCount: 10_000 } },
  ]);
});

it("has no expansion camera for scans that are 10 m apart", () => {
  const index = createIndex([SHOP, { ...SHOP, lat: SHOP.lat + 0.00009 }]);
  const [{ cluster }] = index.listVisibleItems({ ...SHOP, zoom: 10 }, SIZE);

  expect(index.getExpansionCamera(cluster, SIZE)).toBeNull();
});

it("lists every asset of a cluster", () => {
  const index = createIndex(Array(142).fill(SHOP));
  const [{ cluster }] = index.listVisibleItems({ ...SHOP, zoom: 10 }, SIZE);

  expect(index.listAssets(cluster)).toHaveLength(142);
});

it.each([0.0005, 0.002, 0.01])("splits assets %d° apart at the expansion camera", (latOffset) => {
  const index = createIndex([SHOP, { ...SHOP, lat: SHOP.lat + latOffset }]);
  const [{ cluster }] = index.listVisibleItems({ ...SHOP, zoom: 8 }, SIZE);

  expect(index.listVisibleItems(index.getExpansionCamera(cluster, SIZE), SIZE)).toHaveLength(2);
});

it("lists at most 250 items of 10,000 scattered assets at any zoom", () => {
  const index = createIndex(
    Array.from({ length: 10_000 }, (_, assetIndex) => ({
      lat: SHOP.lat + ((assetIndex % 100) - 50) * 0.005,
      lng: SHOP.lng + (Math.floor(assetIndex / 100) - 50) * 0.005,
    })),
  );

  const itemCounts = Array.from(
    { length: 21 },
    (_, zoom) => index.listVisibleItems({ ...SHOP, zoom }, SIZE).length,
  );

  expect(Math.max(...itemCounts)).toBeLessThanOrEqual(250);
});
