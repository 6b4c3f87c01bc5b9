import wordsOf from "./locales";

const outline = (value) =>
  typeof value === "string"
    ? [...new Set(value.match(/{{\w+/g))]
        .filter((name) => name !== "{{count")
        .sort()
    : Object.fromEntries(
        Object.entries(value).map(([key, inner]) => [key, outline(inner)]),
      );

test("French and English have the same texts, with the same blanks to fill", () => {
  expect(outline(wordsOf("fr"))).toEqual(outline(wordsOf("en")));
});
