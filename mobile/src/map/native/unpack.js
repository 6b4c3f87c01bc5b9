// The native map reads its tiles from files named z/x/y, so those of the view are written out
// for it, in the theme's colours. Each look has a folder of its own.
import { Directory, File, Paths } from "expo-file-system";

import { tilePath } from "#core/chart/tiles.js";

import { paintTile } from "../paintTile";

const MOST_FILES = 400;

const root = () => new Directory(Paths.cache, "chart-view");

/** Makes `unpack(tiles, look)`, which gives the folder that holds them. It throws if the disk is full. */
export function createUnpacker() {
  const written = new Set();
  let revision = 0;
  return function unpack(tiles, { folderName, colours, names }) {
    // A file left by an earlier run may be cut short, and Android's map crashes on one.
    if (written.size === 0 || written.size > MOST_FILES) {
      written.clear();
      if (root().exists) root().delete();
    }
    const folder = new Directory(root(), folderName);
    for (const tile of tiles) {
      const file = new File(folder, tilePath(tile));
      if (written.has(file.uri) && file.exists) continue;
      try {
        file.create({ intermediates: true, overwrite: true });
        file.write(paintTile(tile.content, colours, names));
      } catch (error) {
        written.clear();
        throw error;
      }
      written.add(file.uri);
      revision++;
    }
    // Android takes a later change of folder as a plain path, never as a URI.
    return {
      path: decodeURI(folder.uri).replace(/^file:\/\/|\/$/g, ""),
      revision,
    };
  };
}
