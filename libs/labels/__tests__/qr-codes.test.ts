import { FIELD_LIMITS } from "@domain/limits";
import fc from "fast-check";
import { LABEL_LAYOUTS, resolveLayout } from "../layouts";
import { createQrSymbol, isTagPrintable } from "../qr-codes";

const DOTS_PER_MM = 203 / 25.4;
const PROPERTY_OPTIONS = { seed: 4, numRuns: 80 };

const layouts = fc.constantFrom(...LABEL_LAYOUTS);
const tagCodes = fc.string({
  unit: fc.constantFrom(..."7A-a/é測"),
  minLength: 1,
  maxLength: FIELD_LIMITS.tagCode,
  size: "max",
});

it("leaves a quiet zone of four modules around every code", () => {
  fc.assert(
    fc.property(layouts, tagCodes, (layout, tagCode) => {
      const { modules, rectangle } = createQrSymbol(layout, tagCode);

      const margin = (layout.codeSize - rectangle.width) / 2;
      expect(margin / (rectangle.width / modules.size)).toBeGreaterThan(3.999);
    }),
    PROPERTY_OPTIONS,
  );
});

it("gives every printable tag modules of at least 2.7 dots at 203 dpi", () => {
  fc.assert(
    fc.property(layouts, tagCodes, (layout, tagCode) => {
      fc.pre(isTagPrintable(layout, tagCode));

      const { modules, rectangle } = createQrSymbol(layout, tagCode);

      expect((rectangle.width / modules.size) * DOTS_PER_MM).toBeGreaterThanOrEqual(2.7);
    }),
    PROPERTY_OPTIONS,
  );
});

it("refuses the longest ASCII tag only on the smallest label", () => {
  const tagCode = "a".repeat(FIELD_LIMITS.tagCode);

  const unsuitableLayouts = LABEL_LAYOUTS.filter((layout) => !isTagPrintable(layout, tagCode));

  expect(unsuitableLayouts.map(({ name }) => name)).toEqual(["Avery L7651"]);
});

it("accepts the longest tag of 3-byte characters only on the largest labels", () => {
  const tagCode = "測".repeat(FIELD_LIMITS.tagCode);

  const suitableLayouts = LABEL_LAYOUTS.filter((layout) => isTagPrintable(layout, tagCode));

  expect(suitableLayouts.map(({ name }) => name)).toEqual(["Avery 5163", "Avery L7163"]);
});

it("encodes a generated tag in the smallest symbol, with 25% error correction", () => {
  expect(createQrSymbol(resolveLayout("avery-l7651", null), "PB-7K4M2Q")).toMatchObject({
    errorCorrectionLevel: "Q",
    modules: { size: 21 },
  });
});
