import type { LabelLayout, Point } from "./layouts";
import { listSlotRectangles, type Rectangle } from "./page-geometry";
import { createPrintDocument, formatRectangle, type PrintDocument } from "./print-document";

const CSS = `
  .frame { box-sizing: border-box; border: 1px solid; border-radius: 2mm; }
  .frame svg { position: absolute; left: 50%; top: 50%; width: 8mm; height: 8mm; margin: -4mm; }`;

const CROSSHAIR =
  '<svg viewBox="0 0 32 32"><path d="M16 0v32M0 16h32" stroke="#000" fill="none"/></svg>';

function insetRectangle({ left, top, width, height }: Rectangle, { x, y }: Point): Rectangle {
  return { left: left + x, top: top + y, width: width - 2 * x, height: height - 2 * y };
}

/** One page with a frame and a centre mark for every label. */
export function createAlignmentDocument(layout: LabelLayout, offset: Point): PrintDocument {
  const frames = listSlotRectangles(layout, offset).map((slot) => {
    // A roll printer cannot reach its label's edges.
    const frame = layout.medium === "Roll" ? insetRectangle(slot, layout.inset) : slot;
    return `<div class="frame" style="${formatRectangle(frame)}">${CROSSHAIR}</div>`;
  });
  return createPrintDocument(layout, {
    namePrefix: "alignment",
    css: CSS,
    pages: [frames.join("")],
  });
}
