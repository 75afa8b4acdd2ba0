import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { createWorkbook } from "../../../../test/imports.ts";
import { readImportFile } from "../reader/import-file.ts";

function readContent(content, options = {}) {
  return readImportFile(Buffer.from(content), options);
}

async function readFields(content, options = {}) {
  return (await readContent(content, options)).rows.map(({ fields, error }) => error ?? fields);
}

describe("CSV dialects", () => {
  const csv = 'Name,Tag,Notes\nCafé’s drill,00412,"€5\nper day"\nSaw,12345678901234567890,\n';
  const expectedFields = [
    { name: "Café’s drill", tagCode: "00412", notes: "€5\nper day" },
    { name: "Saw", tagCode: "12345678901234567890", notes: null },
  ];

  it.each([
    ["no irregularity", csv],
    ["a byte order mark", `\uFEFF${csv}`],
    ["Windows-1252", iconv.encode(csv, "windows-1252")],
    ["UTF-16LE", iconv.encode(`\uFEFF${csv}`, "utf-16le")],
    ["UTF-16BE and no byte order mark", iconv.encode(csv, "utf-16be")],
    ["semicolons", csv.replaceAll(",", ";")],
    ["tabs", csv.replaceAll(",", "\t")],
    ["CRLF", csv.replaceAll("\n", "\r\n")],
    ["CR", csv.replaceAll("\n", "\r")],
    ["mixed line ends", csv.replace("\n", "\r\n")],
    ["title rows", `Equipment\nExported May 3, 2026, by Sam\n\n${csv.replaceAll(",", ";")}`],
    ["a sep= line", `sep=^\n${csv.replaceAll(",", "^")}`],
    ["empty rows", csv.replace("\nSaw", "\n\n,,\n , ,\nSaw")],
    ["repeated and empty headers", csv.replace("Notes", "Notes,,Name,")],
    ["a repeated header row", csv.replace("\nSaw", "\nName,Tag,Notes\nSaw")],
    ["NUL padding", csv.replace("Saw", "Saw\0")],
    ["a code fence", "```csv\n" + csv + "```"],
    ["a tag in a text formula", csv.replace("00412", '="00412"')],
  ])("reads the same assets from a file with %s", async (_description, content) => {
    expect(await readFields(content)).toMatchObject(expectedFields);
  });

  it("keeps the commas in a list with one column", async () => {
    expect(await readFields("Name\nDrill, cordless")).toMatchObject([{ name: "Drill, cordless" }]);
  });

  it("keeps an inch mark", async () => {
    expect(await readFields('Name,Tag\n12" saw,T-1')).toMatchObject([{ name: '12" saw' }]);
  });

  it("decodes with the requested encoding", async () => {
    const content = iconv.encode("Name\nSäge", "macintosh");

    expect(await readFields(content, { encoding: "macintosh" })).toMatchObject([{ name: "Säge" }]);
  });

  it("numbers rows as a spreadsheet does", async () => {
    const { rows } = await readContent('sep=,\nTools\n\nName,Notes\nDrill,"a\nb"\n\nSaw,');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it("reads the first row of a file without a header", async () => {
    const options = { headerRowNumber: 0, mapping: { name: 0 } };

    expect(await readFields("Drill\nSaw", options)).toMatchObject([
      { name: "Drill" },
      { name: "Saw" },
    ]);
  });
});

describe("mapping", () => {
  it.each([
    ["Asset Name,Asset Tag,Serial Number", { name: 0, tagCode: 1, serial: 2 }],
    ["S/N,Barcode,Item Name", { serial: 0, tagCode: 1, name: 2 }],
    ["Entry Name,Tags,Full Name", { name: 0 }],
    ["title,description,serial_no.", { name: 0, notes: 1, serial: 2 }],
    ["Name,Asset Name,Asset #", { name: 1, tagCode: 2 }],
    ["Item,Type,Bin", { name: 0, category: 1 }],
    ["Bin,Type,Item", { category: 1 }],
  ])("suggests a mapping for %s", async (header, expectedMapping) => {
    expect((await readContent(`${header}\na,b,1`)).layout.mapping).toEqual(expectedMapping);
  });

  it("suggests the column with values when a header is repeated", async () => {
    expect((await readContent("Name,Name\n,Drill")).layout.mapping).toEqual({ name: 1 });
  });

  it("appends columns to the notes", async () => {
    const mapping = { name: 0, notes: 1, appendToNotes: [2, 3] };

    expect(await readFields("Name,Notes,Bin,Cost\nDrill,Loud,A1,", { mapping })).toMatchObject([
      { notes: "Loud\nBin: A1" },
    ]);
  });
});

describe("row issues", () => {
  it.each([
    [",T-1,", { code: "missing_name" }],
    ["Drill,4.00638E+12,", { code: "scientific_notation", field: "tagCode" }],
    ['Drill,"4,00638E+12",', { code: "scientific_notation", field: "tagCode" }],
    ["Drill,T-1,morse", { code: "invalid_value", field: "codeFormat" }],
    ["Total,,", { code: "total_row" }],
    ["Drill, cordless,T-1,qr", { code: "extra_cells" }],
  ])("reports the row %s", async (row, expectedError) => {
    expect(await readFields(`Name,Tag,Code format\n${row}`)).toMatchObject([expectedError]);
  });

  it("reports a name of 201 characters", async () => {
    expect(await readFields(`Name\n${"x".repeat(201)}`)).toMatchObject([{ code: "too_long" }]);
  });

  it("accepts a tag that only resembles scientific notation", async () => {
    expect(await readFields("Name,Tag\nDrill,12E45")).toMatchObject([{ tagCode: "12E45" }]);
  });

  it("only warns about a serial in scientific notation", async () => {
    expect((await readContent("Name,Serial\nDrill,1.2E+15")).rows).toMatchObject([
      { error: undefined, warning: { code: "scientific_notation", field: "serial" } },
    ]);
  });
});

describe("workbooks", () => {
  async function readTagCell(cell) {
    const [fields] = await readFields(
      await createWorkbook({
        Tools: [
          ["Name", "Tag"],
          ["Drill", cell],
        ],
      }),
    );
    return fields;
  }

  it.each([
    ["00412", "00412"],
    [4006381333931, "4006381333931"],
    [{ value: 412, format: "00000" }, "00412"],
    [{ value: 123456, format: "00\\-00" }, "1234-56"],
    [{ value: 7, format: '"PB-"0000' }, "PB-0007"],
  ])("reads the cell %j as %s", async (cell, expectedTagCode) => {
    expect((await readTagCell(cell)).tagCode).toBe(expectedTagCode);
  });

  it("reports a numeric tag that has lost digits", async () => {
    expect((await readTagCell(1234567890123450)).code).toBe("scientific_notation");
  });

  it("counts empty rows in row numbers", async () => {
    const workbook = await createWorkbook({ Tools: [["Our tools"], [], ["Name"], [], ["Drill"]] });

    expect((await readContent(workbook)).rows).toMatchObject([{ rowNumber: 5 }]);
  });

  const sheets = {
    Cover: [["Inventory"]],
    Van: [["Name"], ["Drill"]],
    Shop: [["Name"], ["Lathe"]],
  };

  it("reads the first sheet with a name column", async () => {
    expect(await readFields(await createWorkbook(sheets))).toMatchObject([{ name: "Drill" }]);
  });

  it("reads the requested sheet", async () => {
    const fields = await readFields(await createWorkbook(sheets), { sheetName: "Shop" });

    expect(fields).toMatchObject([{ name: "Lathe" }]);
  });
});

describe("unreadable files", () => {
  it.each([
    ["an empty file", "", "no_rows"],
    ["a header alone", "Name,Tag\n", "no_rows"],
    ["a PDF", "%PDF-1.7\n1 0 obj", "not_a_table"],
    ["a PNG image", Buffer.from("89504e470d0a1a0a0000000d4948445200000001", "hex"), "not_a_table"],
    ["a web page", "<!doctype html>\n<p>Sign in</p>", "not_a_table"],
    ["JSON", '[\n{"name": "Drill"}]', "not_a_table"],
    ["a truncated archive", Buffer.from("504b03041400", "hex"), "not_a_table"],
    ["an .xls workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), "unsupported_workbook"],
  ])("rejects %s", async (_description, content, code) => {
    await expect(readContent(content)).rejects.toMatchObject({ code });
  });

  it("names the row of an unclosed quote", async () => {
    await expect(readContent('Name,Tag\nSaw,T-1\n"Drill,T-2\nLevel,T-3')).rejects.toMatchObject({
      code: "unclosed_quote",
      details: { rowNumber: 3 },
    });
  });
});
