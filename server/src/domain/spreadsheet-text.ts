// Includes the full-width signs, which East Asian editions of Excel accept.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

// A spreadsheet drops leading zeros, abbreviates 12 or more digits, and reads 12E3 as 12000.
const LOSSY_NUMBER = /^'*(0\d+|\d{12,}|\d+([.,]\d+)?e[+-]?\d+)$/i;

// How other products protect such numbers: ="00412".
const TEXT_FORMULA = /^="([^"]*)"$/;

function needsEscape(text: string): boolean {
  return FORMULA.test(text) || LOSSY_NUMBER.test(text);
}

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula or alter as a number. */
export function escapeCellText(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** The inverse of `escapeCellText`. Any other leading apostrophe, as in `'98 trailer`, stays. */
export function unescapeCellText(cell: string): string {
  if (cell.startsWith("'") && needsEscape(cell)) return cell.slice(1);
  return TEXT_FORMULA.exec(cell)?.[1] ?? cell;
}

/** Matches a long number as a spreadsheet abbreviates it (4.00638E+12), and not a code like 12E45. */
export function isScientificNotation(cell: string): boolean {
  return /^\d([.,]\d+e\+?|e\+)\d+$/i.test(cell);
}
