// Includes the full-width signs, which East Asian editions of Excel accept.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

// A spreadsheet drops leading zeros, abbreviates 12 or more digits, and reads 12E3 as 12000.
const LOSSY_NUMBER = /^'*(0\d+|\d{12,}|\d+([.,]\d+)?e[+-]?\d+)$/i;

function needsEscape(text: string): boolean {
  return FORMULA.test(text) || LOSSY_NUMBER.test(text);
}

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula or alter as a number. */
export function escapeCellText(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** The inverse of `escapeCellText`. Any other leading apostrophe, as in `'98 trailer`, stays. */
export function unescapeCellText(text: string): string {
  return text.startsWith("'") && needsEscape(text) ? text.slice(1) : text;
}
