import type { LabelLayout } from "./layouts";
import type { Rectangle } from "./page-geometry";

export const LINE_HEIGHT_RATIO = 1.25;
export const TAG_LINE_COUNT = 2;

const MAX_NAME_LINE_COUNT = 3;
const DETAIL_FONT_RATIO = 0.75;
// Android's WebView enlarges any text below 8 CSS pixels (2.12 mm).
const MIN_FONT_SIZE = 2.15;

/** The arrangement inside one label, shared by the PDF and the preview. */
export interface LabelDesign {
  codeBox: Rectangle;
  textBox: Rectangle;
  isTextCentred: boolean;
  nameLineCount: number;
  /** The font size of the tag and the organisation. */
  detailFontSize: number;
}

type LabelBoxes = Pick<LabelDesign, "codeBox" | "textBox">;

function arrangeInRow({ label, inset, codeSize }: LabelLayout): LabelBoxes {
  // The code's own margin is at least `inset.y` and has no ink, so it may overlap the inset.
  const codeLeft = Math.max(0, inset.x - inset.y);
  const codeTop = (label.height - codeSize) / 2;
  const textLeft = codeLeft + codeSize;
  return {
    codeBox: { left: codeLeft, top: codeTop, width: codeSize, height: codeSize },
    textBox: {
      left: textLeft,
      top: inset.y,
      width: label.width - textLeft - inset.x,
      height: label.height - 2 * inset.y,
    },
  };
}

function arrangeInColumn({ label, inset, codeSize }: LabelLayout): LabelBoxes {
  return {
    codeBox: { left: (label.width - codeSize) / 2, top: 0, width: codeSize, height: codeSize },
    textBox: {
      left: inset.x,
      top: codeSize,
      width: label.width - 2 * inset.x,
      height: label.height - codeSize - inset.y,
    },
  };
}

export function getLabelDesign(layout: LabelLayout): LabelDesign {
  const isSquare = layout.label.width === layout.label.height;
  const { codeBox, textBox } = isSquare ? arrangeInColumn(layout) : arrangeInRow(layout);

  const detailFontSize = Math.max(MIN_FONT_SIZE, layout.nameFontSize * DETAIL_FONT_RATIO);
  const detailHeight = (TAG_LINE_COUNT + 1) * detailFontSize * LINE_HEIGHT_RATIO;
  const nameLineHeight = layout.nameFontSize * LINE_HEIGHT_RATIO;
  const nameLineCount = Math.min(
    MAX_NAME_LINE_COUNT,
    Math.floor((textBox.height - detailHeight) / nameLineHeight),
  );
  return { codeBox, textBox, isTextCentred: isSquare, nameLineCount, detailFontSize };
}
