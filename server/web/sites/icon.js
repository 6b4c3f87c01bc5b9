import { drawIcons } from "#core/insurer/icon.js";

const drawn = new WeakMap();

async function draw({ insurer, logo }, size) {
  const { default: sharp } = await import("sharp");
  return sharp(Buffer.from(drawIcons(insurer, logo).icon))
    .resize(size)
    .png({ palette: true })
    .toBuffer();
}

/** The app's icon for the profile in `config`, as a PNG `size` pixels square. It is drawn once. */
export function iconPng(config, size) {
  if (!drawn.has(config)) drawn.set(config, {});
  return (drawn.get(config)[size] ??= draw(config, size));
}
