import fc from "fast-check";
import { expect, it } from "vitest";
import { escapeCellText, unescapeCellText } from "../spreadsheet-text.ts";

it.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "＝1", "00412", "4006381333931", "12E3"])(
  "escapes %j",
  (text) => {
    expect(escapeCellText(text)).toBe(`'${text}`);
  },
);

it.each(["Drill", "412", "0", "J-118", "'98 trailer"])("leaves %j as it is", (text) => {
  expect(escapeCellText(text)).toBe(text);
});

it("restores any text that it escaped", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."'\"=-01E+a"), maxLength: 6 });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(unescapeCellText(escapeCellText(text))).toBe(text);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
