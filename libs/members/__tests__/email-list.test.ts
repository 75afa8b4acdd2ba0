import { emailListSchema, parseEmailList } from "../email-list";

it.each([
  "ana@example.com tom@example.com",
  "ana@example.com, tom@example.com,",
  "ana@example.com\r\n\r\ntom@example.com\r\n",
  "Ana Costa <ana@example.com>; Tom Walsh <tom@example.com>",
  "ana@example.com ANA@example.com\ttom@example.com",
])("reads two emails from %j", (text) => {
  expect(parseEmailList(text)).toEqual(["ana@example.com", "tom@example.com"]);
});

it.each([
  ["Enter at least one email", " , "],
  ["“tom@example” is not an email", "ana@example.com tom@example"],
  [
    "You can invite up to 100 people at a time",
    Array.from({ length: 101 }, (_, index) => `${index}@example.com`).join(),
  ],
])("reports: %s", (expectedMessage, text) => {
  expect(emailListSchema.safeParse(text).error.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
