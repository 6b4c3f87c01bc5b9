const { execFileSync } = require("node:child_process");
const { createHash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const { drawIcons } = require("../../core/insurer/icon.js");

const FOLDER = join(__dirname, "../.expo/pictures");

/** Writes an SVG as a PNG file, unless an earlier run has, and gives its path. */
function pngFile(svg, size = 1024) {
  const name = createHash("sha256").update(svg).digest("hex").slice(0, 16);
  const file = join(FOLDER, `${name}-${size}.png`);
  if (existsSync(file)) return file;
  mkdirSync(FOLDER, { recursive: true });
  // Expo's config cannot await, and sharp only works asynchronously.
  execFileSync(process.execPath, [join(__dirname, "svgToPng.js"), file, size], {
    input: svg,
    stdio: "pipe",
  });
  return file;
}

/** The paths of the app's pictures for a profile. With a logo, also `smallLogo`, a data URI for the screens. */
module.exports = function writePictures({ insurer, logo }) {
  const { icon, masked, splash, silhouette } = drawIcons(insurer, logo);
  return {
    icon: pngFile(icon),
    masked: pngFile(masked),
    splash: pngFile(splash),
    silhouette: pngFile(silhouette),
    smallLogo:
      logo &&
      `data:image/png;base64,${readFileSync(pngFile(icon, 192), "base64")}`,
  };
};
