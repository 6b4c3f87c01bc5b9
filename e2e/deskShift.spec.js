// A busy shift at the desk, worked without a mouse.
import { DESK_SCREEN, openConsole } from "./support/console.js";
import { expect, test } from "./support/fixtures.js";
import { aBusySaturday } from "./support/shift.js";

test.use(DESK_SCREEN);

/** An operator who has only a keyboard: nothing here clicks, fills or sets the focus. */
async function atKeyboard(page, standIn, email) {
  await openConsole(page, standIn, { email });
  const { keyboard } = page;
  const heading = page.getByTestId("entry").getByRole("heading").first();
  const hasFocus = (target) =>
    target.evaluate((element) => element === document.activeElement);

  async function press(...keys) {
    for (const key of keys) await keyboard.press(key);
  }
  async function tabTo(target, key = "Tab") {
    for (let stops = 0; !(await hasFocus(target)); stops += 1) {
      expect(stops).toBeLessThan(60);
      await press(key);
    }
  }
  return {
    page,
    heading,
    rows: page.getByTestId("queue-entry"),
    entry: page.getByTestId("entry"),
    alarm: page.getByTestId("unseen-alarm"),
    named: (name) => page.getByRole("button", { name }),
    press,
    tabTo,
    type: (text) => keyboard.type(text),
    /** Waits for a case to be open and ready for the next key. */
    async isOn(name) {
      await expect(heading).toContainText(name);
      await expect(heading).toBeFocused();
    },
  };
}

test("two operators work forty cases and hand over, by keyboard alone", async ({
  page,
  browser,
  standIn,
}) => {
  const boats = await aBusySaturday(standIn);
  const anna = await atKeyboard(page, standIn, "anna@example.com");
  const yannsPage = await browser.newPage(DESK_SCREEN);
  const yann = await atKeyboard(yannsPage, standIn, "yann@example.com");

  await test.step("danger comes first, and fifteen rows fit", async () => {
    await expect(anna.rows.nth(0)).toContainText(/Bernache.*Medical/);
    await expect(anna.rows.nth(1)).toContainText(/Guillemot.*Going ashore/);
    await expect(anna.rows.nth(2)).toContainText(/Morgane.*NM .* of /);
    await expect(anna.rows.nth(14)).toBeInViewport({ ratio: 1 });
    await expect(page.locator(".map-case")).toHaveCount(40);
  });

  await test.step("Anna passes the chest pain to sea rescue", async () => {
    await anna.press("Alt+n");
    await anna.isOn("Bernache");
    await anna.tabTo(anna.named("Passed to sea rescue…"));
    await anna.press("Enter");
    await anna.type("CROSS Étel");
    await anna.press("Tab", "Enter");
    await expect(yann.rows.nth(1)).toContainText(/Bernache.*sea rescue.*anna/);
  });

  await test.step("Yann writes to the boat going ashore, and sends the nearest tug", async () => {
    await yann.press("Alt+n");
    await yann.isOn("Guillemot");
    await yann.press("Alt+m");
    await yann.tabTo(yann.named("Can you anchor?"));
    await yann.press("Enter", "Control+Enter");
    const messages = yannsPage.getByTestId("entry-message");
    await expect(messages).toHaveText([/Pouvez-vous mouiller.*Not delivered/]);

    const { messages: asked } = await boats.Guillemot.post();
    await boats.Guillemot.post({
      received: [asked[0].id],
      messages: [{ id: "reply", quick: "no" }],
    });
    await expect(messages).toHaveText([/Delivered/, /^No/]);
    await expect(yann.alarm).toHaveText("39 unseen");
    await expect(anna.alarm).toHaveText("38 unseen");

    await yann.press("Alt+s");
    await yann.tabTo(yann.named(/^Choose /).first());
    await yann.press("Enter");
    await yann.type("25");
    await yann.press("Enter");
    await expect(yann.entry).toContainText("Help is on its way");
    expect((await boats.Guillemot.post()).stage).toBe("dispatched");
  });

  const waiting = Object.keys(boats).filter(
    (name) => !["Bernache", "Guillemot"].includes(name),
  );
  await test.step("they take the rest in turn, the longest wait first", async () => {
    for (const [n, name] of waiting.entries()) {
      const operator = n % 2 ? yann : anna;
      await expect(operator.alarm).toHaveText(`${waiting.length - n} unseen`);
      await operator.press("Alt+n");
      await operator.isOn(name);
      await operator.press("Alt+a");
    }
    await expect(anna.alarm).toBeHidden();
  });

  await test.step("Anna hands one case over, and Yann takes another", async () => {
    await anna.press("Escape", "Home", "Enter");
    await anna.isOn("Bernache");
    await anna.press("Alt+p");
    await anna.type("Helicopter at 15:10");
    await anna.press("Control+Enter");
    await expect(page.getByTestId("entry-notes")).toContainText("Helicopter");
    await anna.press("Alt+h");
    await expect(page.getByRole("option", { name: "yann@" })).toBeAttached();
    await anna.type("yann");
    await anna.press("Tab", "Enter");

    await expect(yann.alarm).toHaveText("1 unseen");
    await expect(anna.alarm).toBeHidden();
    await yann.press("Alt+n");
    await yann.isOn("Bernache");
    await expect(yann.entry).toContainText("Helicopter at 15:10");
    await yann.press("Alt+a");
    await expect(yann.alarm).toBeHidden();

    await yann.press("Escape", "Home", "ArrowDown", "ArrowDown", "Enter");
    await yann.isOn("Morgane");
    await yann.press("Tab", "Enter");
    await expect(yann.entry).toContainText("With you");
    await expect(anna.named("Mine")).toHaveText("Mine 18");
  });

  await test.step("Anna closes Yann's case, and his half-written note stays", async () => {
    await yann.press("Alt+p");
    await yann.type("Called the harb");
    await anna.press("Escape", "Home", "ArrowDown", "ArrowDown", "Enter");
    await anna.isOn("Morgane");
    await anna.press("Alt+x");
    await expect(page.getByRole("dialog")).toContainText(
      "This case is with yann@example.com",
    );
    await anna.type("Got");
    await anna.press("Tab", "Tab", "Enter");
    await expect(yann.entry).toContainText("Closed by anna@example.com");
    await yann.type("our");
    await expect(yannsPage.getByLabel("New note")).toHaveValue(
      "Called the harbour",
    );
    await anna.isOn("Morgane");
  });

  await test.step("Anna closes three of her own, and the figures count them", async () => {
    await anna.press("Alt+q");
    await anna.tabTo(anna.named("Mine"));
    await anna.press("Enter");
    await anna.tabTo(anna.rows.first());
    for (const name of ["Sirocco", "Pen-Duig", "Alizé"]) {
      await expect(anna.rows.first()).toContainText(name);
      await anna.press("Escape", "Enter");
      await anna.isOn(name);
      await anna.press("Alt+x", "T", "Tab", "Tab", "Enter");
      await expect(anna.entry).toContainText("Closed by");
      await anna.isOn(name);
    }
    await expect(anna.rows).toHaveCount(15);

    await anna.tabTo(page.getByRole("link", { name: "Figures" }), "Shift+Tab");
    await anna.press("Enter");
    await expect(page.getByTestId("figures-total")).toHaveText("40");
    await expect(
      page.getByRole("table", { name: "By outcome" }).getByRole("row"),
    ).toHaveText([/Still open36/, /Towed in3/, /Got going alone1/]);
  });
  await yannsPage.close();
});
