import { assistText } from "#core/assistance/assistText.js";
import { shortReference } from "#core/assistance/reference.js";

import { aRequest, secondsAgo } from "../server/assistance/testing.js";
import {
  button,
  DESK_SCREEN,
  holdBack,
  openConsole,
} from "./support/console.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

test.use(DESK_SCREEN);

// The two alarms are told apart by the length of their loops.
const [UNSEEN, CUT_OFF] = [3, 5];

/** Returns a function that lists the loops now playing. */
async function listen(page) {
  await page.addInitScript(() => {
    window.playing = new Set();
    for (const [method, change] of [
      ["start", "add"],
      ["stop", "delete"],
    ]) {
      const real = AudioBufferSourceNode.prototype[method];
      AudioBufferSourceNode.prototype[method] = function () {
        window.playing[change](this);
        real.call(this);
      };
    }
  });
  return () =>
    page.evaluate(() =>
      [...window.playing]
        .filter(
          ({ loop, context, buffer }) =>
            loop &&
            context.state === "running" &&
            buffer.getChannelData(0).some(Boolean),
        )
        .map(({ buffer }) => buffer.duration),
    );
}

async function send(standIn, changes, as) {
  const body = aRequest(changes);
  expect((await standIn.call("POST", "/assistance", { body, as })).status).toBe(
    201,
  );
  return body;
}

async function askForCode(page, standIn, email) {
  await page.getByLabel("Email address").fill(email);
  await button(page, "Send me a code").click();
  await page.getByLabel("6-digit code").waitFor();
  return standIn.codeFor(email);
}

async function answer(page, code) {
  await page.getByLabel("6-digit code").fill(code);
  await button(page, "Sign in").click();
}

