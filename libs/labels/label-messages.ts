import type { Asset } from "@/libs/api/types";
import { formatCount, formatNumber, joinDetails } from "@/libs/text";
import { LABEL_LAYOUTS, type LabelLayout, type Point } from "./layouts";
import { getPageCount, getSlotCount } from "./page-geometry";
import { isTagPrintable } from "./qr-codes";

const MAX_LISTED_NAME_COUNT = 3;
const DIRECTIONS = { x: ["left", "right"], y: ["up", "down"] } as const;

export function describeLayout(layout: LabelLayout): string {
  return joinDetails(
    layout.sizeName,
    layout.medium !== "Roll" && `${getSlotCount(layout)} per sheet`,
  );
}

/** Returns, for example, "36 labels on 2 sheets". */
export function describeJob(layout: LabelLayout, labelCount: number, startIndex: number): string {
  const labels = formatCount(labelCount, "label");
  if (layout.medium === "Roll") return labels;
  return `${labels} on ${formatCount(getPageCount(layout, labelCount, startIndex), "sheet")}`;
}

export function describePrinterSettings({ medium, sizeName }: LabelLayout): string {
  return medium === "Roll"
    ? `Choose ${sizeName} paper, and print at 100%.`
    : `Choose ${medium} paper, and print single-sided at 100%.`;
}

/** Returns, for example, "1.5 mm left", or null when `offset` is zero along `axis`. */
export function describeAxisOffset(offset: Point, axis: keyof Point): string | null {
  const distance = offset[axis];
  if (distance === 0) return null;
  return `${formatNumber(Math.abs(distance))} mm ${DIRECTIONS[axis][distance < 0 ? 0 : 1]}`;
}

export function describeOffset(offset: Point): string {
  return (
    joinDetails(describeAxisOffset(offset, "x"), describeAxisOffset(offset, "y")) || "Standard"
  );
}

export function describeUnprintableAssets(assets: Pick<Asset, "name" | "tagCode">[]): string {
  const names = assets.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const unlistedCount = assets.length - names.length;
  const suffix = unlistedCount > 0 ? ` and ${formatNumber(unlistedCount)} more` : "";
  const subject = assets.length === 1 ? "Its tag is" : "Their tags are";
  const suitableLayouts = LABEL_LAYOUTS.filter((layout) =>
    assets.every(({ tagCode }) => isTagPrintable(layout, tagCode)),
  );
  const layoutNames = suitableLayouts.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  return `Left out: ${names.join(", ")}${suffix}. ${subject} too long to scan at this size. Use ${layoutNames.join(" or ")}.`;
}
