// The process that `toJpegInChild` starts: a picture comes in, and a JPEG goes out.
import { buffer } from "node:stream/consumers";
import { REFUSED, toJpeg } from "./jpeg.js";

const [width, height] = process.argv.slice(2).map(Number);
try {
  process.stdout.write(
    await toJpeg(await buffer(process.stdin), width, height),
  );
} catch (error) {
  process.stderr.write(error.message);
  process.exitCode = REFUSED;
}
