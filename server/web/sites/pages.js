import { findDesk } from "#core/directory/contacts.js";
import { brandOf } from "#core/insurer/brand.js";
import { profileForBoaters } from "#core/insurer/profile.js";
import { shownNumber } from "#core/phone/numbers.js";

export const escapeHtml = (text) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const dataScript = (id, value) =>
  `<script type="application/json" id="${id}">${JSON.stringify(value).replaceAll("<", "\\u003c")}</script>`;

const profileScript = (insurer) =>
  dataScript("insurer", profileForBoaters(insurer, { inPage: true }));

const insertBefore = (tag, addition, html) =>
  html.replace(tag, () => addition + tag);

/** The console's page, with the insurer's name and profile. */
export function consolePage(template, { insurer }) {
  const title = `<title>${escapeHtml(brandOf(insurer).appName)}</title>`;
  const titled = template.replace(/<title>.*<\/title>/, () => title);
  return insertBefore("</head>", profileScript(insurer), titled);
}

/** The web app's page. Its data comes last, so that a slow link shows the rescue numbers first. */
export function appPage(template, { insurer, logo, advice }) {
  const brand = brandOf(insurer);
  const { appName, light, splash } = brand;
  const { phone } = findDesk(insurer.contacts);
  const values = {
    appName,
    headerColour: light.header,
    splashColour: splash,
    deskPhone: phone,
    deskNumber: `${shownNumber(phone)}${insurer.demo ? " (Demo)" : ""}`,
  };
  const filled = template.replace(/{{(\w+)}}/g, (_mark, name) =>
    escapeHtml(values[name]),
  );
  const data = [
    profileScript(insurer),
    dataScript("brand", { ...brand, logo: logo && "/app/icon.png" }),
    dataScript("advice", advice),
  ];
  return insertBefore("</body>", data.join(""), filled);
}

export function webManifest({ insurer }) {
  const { appName, light, splash } = brandOf(insurer);
  return {
    name: insurer.demo ? `${appName} Demo` : appName,
    start_url: "/app/",
    scope: "/app",
    display: "standalone",
    theme_color: light.header,
    background_color: splash,
    icons: [{ src: "/app/icon.png", sizes: "512x512", type: "image/png" }],
  };
}
