import { formatSkippedRowsCsv } from "../skipped-rows-csv";

it.each([
  ['12" saw', '"12"" saw"'],
  ["=1+1", `"'=1+1"`],
  ["00412", `"'00412"`],
  ["'00412", `"'00412"`],
  ["4.00638E+12", '"4.00638E+12"'],
])("writes the cell %s as %s", (cell, expectedText) => {
  const csv = formatSkippedRowsCsv({
    layout: { columns: [{ index: 1, header: "Tag" }] },
    rowResults: [
      { rowNumber: 2, status: "created" },
      { rowNumber: 3, status: "skipped", error: { code: "missing_name" }, cells: ["", cell] },
    ],
  });

  expect(csv).toBe(
    `\uFEFF"Row","Reason skipped","Tag"\r\n"3","The name is empty",${expectedText}\r\n`,
  );
});
