import fc from "fast-check";

const malformedValue = fc.constantFrom(
  null,
  true,
  -1,
  0.5,
  1e308,
  2 ** 31,
  "",
  " ",
  "\0",
  "\ud800",
  "%",
  "\\",
  "'; select 1; --",
  "=1+1",
  "a\r\nBcc: b",
  "a".repeat(3000),
  "😀".repeat(150),
  [],
  [[]],
  [null],
  {},
  { length: 1e9 },
);

const BOUNDARY_TIMES = [
  "1970-01-01T00:00:00+14:00",
  "2999-12-31T23:59:59.999999-12:00",
  "0000-01-01T00:00:00Z",
  "2027-02-30T00:00:00Z",
  ...[-1, 0, 1, 2, 30, 31].map((dayOffset) =>
    new Date(Date.now() + dayOffset * 86_400_000).toISOString(),
  ),
];

function createStringArbitrary({ format, pattern, minLength = 0, maxLength = 40 }) {
  if (format === "uuid") return fc.uuid();
  if (format === "email") return fc.emailAddress();
  if (format === "date-time") return fc.constantFrom(...BOUNDARY_TIMES);
  if (format === "date") return fc.constantFrom(...BOUNDARY_TIMES.map((time) => time.slice(0, 10)));
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ unit: "binary", minLength, maxLength }),
    fc.constant("ﷺ".repeat(maxLength)),
  );
}

function createValidArbitrary(schema, context) {
  if (schema.$ref)
    return createValidArbitrary(context.schemas[schema.$ref.split("/").at(-1)], context);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives)
    return fc.oneof(
      ...alternatives.map((alternative) => createValidArbitrary(alternative, context)),
    );

  switch ([schema.type].flat()[0]) {
    case "string":
      return createStringArbitrary(schema);
    case "number":
    case "integer":
      return fc.constantFrom(schema.minimum ?? -1e15, schema.maximum ?? 1e15, 0, 1, 43.65);
    case "boolean":
      return fc.boolean();
    case "array":
      return fc.array(createValidArbitrary(schema.items, context), { maxLength: 3 });
    default:
      return createObjectArbitrary(schema, context);
  }
}

/**
 * Generates objects for a JSON Schema. Most fields are valid, often at a boundary, so that requests reach the
 * database; the others are malformed. `context.knownValues` gives real values by field name.
 */
export function createObjectArbitrary({ properties = {}, required = [] }, context) {
  const fields = Object.entries(properties).map(([name, schema]) => {
    const knownValues = context.knownValues[name];
    const validValue = knownValues
      ? fc.constantFrom(...knownValues)
      : createValidArbitrary(schema, context);
    return [
      name,
      fc.oneof({ weight: 6, arbitrary: validValue }, { weight: 1, arbitrary: malformedValue }),
    ];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}
