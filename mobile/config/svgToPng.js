// node svgToPng.js <file> <size>, with the SVG on standard input.
const { rename, writeFile } = require("node:fs/promises");
const { buffer } = require("node:stream/consumers");

const sharp = require("sharp");

async function convert(file, size) {
  const unfinished = `${file}.${process.pid}`;
  const png = await sharp(await buffer(process.stdin))
    .resize(Number(size))
    .png({ palette: true })
    .toBuffer();
  const { channels } = await sharp(png).stats();
  if (channels.every(({ min, max }) => min === max))
    throw new Error(
      "Insurer profile, logo: The icon is blank. The file is damaged, or white on white.",
    );
  await writeFile(unfinished, png);
  await rename(unfinished, file);
}

convert(...process.argv.slice(2));
