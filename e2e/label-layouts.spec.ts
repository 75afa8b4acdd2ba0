import { expect, test } from "@playwright/test";
import { createAlignmentDocument } from "@/libs/labels/alignment-document";
import { getLabelDesign } from "@/libs/labels/label-design";
import { createLabelDocument } from "@/libs/labels/label-document";
import { resolveLayout } from "@/libs/labels/layouts";
import { getMaxOffset, ZERO_OFFSET } from "@/libs/labels/page-geometry";
import { isTagPrintable } from "@/libs/labels/qr-codes";
import { EXPECTED_GEOMETRY, listExpectedSlots, readLabel } from "./support/labels";
import { findInkBounds, printHtml, rasterizePage, readPdfInfo } from "./support/pdf";

const TOLERANCE_MM = 0.5;
const LONG_ASCII_TAG = "https://tools.example/t?id=".padEnd(256, "aZ3%k9_Qx7/");
const LONG_CJK_TAG = "".padEnd(256, "電動工具管理番号第");

function buildAssets(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Hammer drill ${index}`,
    tagCode: `PB-7K4${String(index).padStart(3, "0")}`,
    ...fields,
  }));
}

/** Returns the longest prefix of `tagCode` that `layout` accepts. */
function truncateTag(layout, tagCode) {
  return isTagPrintable(layout, tagCode) ? tagCode : truncateTag(layout, tagCode.slice(0, -1));
}

async function printLabels(page, job) {
  const defaults = { organisationName: "Northside Mechanical", startIndex: 0, offset: ZERO_OFFSET };
  return printHtml(page, (await createLabelDocument({ ...defaults, ...job })).html);
}

function readLabels(pdf, pageNumber, slots) {
  const raster = rasterizePage(pdf, pageNumber);
  return Promise.all(slots.map((slot) => readLabel(raster, slot)));
}

/** The largest distance between a code's centre and the centre of its box. */
function measurePositionError(labels, layout) {
  const { left, top, width, height } = getLabelDesign(layout).codeBox;
  return Math.max(
    ...labels.map(({ x, y }) => Math.hypot(x - left - width / 2, y - top - height / 2)),
  );
}

for (const [layoutId, geometry] of Object.entries(EXPECTED_GEOMETRY)) {
  const layout = resolveLayout(layoutId, null);
  const slots = listExpectedSlots(layoutId);
  const twoPageAssets = buildAssets(2 * slots.length);

  test.describe(layoutId, () => {
    test("two pages of labels print as two pages of the stock's size", async ({ page }) => {
      const info = readPdfInfo(await printLabels(page, { layout, assets: twoPageAssets }));

      expect(info.pageCount).toBe(2);
      expect(Math.abs(info.width - geometry.page[0])).toBeLessThan(TOLERANCE_MM);
      expect(Math.abs(info.height - geometry.page[1])).toBeLessThan(TOLERANCE_MM);
    });

    test("every code decodes to its tag within 0.5 mm of its position", async ({ page }) => {
      const pdf = await printLabels(page, { layout, assets: twoPageAssets });

      const labels = [...(await readLabels(pdf, 1, slots)), ...(await readLabels(pdf, 2, slots))];
      expect(labels.map(({ text }) => text)).toEqual(twoPageAssets.map(({ tagCode }) => tagCode));
      expect(measurePositionError(labels, layout)).toBeLessThan(TOLERANCE_MM);
    });

    for (const [description, tagCode] of [
      ["the longest accepted ASCII tag", truncateTag(layout, LONG_ASCII_TAG)],
      ["the longest accepted CJK tag", truncateTag(layout, LONG_CJK_TAG)],
    ]) {
      test(`${description} decodes in every slot`, async ({ page }) => {
        const pdf = await printLabels(page, {
          layout,
          assets: buildAssets(slots.length, { tagCode }),
        });

        const labels = await readLabels(pdf, 1, slots);
        expect(labels.filter(({ text }) => text === tagCode)).toHaveLength(slots.length);
      });
    }

    test("the longest texts stay out of the label's unprintable edges", async ({ page }) => {
      const text = "W".repeat(200);
      const assets = [{ name: text, tagCode: truncateTag(layout, LONG_ASCII_TAG) }];
      const pdf = await printLabels(page, { layout, assets, organisationName: text });

      const ink = findInkBounds(rasterizePage(pdf, 1), { left: 0, top: 0, ...layout.page });
      const { left, top, width, height } = slots[0];
      const horizontalMargin = Math.min(ink.left - left, left + width - ink.right);
      const verticalMargin = Math.min(ink.top - top, top + height - ink.bottom);
      expect(horizontalMargin).toBeGreaterThan(layout.inset.x - TOLERANCE_MM);
      expect(verticalMargin).toBeGreaterThan(layout.inset.y - TOLERANCE_MM);
    });

    test("the largest offset moves the labels and adds no page", async ({ page }) => {
      const offset = { x: getMaxOffset(layout, "x"), y: getMaxOffset(layout, "y") };
      const pdf = await printLabels(page, { layout, assets: twoPageAssets, offset });

      const labels = await readLabels(pdf, 2, listExpectedSlots(layoutId, offset));
      expect(measurePositionError(labels, layout)).toBeLessThan(TOLERANCE_MM);
      expect(readPdfInfo(pdf).pageCount).toBe(2);
    });

    test("the alignment page marks the centre of every label", async ({ page }) => {
      const offset = { x: -1, y: 1 };
      const pdf = await printHtml(page, createAlignmentDocument(layout, offset).html);

      const raster = rasterizePage(pdf, 1);
      const errors = listExpectedSlots(layoutId, offset).map(({ left, top, width, height }) => {
        const [x, y] = [left + width / 2, top + height / 2];
        const ink = findInkBounds(raster, { left: x - 7, top: y - 7, width: 14, height: 14 });
        return Math.hypot((ink.left + ink.right) / 2 - x, (ink.top + ink.bottom) / 2 - y);
      });
      expect(Math.max(...errors)).toBeLessThan(TOLERANCE_MM);
      expect(readPdfInfo(pdf).pageCount).toBe(1);
    });
  });
}

for (const text of [
  '<img src=x onerror="document.body.remove()"> &amp; </div><!--',
  "Перфоратор 電動ドリル مثقاب ड्रिल 🔧",
]) {
  test(`a label shows ${text} as written`, async ({ page }) => {
    const assets = [{ name: text, tagCode: text }];
    await printLabels(page, {
      layout: resolveLayout("avery-5163", null),
      assets,
      organisationName: text,
    });

    await expect(page.locator(".text > *")).toHaveText([text, text, text]);
  });
}
