import { __write } from "expo-image-manipulator";

let choice = null;

/**
 * Sets what the user picks next: `{ width, height, sideways, jpegBytes }` for each file, or `{}` for
 * one that is not a picture. Without it, they cancel.
 */
export const __choose = (pictures) => void (choice = pictures);

// Like some Android galleries, it ignores `selectionLimit`.
export const launchImageLibraryAsync = jest.fn(async (options) => {
  const chosen = options.allowsMultipleSelection ? choice : choice?.slice(0, 1);
  choice = null;
  if (!chosen) return { canceled: true, assets: null };
  const assets = chosen.map((picture) => ({
    uri: __write({ format: "heic", ...picture }),
    width: picture.width ?? 0,
    height: picture.height ?? 0,
  }));
  return { canceled: false, assets };
});