test("an operator signs in by code, and a boater cannot", async ({
  page,
  standIn,
}) => {
  await page.goto(`${standIn.url}/console/`);
  await answer(page, await askForCode(page, standIn, "skipper@example.com"));
  await expect(page.getByText("not on the operators' list")).toBeVisible();

  await button(page, "Get a new code or change address").click();
  const code = await askForCode(page, standIn, "operator@example.com");
  await answer(page, code === "000000" ? "111111" : "000000");
  await expect(page.getByText("This code is wrong")).toBeVisible();
  await expectAccessible(page);
  await answer(page, `${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(page.getByText("Nobody is waiting")).toBeVisible();

  await button(page, "Français").click();
  await page.reload();
  await expect(page.getByText("Personne n’attend")).toBeVisible();
  await button(page, "Se déconnecter").click();
  await expect(page.getByLabel("Adresse e-mail")).toBeVisible();
  await expect(page.getByTestId("cut-off")).toBeHidden();
  await expect
    .poll(() => standIn.db.selectFrom("sessions").select("id").execute())
    .toHaveLength(1);
});

test("a request rings on every page until acknowledged, and is worked by keyboard", async ({
  page,
  standIn,
}) => {
  const playing = await listen(page);
  await openConsole(page, standIn, { path: "/audit" });
  await page.keyboard.press("a");
  const phone = standIn.newInstallation();
  const { id } = await send(
    standIn,
    {
      createdAt: secondsAgo(600),
      boat: { name: "Morgane" },
      callbackNumber: "+33 6 39 98 00 01",
    },
    phone,
  );
  await expect.poll(playing).toEqual([UNSEEN]);
  await expect(page).toHaveTitle(/^1 unseen/);

  await page.getByTestId("unseen-alarm").press("Enter");
  const entry = page.getByTestId("entry");
  await expect(
    entry.getByRole("heading", { name: `Morgane ${shortReference(id)}` }),
  ).toBeFocused();
  await expect(entry).toContainText("Arrived 10 min after it was written");
  await expect(entry).toContainText("Last known position");
  await expect(page.getByTestId("entry-centre")).toContainText("CROSS Corsen");
  await expect(page.getByTestId("entry-call-back")).toHaveAttribute(
    "href",
    "tel:+33639980001",
  );
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await expect(entry).toContainText("With you");
  await expect.poll(playing).toEqual([]);

  await standIn.call("POST", `/assistance/${id}/positions`, {
    as: phone,
    body: { lat: 48.375, lon: -4.7875, fixAt: secondsAgo(0) },
  });
  await expect(page.getByTestId("entry-lat")).toHaveText("48° 22.500' N");
  await expect(entry).toContainText("1.00 NM towards 000°");

  await send(standIn, { boat: { name: "Albatros" } });
  await expect(page.getByTestId("queue-entry")).toHaveText([
    /Albatros/,
    /Morgane/,
  ]);
  for (const key of ["Escape", "ArrowUp", "Enter"])
    await page.keyboard.press(key);
  await expect(entry.getByRole("heading", { name: "Albatros" })).toBeFocused();
});

test("notes, sea rescue, closing and search; markup stays text", async ({
  page,
  standIn,
}) => {
  const markup = `<img src=x onerror="document.title='run'"><b>{{count}} $t(title)</b>`;
  const { id } = await send(standIn, {
    note: markup,
    boat: { name: markup, colour: "<i>red</i>" },
    policyNumber: "<u>77</u>",
  });
  await openConsole(page, standIn, { path: `/queue/${id}` });
  await expect(page.getByTestId("entry-note")).toHaveText(markup);

  const note = page.getByLabel("New note");
  standIn.fault({ method: "POST", path: /notes$/, status: 500, times: 1 });
  await note.fill(markup);
  await note.press("Control+Enter");
  await expect(page.getByText("The server could not do this")).toBeVisible();
  await button(page, "Note it").click();
  await expect(note).toHaveValue("");
  await expect(page.getByTestId("entry-notes")).toContainText(markup);
  await expect(page.locator("main").locator("img[src=x], b, i, u")).toHaveCount(
    0,
  );

  await button(page, "Passed to sea rescue…").click();
  await button(page, "Mark as passed").click();
  await button(page, "Close…").click();
  await button(page, "Close it").click();
  await expect(page.getByText("Choose how it ended")).toBeVisible();
  await page.getByLabel("Outcome").selectOption("towed");
  await page.getByLabel("Private note (optional)").fill("Towed to Camaret");
  page.once("dialog", (question) => question.dismiss());
  await page.keyboard.press("Escape");
  await button(page, "Close it").click();
  await expect(page.getByText("Nobody is waiting")).toBeVisible();

  await page.getByRole("searchbox").fill(shortReference(id));
  await expect(page.getByTestId("queue-entry")).toContainText("Towed in");
  await page.getByRole("link", { name: "Audit trail" }).click();
  await expect(page.locator("tbody tr").nth(0)).toContainText(
    "Towed to Camaret",
  );
  await expect(page.locator("tbody tr").nth(2)).toContainText(markup);
});

test("a hidden tab rings even if an event is lost and its next look at the queue fails", async ({
  page,
  standIn,
}) => {
  await page.routeWebSocket(/operator\/live/, (socket) =>
    socket.onMessage(() => socket.send('{"type":"ready"}')),
  );
  await page.clock.install();
  await openConsole(page, standIn);
  await expect(page.getByText("Nobody is waiting")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  });
  standIn.fault({ method: "GET", path: /assistance/, status: 502, times: 1 });
  await send(standIn);
  await page.clock.fastForward(31_000);
  await expect(page).toHaveTitle(/^1 unseen/);
});

test("a position's age is right on a computer whose clock is slow", async ({
  page,
  standIn,
}) => {
  await page.clock.setSystemTime(Date.now() - 600_000);
  const { id } = await send(standIn, { fixAt: secondsAgo(540) });
  await openConsole(page, standIn, { path: `/queue/${id}` });
  await expect(page.getByTestId("entry")).toContainText("Last known position");
  await expect(page.getByTestId("entry-fix-age")).toContainText("9 min old");
});

test("a position from before the server's clock was set back does not pass for fresh", async ({
  page,
  standIn,
}) => {
  const { id } = await send(standIn);
  await page.route("**/operator/**", async (route) => {
    const response = await route.fetch();
    const date = new Date(Date.now() - 3600_000).toUTCString();
    await route.fulfill({ response, headers: { ...response.headers(), date } });
  });
  await openConsole(page, standIn, { path: `/queue/${id}` });
  await expect(page.getByTestId("entry")).toContainText("Last known position");
  await page.unrouteAll({ behavior: "wait" });
});

test("a case is worked even if the rest of the console does not load", async ({
  page,
  standIn,
}) => {
  const { id } = await send(standIn);
  await page.route(/assets\/(?!index).*\.js$/, (route) => route.abort());
  await openConsole(page, standIn, { path: `/queue/${id}` });
  await expect(page.getByTestId("entry")).toContainText("did not load");
  await page.getByTestId("entry-acknowledge").press("Enter");
  await expect(page.getByTestId("entry-stage")).toHaveText("In hand");
});

test("a note being typed outlives the sending of the last, and is its writer's alone", async ({
  page,
  standIn,
}) => {
  const { id } = await send(standIn);
  await openConsole(page, standIn, { path: `/queue/${id}` });
  const note = page.getByLabel("New note");
  const release = await holdBack(page, "POST");
  await note.fill("Tug called.");
  await note.press("Control+Enter");
  await note.pressSequentially(" ETA 15:40");
  await release();
  await expect(note).toHaveValue("ETA 15:40");

  await standIn.signInOperator("second@example.com");
  await button(page, "Sign out").click();
  await answer(page, await askForCode(page, standIn, "second@example.com"));
  await expect(note).toHaveValue("");
});

test("the slower of two operators is told who took it", async ({
  page,
  standIn,
}) => {
  const { id } = await send(standIn);
  await openConsole(page, standIn, { path: `/queue/${id}` });
  await page.route(`**/operator/assistance/${id}`, async (route) => {
    if (route.request().method() === "PATCH") {
      const as = await standIn.signInOperator("yann@example.com");
      await standIn.call("PATCH", `/operator/assistance/${id}`, {
        as,
        body: { status: "acknowledged" },
      });
    }
    await route.continue();
  });
  await button(page, "Acknowledge").click();
  await expect(
    page.getByText("yann@example.com has just taken this one."),
  ).toBeVisible();
  await expect(page.getByTestId("queue-entry")).toContainText("yann");
});

test("a pasted SMS is joined by its request on screen, with the note being typed", async ({
  page,
  standIn,
}) => {
  const request = aRequest({ boat: { name: "Morgane" } });
  await openConsole(page, standIn);
  await button(page, "Paste an SMS").click();
  const text = page.getByLabel("The text");
  await text.fill(assistText(request).replace("POB 3", ""));
  await expect(page.getByText("must be followed by POB")).toBeVisible();
  await text.fill(`From: unknown\n${assistText(request)}`);
  await page.getByLabel("Sender's number").fill("06 39 98 00 01");
  await expect(page.getByRole("dialog")).toContainText(
    "48° 21.500' N 004° 47.250' W",
  );
  await expectAccessible(page);
  await button(page, "Add to the queue").click();
  await page.getByLabel("New note").fill("Half a thought");

  await send(standIn, request);
  await expect(page.getByTestId("entry-reference")).toHaveText(
    shortReference(request.id),
  );
  await expect(page.getByTestId("queue-entry")).toHaveText([/Morgane/]);
  await expect(page.getByLabel("New note")).toHaveValue("Half a thought");
});

test("a console that is cut off says so loudly, and catches up", async ({
  page,
  standIn,
}) => {
  const playing = await listen(page);
  const operator = await openConsole(page, standIn);
  await page.keyboard.press("a");
  await standIn.stop();
  await expect(page.getByTestId("cut-off")).toContainText("Disconnected");
  await expect.poll(playing).toEqual([CUT_OFF]);

  await send(standIn);
  await standIn.restart();
  await expect(page.getByTestId("queue-entry")).toHaveCount(1);
  await expect.poll(playing).toEqual([UNSEEN]);

  standIn.fault({ path: "/operator/assistance", status: 500 });
  await standIn.restart();
  await expect(page.getByTestId("unseen-alarm")).toHaveText(
    "The queue cannot be loaded",
  );

  await standIn.call("POST", "/auth/sign-out", { as: operator });
  await expect(page.getByTestId("cut-off")).toContainText("Signed out");
  await expect.poll(playing).toEqual([CUT_OFF]);
});

test("a link that dies without closing is noticed", async ({
  page,
  standIn,
}) => {
  let sockets = 0;
  await page.routeWebSocket(/operator\/live/, (socket) => {
    if (sockets++ === 0)
      socket.onMessage(() => socket.send('{"type":"ready"}'));
  });
  await page.clock.install();
  await openConsole(page, standIn);
  await page.clock.fastForward(26_000);
  await expect(page.getByTestId("cut-off")).toBeVisible();
});

for (const [language, dark, width] of [
  ["en", false, 1280],
  ["fr", true, 320],
]) {
  test(`the queue is accessible in ${language}, ${dark ? "dark" : "light"}, ${width} wide`, async ({
    page,
    standIn,
  }) => {
    await page.setViewportSize({ width, height: 700 });
    standIn.fault({ path: /^\/tiles/, status: 500 });
    const { id } = await send(standIn, {
      reason: "medical",
      note: "x".repeat(500),
      createdAt: secondsAgo(600),
    });
    await openConsole(page, standIn, { language, dark });
    await page.getByTestId("queue-entry").waitFor();
    await expectAccessible(page);

    await page.getByTestId("queue-entry").click();
    await expect(page.getByTestId("entry-reference")).toHaveText(
      shortReference(id),
    );
    await expect(page.locator(".map-grid").first()).toBeVisible();
    await expect(page.locator(".map-boat")).toBeVisible();
    await expectAccessible(page);
    expect(
      await page.evaluate(() => document.documentElement.scrollWidth),
    ).toBe(width);
  });
}

test("a row stays put under a moving pointer, and a click that nobody meant does nothing", async ({
  page,
  standIn,
}) => {
  await send(standIn, { boat: { name: "Aimed at" } });
  await openConsole(page, standIn);
  const rows = page.getByTestId("queue-entry");
  // Sound that is slow to start shows its warning for a moment, which moves the list.
  await page.addStyleTag({ content: ".banner { display: none !important }" });
  await rows.hover({ position: { x: 40, y: 10 } });
  await send(standIn, { reason: "medical", boat: { name: "Newcomer" } });
  await expect(rows).toHaveText([/Aimed at/, /Newcomer/]);

  await page.waitForFunction(() =>
    document
      .querySelector("[data-testid=queue-entry]:hover")
      ?.textContent.includes("Newcomer"),
  );
  await page.mouse.down();
  await page.mouse.up();
  await expect(page).toHaveURL(/queue$/);

  await button(page, "Dark theme").dblclick();
  await expect(page.locator("html")).toHaveAttribute("data-theme", "dark");
});
