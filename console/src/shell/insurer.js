import { brandOf } from "#core/insurer/brand.js";
import { toWall } from "#core/time/wallClock.js";

import { serverNow } from "../api/clock.js";

/** The insurer's profile, which the server writes into the page. */
export const insurer = JSON.parse(
  document.getElementById("insurer").textContent,
);

/** The insurer's name and colours, and the icon that the server draws from its logo. */
export const brand = { ...brandOf(insurer), icon: "/app/icon.png" };

/** Gives the page the insurer's colours, which theme.css builds on. */
export function applyBrand() {
  for (const name of ["header", "soft", "text"]) {
    document.documentElement.style.setProperty(
      `--brand-${name}`,
      `light-dark(${brand.light[name]}, ${brand.dark[name]})`,
    );
  }
}

/** Today in the insurer's time zone, such as "2027-08-07". */
export const insurerToday = () =>
  new Date(toWall(serverNow(), insurer.timeZone) * 60_000)
    .toISOString()
    .slice(0, 10);
