/** The phone's files by URI. Set `full` and every write fails. */
export const disk = { files: new Map(), folders: new Set(), full: false };

const join = (parts) =>
  parts.map((part) => (part.uri ?? part).replace(/\/+$/, "")).join("/");
const parentOf = (path) => path.slice(0, path.lastIndexOf("/"));

class Entry {
  constructor(...parts) {
    this.path = join(parts);
  }
  get name() {
    return this.path.slice(this.path.lastIndexOf("/") + 1);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }
  prepareParent(intermediates) {
    if (disk.full) throw new Error("No space left on device");
    if (intermediates)
      this.parentDirectory.create({ intermediates, idempotent: true });
    if (!this.parentDirectory.exists)
      throw new Error(`No such folder: ${parentOf(this.path)}`);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.path}/`;
  }
  get exists() {
    return disk.folders.has(this.path);
  }
  get size() {
    return this.exists
      ? this.list().reduce((sum, entry) => sum + entry.size, 0)
      : null;
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Already exists: ${this.uri}`);
    this.prepareParent(intermediates);
    disk.folders.add(this.path);
  }
  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    const inside = (paths) =>
      [...paths].filter((path) => parentOf(path) === this.path);
    return [
      ...inside(disk.folders).map((path) => new Directory(path)),
      ...inside(disk.files.keys()).map((path) => new File(path)),
    ];
  }
  delete() {
    this.list().forEach((entry) => entry.delete());
    disk.folders.delete(this.path);
  }
}

export class File extends Entry {
  get uri() {
    return this.path;
  }
  get exists() {
    return disk.files.has(this.path);
  }
  get size() {
    return disk.files.get(this.path)?.bytes.length ?? 0;
  }
  get modificationTime() {
    return disk.files.get(this.path)?.modified ?? null;
  }
  create({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite)
      throw new Error(`Already exists: ${this.uri}`);
    this.prepareParent(intermediates);
    this.write("");
  }
  write(content, { append, encoding } = {}) {
    this.prepareParent();
    const before = append && this.exists ? [this.bytesSync()] : [];
    disk.files.set(this.path, {
      bytes: Buffer.concat([...before, Buffer.from(content, encoding)]),
      modified: Date.now(),
    });
  }
  bytesSync() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return new Uint8Array(disk.files.get(this.path).bytes);
  }
  textSync() {
    return Buffer.from(this.bytesSync()).toString();
  }
  async bytes() {
    return this.bytesSync();
  }
  async text() {
    return this.textSync();
  }
  delete() {
    if (!disk.files.delete(this.path))
      throw new Error(`No such file: ${this.uri}`);
  }
}

export const Paths = {
  document: new Directory("file:///documents"),
  cache: new Directory("file:///cache"),
};

export function reset() {
  Object.assign(disk, {
    files: new Map(),
    folders: new Set([Paths.document.path, Paths.cache.path]),
    full: false,
  });
}
reset();
