import en from "./locales/en";
import fr from "./locales/fr";

const outline = (value) =>
  typeof value === "string"
    ? [...new Set(value.match(/{{\w+/g))]
        .filter((name) => name !== "{{count")
        .sort()
    : Object.fromEntries(
        Object.entries(value).map(([key, inner]) => [key, outline(inner)]),
      );

test("French and English have the same texts, with the same blanks to fill", () => {
  expect(outline(fr)).toEqual(outline(en));
});
