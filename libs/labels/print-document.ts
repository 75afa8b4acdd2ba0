import type { LabelLayout, Size } from "./layouts";
import { getPageSizeInPoints, type Rectangle } from "./page-geometry";

export interface PrintDocument {
  /** The file name without its extension, and the name of the print job. */
  name: string;
  html: string;
  pageSizeInPoints: Size;
}

/** Escapes `text` for use as an element's content. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function formatLength(millimetres: number): string {
  return `${Number(millimetres.toFixed(3))}mm`;
}

/** Returns the CSS declarations that position an element at `rectangle` in its parent. */
export function formatRectangle({ left, top, width, height }: Rectangle): string {
  const corner = `left:${formatLength(left)};top:${formatLength(top)}`;
  return `position:absolute;${corner};width:${formatLength(width)};height:${formatLength(height)}`;
}

/**
 * `.page` has the paper's exact width: iOS scales the document's width to the paper, and would print
 * a narrower document up to 6.7% too large. It is 1 pt shorter than the paper: iOS rounds the page
 * height down, and any overflow becomes a blank page.
 */
export function createPrintDocument(
  layout: LabelLayout,
  { namePrefix, css, pages }: { namePrefix: string; css: string; pages: string[] },
): PrintDocument {
  const name = `${namePrefix}-${layout.id}`;
  const pageSizeInPoints = getPageSizeInPoints(layout);
  const { width, height } = pageSizeInPoints;
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${name}</title>
<style>
  @page { size: ${width}pt ${height}pt; margin: 0; }
  html { -webkit-text-size-adjust: 100%; }
  body { margin: 0; color: #000; font-family: "Helvetica Neue", Roboto, Arial, sans-serif; }
  .page { position: relative; width: ${width}pt; height: ${height - 1}pt; overflow: hidden; contain: strict; }
  .page + .page { break-before: page; }
  ${css}
</style>
</head>
<body>${pages.map((page) => `<div class="page">${page}</div>`).join("")}</body>
</html>`;
  return { name, html, pageSizeInPoints };
}
