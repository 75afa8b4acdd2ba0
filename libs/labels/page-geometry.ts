import { MM_PER_INCH, type LabelLayout, type Point, type Size } from "./layouts";

const POINTS_PER_INCH = 72;
const MAX_OFFSET = 5;

export const OFFSET_STEP = 0.5;
export const ZERO_OFFSET: Point = { x: 0, y: 0 };

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** A slot is one label's position on a page. Slots are indexed row by row from the top left. */
export function getSlotCount(layout: LabelLayout): number {
  return layout.columnCount * layout.rowCount;
}

export function getSlotRectangle(
  { origin, pitch, columnCount, label }: LabelLayout,
  slotIndex: number,
  offset: Point = ZERO_OFFSET,
): Rectangle {
  return {
    ...label,
    left: origin.x + (slotIndex % columnCount) * pitch.x + offset.x,
    top: origin.y + Math.floor(slotIndex / columnCount) * pitch.y + offset.y,
  };
}

export function listSlotRectangles(layout: LabelLayout, offset?: Point): Rectangle[] {
  return Array.from({ length: getSlotCount(layout) }, (_, slotIndex) =>
    getSlotRectangle(layout, slotIndex, offset),
  );
}

export function getPageCount(layout: LabelLayout, labelCount: number, startIndex: number): number {
  return labelCount === 0 ? 0 : Math.ceil((startIndex + labelCount) / getSlotCount(layout));
}

/** Rounds to integers, because expo-print on Android takes no fraction of a point. */
export function getPageSizeInPoints({ page }: LabelLayout): Size {
  return {
    width: Math.round((page.width / MM_PER_INCH) * POINTS_PER_INCH),
    height: Math.round((page.height / MM_PER_INCH) * POINTS_PER_INCH),
  };
}

/** Returns the largest offset along `axis`, in either direction, that keeps all ink on the page. */
export function getMaxOffset({ origin, inset }: LabelLayout, axis: keyof Point): number {
  // One step is reserved for the rounding of the page size.
  const stepCount = Math.floor((origin[axis] + inset[axis]) / OFFSET_STEP) - 1;
  return Math.min(MAX_OFFSET, stepCount * OFFSET_STEP);
}

export function scaleRectangle({ left, top, width, height }: Rectangle, scale: number): Rectangle {
  return { left: left * scale, top: top * scale, width: width * scale, height: height * scale };
}
