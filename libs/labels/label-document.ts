import type { Asset } from "@/libs/api/types";
import { mapInTimeSlices, type TimeSliceOptions } from "@/libs/time-slices";
import { getLabelDesign, LINE_HEIGHT_RATIO, TAG_LINE_COUNT } from "./label-design";
import type { LabelLayout, Point } from "./layouts";
import { getPageCount, getSlotCount, listSlotRectangles } from "./page-geometry";
import {
  createPrintDocument,
  escapeHtml,
  formatLength,
  formatRectangle,
  type PrintDocument,
} from "./print-document";
import { createQrSymbol, renderQrSvg } from "./qr-codes";

type LabelledAsset = Pick<Asset, "name" | "tagCode">;

export interface LabelJob {
  assets: LabelledAsset[];
  organisationName: string;
  layout: LabelLayout;
  /** The slot of the first label. The slots before it stay blank. */
  startIndex: number;
  offset: Point;
}

function renderCss(layout: LabelLayout): string {
  const { textBox, isTextCentred, nameLineCount, detailFontSize } = getLabelDesign(layout);
  return `
  svg { display: block; width: 100%; height: 100%; }
  .text {
    ${formatRectangle(textBox)};
    display: flex; flex-direction: column; justify-content: center;
    font-size: ${formatLength(detailFontSize)}; line-height: ${LINE_HEIGHT_RATIO};
    text-align: ${isTextCentred ? "center" : "start"};
  }
  .text div { overflow: hidden; overflow-wrap: anywhere; }
  .name, .tag { display: -webkit-box; -webkit-box-orient: vertical; }
  .name { -webkit-line-clamp: ${nameLineCount}; font-size: ${formatLength(layout.nameFontSize)}; font-weight: 700; }
  .tag { -webkit-line-clamp: ${TAG_LINE_COUNT}; font-weight: 700; word-break: break-all; }
  .organisation { white-space: nowrap; text-overflow: ellipsis; }`;
}

function renderText(className: string, text: string): string {
  return `<div class="${className}" dir="auto">${escapeHtml(text)}</div>`;
}

function renderLabel({ name, tagCode }: LabelledAsset, job: LabelJob): string {
  const { modules, rectangle } = createQrSymbol(job.layout, tagCode);
  const svg = renderQrSvg(modules);
  const text =
    renderText("name", name) +
    renderText("tag", tagCode) +
    renderText("organisation", job.organisationName);
  return `<div style="${formatRectangle(rectangle)}">${svg}</div><div class="text">${text}</div>`;
}

function renderPages(labels: string[], { layout, startIndex, offset }: LabelJob): string[] {
  const slotStyles = listSlotRectangles(layout, offset).map(formatRectangle);
  return Array.from({ length: getPageCount(layout, labels.length, startIndex) }, (_, pageIndex) => {
    const firstLabelIndex = pageIndex * getSlotCount(layout) - startIndex;
    const slots = slotStyles.map((style, slotIndex) => {
      const label = labels[firstLabelIndex + slotIndex];
      return label ? `<div class="label" style="${style}">${label}</div>` : "";
    });
    return slots.join("");
  });
}

export async function createLabelDocument(
  job: LabelJob,
  options?: TimeSliceOptions,
): Promise<PrintDocument> {
  const labels = await mapInTimeSlices(job.assets, (asset) => renderLabel(asset, job), options);
  return createPrintDocument(job.layout, {
    namePrefix: "labels",
    css: renderCss(job.layout),
    pages: renderPages(labels, job),
  });
}
