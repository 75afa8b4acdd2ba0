import { createLabelDocument } from "../label-document";
import { resolveLayout } from "../layouts";
import { ZERO_OFFSET } from "../page-geometry";

function countLabelsPerPage(html) {
  const pages = html.split('class="page"').slice(1);
  return pages.map((page) => page.split('class="label"').length - 1);
}

it.each([
  { layoutId: "avery-5160", labelCount: 30, startIndex: 0, expected: [30] },
  { layoutId: "avery-5160", labelCount: 30, startIndex: 1, expected: [29, 1] },
  { layoutId: "avery-5160", labelCount: 1, startIndex: 29, expected: [1] },
  { layoutId: "avery-5163", labelCount: 25, startIndex: 7, expected: [3, 10, 10, 2] },
  { layoutId: "dymo-30252", labelCount: 3, startIndex: 0, expected: [1, 1, 1] },
])(
  "splits $labelCount labels from slot $startIndex of $layoutId into pages of $expected",
  async ({ layoutId, labelCount, startIndex, expected }) => {
    const { html } = await createLabelDocument({
      assets: Array(labelCount).fill({ name: "Hammer drill", tagCode: "PB-7K4M2Q" }),
      organisationName: "Northside Mechanical",
      layout: resolveLayout(layoutId, null),
      startIndex,
      offset: ZERO_OFFSET,
    });

    expect(countLabelsPerPage(html)).toEqual(expected);
  },
);
