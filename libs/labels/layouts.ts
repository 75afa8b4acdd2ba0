export const MM_PER_INCH = 25.4;

/** Every length in this directory is in millimetres, unless its name says otherwise. */
export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface LabelLayout {
  id: string;
  name: string;
  /** The label's size as its package states it. */
  sizeName: string;
  medium: "Letter" | "A4" | "Roll";
  page: Size;
  label: Size;
  columnCount: number;
  rowCount: number;
  /** The top left corner of the first label. */
  origin: Point;
  /** The distance between the corners of adjacent labels. */
  pitch: Point;
  /** The band along a label's edges that receives no ink. */
  inset: Point;
  /** The side of the square that holds the QR code and its quiet zone. */
  codeSize: number;
  nameFontSize: number;
}

function convertInches(inches: number): number {
  return inches * MM_PER_INCH;
}

const SHEET_INSET = { x: 1.5, y: 1.5 };
const LETTER_SHEET = {
  medium: "Letter",
  page: { width: convertInches(8.5), height: convertInches(11) },
  inset: SHEET_INSET,
} as const;
const A4_SHEET = { medium: "A4", page: { width: 210, height: 297 }, inset: SHEET_INSET } as const;

type GridField = "medium" | "page" | "columnCount" | "rowCount" | "origin" | "pitch";

function defineRoll(roll: Omit<LabelLayout, GridField>): LabelLayout {
  const grid = { columnCount: 1, rowCount: 1, origin: { x: 0, y: 0 }, pitch: { x: 0, y: 0 } };
  return { ...roll, ...grid, medium: "Roll", page: roll.label };
}

const AVERY_5160: LabelLayout = {
  ...LETTER_SHEET,
  id: "avery-5160",
  name: "Avery 5160",
  sizeName: "2⅝ × 1 in",
  label: { width: convertInches(2.625), height: convertInches(1) },
  columnCount: 3,
  rowCount: 10,
  origin: { x: convertInches(0.1875), y: convertInches(0.5) },
  pitch: { x: convertInches(2.75), y: convertInches(1) },
  codeSize: 25.4,
  nameFontSize: 3.4,
};

const AVERY_L7160: LabelLayout = {
  ...A4_SHEET,
  id: "avery-l7160",
  name: "Avery L7160",
  sizeName: "63.5 × 38.1 mm",
  label: { width: 63.5, height: 38.1 },
  columnCount: 3,
  rowCount: 7,
  origin: { x: 7.21, y: 15.15 },
  pitch: { x: 66.04, y: 38.1 },
  codeSize: 31,
  nameFontSize: 3.7,
};

export const LABEL_LAYOUTS: LabelLayout[] = [
  AVERY_5160,
  {
    ...LETTER_SHEET,
    id: "avery-5163",
    name: "Avery 5163",
    sizeName: "4 × 2 in",
    label: { width: convertInches(4), height: convertInches(2) },
    columnCount: 2,
    rowCount: 5,
    origin: { x: convertInches(0.15625), y: convertInches(0.5) },
    pitch: { x: convertInches(4.1875), y: convertInches(2) },
    codeSize: 48,
    nameFontSize: 5.8,
  },
  {
    ...LETTER_SHEET,
    id: "avery-22806",
    name: "Avery 22806",
    sizeName: "2 × 2 in",
    label: { width: convertInches(2), height: convertInches(2) },
    columnCount: 3,
    rowCount: 4,
    origin: { x: convertInches(0.625), y: convertInches(0.625) },
    pitch: { x: convertInches(2.625), y: convertInches(2.5833) },
    codeSize: 31,
    nameFontSize: 3.4,
  },
  AVERY_L7160,
  {
    ...A4_SHEET,
    id: "avery-l7163",
    name: "Avery L7163",
    sizeName: "99.1 × 38.1 mm",
    label: { width: 99.06, height: 38.1 },
    columnCount: 2,
    rowCount: 7,
    origin: { x: 4.67, y: 15.19 },
    pitch: { x: 101.6, y: 38.1 },
    codeSize: 38.1,
    nameFontSize: 5.2,
  },
  {
    ...A4_SHEET,
    id: "avery-l7651",
    name: "Avery L7651",
    sizeName: "38.1 × 21.2 mm",
    label: { width: 38.1, height: 21.2 },
    columnCount: 5,
    rowCount: 13,
    origin: { x: 4.7, y: 10.9 },
    pitch: { x: 40.6, y: 21.2 },
    codeSize: 21.2,
    nameFontSize: 2.4,
  },
  defineRoll({
    id: "dymo-30252",
    name: "Dymo 30252",
    sizeName: "89 × 28 mm",
    label: { width: 89, height: 28 },
    inset: { x: 6, y: 2 },
    codeSize: 28,
    nameFontSize: 4.2,
  }),
  defineRoll({
    id: "dymo-30334",
    name: "Dymo 30334",
    sizeName: "57 × 32 mm",
    label: { width: 57, height: 32 },
    inset: { x: 3, y: 3 },
    codeSize: 28,
    nameFontSize: 3.3,
  }),
  defineRoll({
    id: "brother-dk-1201",
    name: "Brother DK-1201",
    sizeName: "90 × 29 mm",
    label: { width: 90, height: 29 },
    inset: { x: 3, y: 2 },
    codeSize: 29,
    nameFontSize: 4.4,
  }),
  defineRoll({
    id: "brother-dk-1209",
    name: "Brother DK-1209",
    sizeName: "62 × 29 mm",
    label: { width: 62, height: 29 },
    inset: { x: 2, y: 3 },
    codeSize: 28,
    nameFontSize: 3.4,
  }),
  defineRoll({
    id: "zebra-2x1",
    name: "Zebra 2 × 1 in",
    sizeName: "50.8 × 25.4 mm",
    label: { width: convertInches(2), height: convertInches(1) },
    inset: { x: 2, y: 2 },
    codeSize: 24,
    nameFontSize: 3.1,
  }),
];

const LETTER_REGION_CODES = ["US", "CA", "MX"];

/** An unknown `layoutId` gives the common address sheet in the paper size of `regionCode`. */
export function resolveLayout(layoutId: string | null, regionCode: string | null): LabelLayout {
  const defaultLayout = LETTER_REGION_CODES.includes(regionCode ?? "") ? AVERY_5160 : AVERY_L7160;
  return LABEL_LAYOUTS.find(({ id }) => id === layoutId) ?? defaultLayout;
}
