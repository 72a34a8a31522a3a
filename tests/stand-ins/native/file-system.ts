import { createHash } from "node:crypto";

import { CACHE, DOCUMENTS, isAndroid, phone } from "./phone";

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));

function makeFolders(uri: string) {
  if (phone.folders.has(uri)) return;
  makeFolders(parentOf(uri));
  phone.beforeWrite(`create ${uri}`);
  phone.folders.add(uri);
}

/** Writes are not atomic: one that fails leaves half of its bytes. */
function append(uri: string, bytes: Uint8Array) {
  const before = phone.files.get(uri);
  phone.files.set(uri, Buffer.concat([before, bytes.subarray(0, bytes.length >> 1)]));
  phone.beforeWrite(`write ${uri}`);
  phone.files.set(uri, Buffer.concat([before, bytes]));
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts
      .map((part) => (typeof part === "string" ? part : part.uri))
      .filter(Boolean)
      .join("/");
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }

  delete() {
    const isInside = (uri: string) => `${uri}/`.startsWith(`${this.uri}/`);
    const going = [...phone.files.keys(), ...phone.folders].filter(isInside);
    if (going.length === 0) throw new Error(`Unable to delete: uri '${this.uri}' does not exist`);
    for (const uri of going) {
      phone.beforeWrite(`delete ${uri}`);
      if (!phone.files.delete(uri)) phone.folders.delete(uri);
    }
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (phone.pickedFolder) return new Directory(phone.pickedFolder);
    throw new Error(
      isAndroid
        ? "The file picker was cancelled by the user"
        : "File picking was cancelled by the user",
    );
  }

  get exists() {
    return phone.folders.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("Unable to create: it already exists");
    if (!intermediates && !this.parentDirectory.exists)
      throw new Error("Unable to create: no parent");
    makeFolders(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    const isChild = (uri: string) => parentOf(uri) === this.uri;
    return [
      ...[...phone.folders].filter(isChild).map((uri) => new Directory(uri)),
      ...[...phone.files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
}

export class File extends Entry {
  private get content() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return phone.files.get(this.uri);
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return this.exists ? this.content.length : null;
  }

  get md5() {
    return this.exists ? createHash("md5").update(this.content).digest("hex") : null;
  }

  text = async () => this.content.toString();
  base64 = async () => this.content.toString("base64");

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error("Unable to create: it already exists");
    if (intermediates) makeFolders(parentOf(this.uri));
    if (!this.parentDirectory.exists) throw new Error("Destination does not exist");
    phone.beforeWrite(`create ${this.uri}`);
    phone.files.set(this.uri, Buffer.alloc(0));
  }

  write(text: string) {
    this.create({ overwrite: true });
    append(this.uri, Buffer.from(text));
  }

  async copy(destination: File | Directory, { overwrite = false } = {}) {
    const { content } = this;
    const target =
      destination instanceof Directory ? new File(destination, this.name) : destination;
    target.create({ overwrite });
    append(target.uri, content);
  }

  /** A move changes the object's own address. */
  async move(folder: Directory) {
    const { content, uri } = this;
    this.uri = new File(folder, this.name).uri;
    phone.files.delete(uri);
    phone.files.set(this.uri, content);
  }

  open(mode: string) {
    if (this.uri.startsWith("content:")) throw new Error("Bad file descriptor");
    if (isAndroid && mode !== FileMode.ReadOnly && !this.exists) this.create();
    const { content, uri } = this;
    phone.openHandles++;
    return {
      offset: 0,
      readBytes(length: number) {
        return new Uint8Array(content.subarray(this.offset, (this.offset += length)));
      },
      writeBytes: (bytes: Uint8Array) => append(uri, bytes),
      close: () => void phone.openHandles--,
    };
  }
}

export const Paths = {
  document: new Directory(DOCUMENTS),
  cache: new Directory(CACHE),
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};
