import { posix } from "node:path";
import { strFromU8, unzipSync } from "fflate";
import { Parser } from "saxen";

// A cell that shows the tag 00412 often holds the number 412 with the number format 00000.
// read-excel-file returns only the number, so this module reads such formats from the workbook.

// Quoted text, an escaped character, a digit position or a separator.
const FORMAT_TOKEN = /"[^"]*"|\\.|[0 -]/g;

type Attributes = Partial<Record<string, string>>;
type VisitElement = (tagName: string, attributes: Attributes) => void;

/** At least two zeros, with any literal text around them: `00000`, `000\-000` or `"PB-"0000`. */
function isDigitFormat(format: string): boolean {
  const tokens = format.match(FORMAT_TOKEN) ?? [];
  return tokens.join("") === format && tokens.filter((token) => token === "0").length > 1;
}

/** Returns an unsigned integer as `format` shows it, and any other text unchanged. */
export function applyDigitFormat(text: string, format: string): string {
  if (!/^\d+$/.test(text)) return text;
  const tokens: string[] = format.match(FORMAT_TOKEN) ?? [];
  const zeroCount = tokens.filter((token) => token === "0").length;
  const digits = text.padStart(zeroCount, "0");
  // The first zero takes the digits for which the format has no position.
  const digitGroups = [digits.slice(0, 1 - zeroCount), ...digits.slice(1 - zeroCount)];
  return tokens
    .map((token) => (token === "0" ? digitGroups.shift() : token.replace(/^["\\]|"$/g, "")))
    .join("");
}

function removeNamespace(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

function visitElements(file: Buffer, entryPath: string, visitElement: VisitElement): void {
  const entry = unzipSync(file, { filter: ({ name }) => name === entryPath })[entryPath];
  if (!entry) return;
  new Parser()
    .on("openTag", (tagName, getAttributes, decodeEntities) => {
      const attributes: Attributes = {};
      for (const [name, value] of Object.entries(getAttributes()))
        attributes[removeNamespace(name)] = decodeEntities(value);
      visitElement(removeNamespace(tagName), attributes);
    })
    .parse(strFromU8(entry));
}

/** Returns the digit format of each cell style, by style index. */
function readStyleFormats(file: Buffer): (string | undefined)[] {
  const formatsById = new Map<string | undefined, string>();
  const styleFormats: (string | undefined)[] = [];
  let isInCellStyles = false;
  visitElements(file, "xl/styles.xml", (tagName, { numFmtId, formatCode = "" }) => {
    if (tagName === "numFmt" && isDigitFormat(formatCode)) formatsById.set(numFmtId, formatCode);
    if (tagName === "cellXfs") isInCellStyles = true;
    if (tagName === "xf" && isInCellStyles) styleFormats.push(formatsById.get(numFmtId));
  });
  return styleFormats;
}

function readSheetPaths(file: Buffer): Map<string, string> {
  const pathsById = new Map<string | undefined, string>();
  visitElements(file, "xl/_rels/workbook.xml.rels", (_tagName, { Id, Target = "" }) => {
    pathsById.set(Id, posix.resolve("/xl", Target).slice(1));
  });
  const pathsByName = new Map<string, string>();
  visitElements(file, "xl/workbook.xml", (tagName, { name = "", id }) => {
    if (tagName === "sheet") pathsByName.set(name, pathsById.get(id) ?? "");
  });
  return pathsByName;
}

/** Returns the digit formats of numeric cells, by sheet name and then by address, such as B7. */
export function readDigitFormats(file: Buffer): Map<string, Map<string, string>> {
  const formatsBySheet = new Map<string, Map<string, string>>();
  const styleFormats = readStyleFormats(file);
  if (!styleFormats.some(Boolean)) return formatsBySheet;

  for (const [sheetName, sheetPath] of readSheetPaths(file)) {
    const formats = new Map<string, string>();
    visitElements(file, sheetPath, (tagName, { r: address, s: styleIndex, t: type = "n" }) => {
      const format = styleFormats[Number(styleIndex)];
      if (tagName === "c" && type === "n" && address && format) formats.set(address, format);
    });
    formatsBySheet.set(sheetName, formats);
  }
  return formatsBySheet;
}
