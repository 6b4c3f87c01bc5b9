// Retakes docs/images/app.png and console.png from the demo: node scripts/readme-pictures.js
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { chromium, expect } from "@playwright/test";
import sharp from "sharp";

import { destination } from "#core/geo.js";
import { DESK_SCREEN, openCase, openConsole } from "../e2e/support/console.js";
import { attachPhone, PHONE } from "../e2e/support/phone.js";
import { aRequest } from "../server/assistance/testing.js";
import { startStandIn } from "../server/testing/standIn.js";
import { launchOptions } from "./support/chromium.js";
import { ROOT } from "./support/run.js";
import { build } from "./support/setup.js";

const BOAT = { lat: 48.315, lon: -4.625, speed: 3.2, course: 62 };
const GAP = 12;
// For the chart's tiles to be drawn.
const SETTLE_MS = 4000;
const OTHER_BOATS = [
  {
    reason: "grounding",
    note: "On the sand, tide rising",
    lat: 47.55,
    lon: -2.92,
  },
  {
    reason: "breakdown",
    note: "Rope round the propeller",
    lat: 48.7,
    lon: -2.1,
  },
];

await build();
const server = await startStandIn();
const browser = await chromium.launch(launchOptions());

async function picture(page) {
  await page.mouse.move(0, 0);
  await sleep(SETTLE_MS);
  return page.screenshot();
}

/** A picture of a new phone, opened at `path`, after `act(find, phone)`. */
async function phonePicture(path, act, options) {
  const page = await browser.newPage(PHONE);
  const phone = await attachPhone(page, server.url);
  await phone.open(path, { fix: BOAT, ...options });
  await act?.((id) => page.getByTestId(id).last(), phone);
  const taken = await picture(page);
  await page.close();
  return taken;
}

let consolePicture;

async function askForATow(find) {
  await find("request-reason-towing").click();
  await find("request-pob").fill("3");
  await find("request-note").fill("The engine has stopped");
  await find("request-send").click();

  const desk = await browser.newPage({ ...PHONE, ...DESK_SCREEN });
  const operator = await openConsole(desk, server);
  await desk.getByTestId("queue-entry").waitFor();
  const { body } = await server.call("GET", "/operator/assistance", operator);
  const url = `/operator/assistance/${body.items[0].id}`;
  const etaAt = new Date(Date.now() + 40 * 60_000).toISOString();
  await openCase(desk);
  await server.call("POST", `${url}/dispatch`, {
    ...operator,
    body: { provider: "Demo Towing", etaAt },
  });
  await expect(find("request-status")).toHaveText(/^Help is on its way/);
  for (const boat of OTHER_BOATS)
    await server.call("POST", "/assistance", { body: aRequest(boat) });
  consolePicture = await picture(desk);
}

async function turnBack(find, phone) {
  await expect(find("map-lat")).toHaveText(/\d/);
  await find("mob-button").click();
  let fix = BOAT;
  for (let second = 0; second < 22; second++) {
    const course = fix.course + (second < 10 ? 0 : 8);
    fix = { ...fix, ...destination(fix, fix.speed, course), course };
    await sleep(1000);
    await phone.holdGps(fix);
  }
}

function save(image, name) {
  return image.png({ palette: true }).toFile(join(ROOT, "docs/images", name));
}

try {
  const phones = [
    await phonePicture(""),
    await phonePicture("distress"),
    await phonePicture("help/request", askForATow, {
      fix: { ...BOAT, speed: 0 },
    }),
    await phonePicture("", turnBack),
    await phonePicture("", null, { settings: { night: true } }),
  ];
  const { width, height } = PHONE.viewport;
  const strip = sharp({
    create: {
      width: phones.length * (width + GAP) - GAP,
      height,
      channels: 3,
      background: "#fff",
    },
  }).composite(
    phones.map((input, index) => ({
      input,
      left: index * (width + GAP),
      top: 0,
    })),
  );
  await save(strip, "app.png");
  await save(sharp(consolePicture), "console.png");
} finally {
  await browser.close();
  await server.close();
}
