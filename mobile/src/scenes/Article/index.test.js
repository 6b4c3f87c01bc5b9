import { act } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { launch, screen, server, wait } from "#testing/phone";
import { build } from "~/device/build";
import { refreshAdvice } from "~/stores/advice";

const BODY = `# One

## Two

### Three

Say \`MAYDAY\`.

\`\`\`
fenced
\`\`\`

    indented

---

| Channel |
| ------- |
| 16      |
`;

const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};

test("at night, all that Markdown can draw is red on black", async () => {
  const [article] = build.advice.items;
  const items = [{ ...article, bodies: { en: BODY, fr: BODY } }];
  server.on("GET /advice", () => ({ data: { ...build.advice, items } }));
  await launch({ path: `advice/${article.id}`, settings: { night: true } });
  await act(refreshAdvice);
  await wait(500);

  const { color } = styleOf(screen.getByText(article.titles.en));
  for (const text of ["MAYDAY", "fenced", "indented", "Channel", "16"])
    expect(screen.getByText(text)).toHaveStyle({ color });
  const drawn = screen
    .getByTestId("article")
    .findAll((node) => typeof node.type === "string")
    .map(styleOf);
  const lines = drawn.flatMap(
    (style) =>
      style.borderColor ?? (style.height === 1 ? style.backgroundColor : []),
  );
  expect(lines).not.toContain("#000000");
  expect(
    new Set(drawn.flatMap((style) => style.backgroundColor ?? [])),
  ).toEqual(new Set(["#000000", "#140201", "#B8301F"]));
  expect(
    ["One", "Two", "Three"].map(
      (name) => screen.getByRole("heading", { name }).props["aria-level"],
    ),
  ).toEqual([3, 3, 4]);
});
