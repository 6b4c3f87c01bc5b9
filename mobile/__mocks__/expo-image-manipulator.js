// A picture is a file in expo-file-system's own mock, whose text describes it.
import { File, Paths } from "expo-file-system";

let written = 0;

/** Writes `{ width, height, sideways, format, bytes }` as a picture in the cache, and returns its address. */
export function __write({ bytes = 0, ...picture }) {
  const file = new File(Paths.cache, `picture-${++written}`);
  file.write(JSON.stringify({ ...picture, written }).padEnd(bytes));
  return file.uri;
}

export const __read = (uri) => JSON.parse(new File(uri).textSync());

export const SaveFormat = { JPEG: "jpeg", PNG: "png", WEBP: "webp" };

function sharedObject(members) {
  let released = false;
  const guarded = { release: () => void (released = true) };
  for (const name of Object.keys(members)) {
    Object.defineProperty(guarded, name, {
      get() {
        if (released) throw new Error("The shared object was already released");
        return members[name];
      },
    });
  }
  return guarded;
}

// Both platforms turn a picture upright as they load it.
function load(uri) {
  const { width, height, sideways, jpegBytes } = __read(uri);
  if (!width) throw new Error("Could not load the image");
  return sideways
    ? { width: height, height: width, bytes: jpegBytes }
    : { width, height, bytes: jpegBytes };
}

export const ImageManipulator = {
  manipulate(uri) {
    let resizedTo;
    const context = sharedObject({
      resize({ width }) {
        resizedTo = width;
        return context;
      },
      async renderAsync() {
        const { bytes, ...loaded } = load(uri);
        const width = resizedTo ?? loaded.width;
        const height = Math.round((loaded.height * width) / loaded.width);
        return sharedObject({
          width,
          height,
          saveAsync: async ({ format = "jpeg" } = {}) => ({
            uri: __write({ width, height, format, bytes }),
            width,
            height,
          }),
        });
      },
    });
    return context;
  },
};
