import { setTimeout as sleep } from "node:timers/promises";

export const PHONE = {
  viewport: { width: 390, height: 780 },
  locale: "en-GB",
  timezoneId: "Europe/Paris",
};
export const SMALL_PHONE = { width: 320, height: 568 };
export const OFF_BREST = { lat: 48.358333, lon: -4.7875 };

// Runs in the page. Following a tel: link makes Chromium ignore the mouse, so links are noted and stopped.
function preparePage({ stored, textScale }) {
  window.navigation?.addEventListener("navigate", (event) => {
    if (!/^(tel|sms|mailto):/.test(event.destination.url)) return;
    event.preventDefault();
    window.noteLink(event.destination.url);
  });
  for (const [name, value] of Object.entries(stored)) {
    const key = `marine-assistance/${name}`;
    if (location.protocol !== "http:" || localStorage.getItem(key)) continue;
    localStorage.setItem(
      key,
      typeof value === "string" ? value : JSON.stringify(value),
    );
  }
  if (textScale) {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${textScale * 100}% }`);
    document.adoptedStyleSheets = [sheet];
  }
}

const BETWEEN_TAPS_MS = 510;
const lastTapAt = new WeakMap();
let clickAtOnce;

/** Makes a `tap()` at a person's pace, because the app takes a quicker second tap for a bounce. */
export async function paced(page, tap) {
  if (!lastTapAt.has(page)) return tap();
  await sleep(Math.max(0, lastTapAt.get(page) + BETWEEN_TAPS_MS - Date.now()));
  const result = await tap();
  lastTapAt.set(page, Date.now());
  return result;
}

/** Has every `locator.click()` on this page keep that pace. */
function paceClicks(page) {
  lastTapAt.set(page, 0);
  if (clickAtOnce) return;
  const locators = Object.getPrototypeOf(page.locator("body"));
  clickAtOnce = locators.click;
  locators.click = function (options) {
    return paced(this.page(), () => clickAtOnce.call(this, options));
  };
}

/**
 * Drives a page as a phone that uses the server at `url`.
 * - `open(path, { fix, firstRun, location, settings, stored, textScale })`: `fix: null` gives no
 *   position, and `stored` are storage entries that an earlier run left.
 * - `gps({ lat, lon, speed, course, accuracy })` delivers one fix; `holdGps` repeats one each second.
 * - `doubleTap(testId)` taps twice on one spot, as a bouncing finger does.
 * - `links` are the tel:, sms: and mailto: links opened; `errors` what the page threw.
 */
export async function attachPhone(page, url) {
  const cdp = await page.context().newCDPSession(page);
  const links = [];
  const errors = [];
  let held;
  paceClicks(page);
  await page.exposeFunction("noteLink", (link) => links.push(link));
  page.on("pageerror", (error) => errors.push(error));
  page.on("close", () => clearInterval(held));

  const deliver = ({ lat, lon, speed, course, accuracy = 5 }) =>
    cdp.send("Emulation.setGeolocationOverride", {
      latitude: lat,
      longitude: lon,
      accuracy,
      speed: speed ?? undefined,
      heading: course ?? undefined,
    });

  function gps(fix) {
    clearInterval(held);
    return deliver(fix);
  }

  async function holdGps(fix) {
    await gps(fix);
    held = setInterval(() => deliver(fix).catch(() => {}), 1000);
  }

  async function open(
    path = "",
    {
      fix = OFF_BREST,
      firstRun,
      location = true,
      settings,
      stored,
      textScale,
    } = {},
  ) {
    await page
      .context()
      .grantPermissions(location ? ["geolocation", "notifications"] : []);
    const state = { onboarded: true, ...settings };
    await page.addInitScript(preparePage, {
      stored: firstRun ? {} : { settings: { version: 1, state }, ...stored },
      textScale,
    });
    if (location && fix) await holdGps(fix);
    await page.goto(`${url}/app/${path}`);
  }

  const doubleTap = (testId) =>
    paced(page, () => page.getByTestId(testId).last().dblclick({ delay: 30 }));

  return {
    doubleTap,
    page,
    cdp,
    links,
    errors,
    open,
    gps,
    holdGps,
    loseGps: () => clearInterval(held),
  };
}
