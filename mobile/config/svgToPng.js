// node svgToPng.js <file> <size>, with the SVG on standard input.
const { rename } = require("node:fs/promises");
const { buffer } = require("node:stream/consumers");

const sharp = require("sharp");

async function convert(file, size) {
  const unfinished = `${file}.${process.pid}`;
  await sharp(await buffer(process.stdin))
    .resize(Number(size))
    .png({ palette: true })
    .toFile(unfinished);
  await rename(unfinished, file);
}

convert(...process.argv.slice(2));
