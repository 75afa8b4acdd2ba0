import { getColumnTarget, setColumnTarget } from "../column-mapping";

it("omits the column that had the field", () => {
  expect(getColumnTarget(setColumnTarget({ name: 0 }, 1, "name"), 0)).toBe("omit");
});

it("clears the field that the column had", () => {
  expect(setColumnTarget({ name: 0 }, 0, "serial")).toEqual({ serial: 0, appendToNotes: [] });
});

it("appends columns to the notes in file order", () => {
  expect(setColumnTarget({ appendToNotes: [10] }, 2, "appendToNotes").appendToNotes).toEqual([
    2, 10,
  ]);
});
