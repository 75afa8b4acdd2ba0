import { parseScanResult } from "../scanned-code";

it.each([
  [
    "Android's raw value",
    { type: "qr", data: "example.com", raw: "URL:example.com" },
    { tagCode: "URL:example.com", codeFormat: "qr" },
  ],
  [
    "Android's missing raw value",
    { type: "code128", data: "A1", raw: "null" },
    { tagCode: "A1", codeFormat: "code128" },
  ],
  [
    "Apple's Code 39 constant",
    { type: "org.iso.Code39", data: "A1" },
    { tagCode: "A1", codeFormat: "code39" },
  ],
  [
    "UPC-A that iOS reports as EAN-13",
    { type: "ean13", data: "036000291452" },
    { tagCode: "036000291452", codeFormat: "upc" },
  ],
  ["a barcode without text", { type: "qr", data: "null", raw: "null" }, null],
])("reads %s", (_name, result, expected) => {
  expect(parseScanResult(result)).toEqual(expected);
});
