import fc from "fast-check";
import { fitCamera, getBounds, unwrapPosition } from "../camera";

const SIZE = { width: 390, height: 560 };

it("fits every position of a region into view", () => {
  const offset = fc.double({ min: -30, max: 30, noNaN: true });
  const offsets = fc.array(fc.record({ lat: offset, lng: offset }), { minLength: 1 });
  const centres = fc.record({
    lat: fc.integer({ min: -50, max: 50 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });

  fc.assert(
    fc.property(centres, offsets, (centre, positionOffsets) => {
      const positions = positionOffsets.map(({ lat, lng }) =>
        unwrapPosition({ lat: centre.lat + lat, lng: centre.lng + lng }, 0),
      );

      const camera = fitCamera(positions, SIZE);

      const [west, south, east, north] = getBounds(camera, SIZE);
      const hiddenPositions = positions
        .map((position) => unwrapPosition(position, camera.lng))
        .filter(({ lat, lng }) => !(lat > south && lat < north && lng > west && lng < east));
      expect(hiddenPositions).toEqual([]);
    }),
    { seed: 7 },
  );
});

it("stops at street level for a single position", () => {
  expect(fitCamera([{ lat: 43.7, lng: -79.45 }], SIZE).zoom).toBe(16);
});

it("takes the shorter span across the antimeridian", () => {
  const positions = [
    { lat: -17, lng: 179.9 },
    { lat: -17, lng: -179.7 },
  ];

  expect(fitCamera(positions, SIZE).lng).toBeCloseTo(-179.9);
});
