const numberFormatter = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** Returns, for example, "1 asset" or "1,200 assets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Lower-cases `text` and removes its accents. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // On Hermes, `normalize` is a slow native call, and ASCII text does not need it.
  return /^[ -~]*$/.test(lowerCaseText)
    ? lowerCaseText
    : lowerCaseText.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}
