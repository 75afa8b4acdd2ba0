import { expect, it } from "vitest";
import { normalizeTagCode } from "../tag-codes.ts";

it.each([
  ["letter case", "pb-7k4m2q", "PB-7K4M2Q"],
  ["surrounding whitespace", " PB-1\r\n", "PB-1"],
  ["control characters", "\u001d0104\u001d21", "010421"],
  ["the EAN-13 form of a valid UPC-A", "036000291452", "0036000291452"],
])("ignores %s", (_name, first, second) => {
  expect(normalizeTagCode(first)).toBe(normalizeTagCode(second));
});

it.each([
  ["a short number", "00412", "412"],
  ["12 digits with an invalid check digit", "036000291453", "0036000291453"],
])("keeps the leading zeros of %s significant", (_name, first, second) => {
  expect(normalizeTagCode(first)).not.toBe(normalizeTagCode(second));
});
