import { createHash } from "node:crypto";

import { CACHE, DOCUMENTS, isAndroid, phone } from "./phone";

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));
const lastSegment = (uri: string) => uri.slice(uri.lastIndexOf("/") + 1);
const isProvided = (uri: string) => uri.startsWith("content:");
const isRevoked = (uri: string) => phone.revoked.some((tree) => `${uri}/`.startsWith(`${tree}/`));
const hidesDetails = (uri: string) => isProvided(uri) && phone.provider.hidesDetails;
const md5Of = (bytes: Buffer) => createHash("md5").update(bytes).digest("hex");

// Each write makes a new buffer.
const writeTimes = new WeakMap<Buffer, number>();
let lastWriteTime = 0;

/** Android's texts are fixed. iOS passes on only the system's, in the phone's language. */
const nativeError = (android: string, ios = android) =>
  new Error(
    isAndroid
      ? `Call to function 'FileSystem' has been rejected.\n→ Caused by: ${android}`
      : `Calling the function has failed\n→ Caused by: ${ios}`,
  );

function makeFolders(uri: string) {
  if (phone.folders.has(uri)) return;
  makeFolders(parentOf(uri));
  phone.beforeWrite(`create ${uri}`);
  phone.folders.add(uri);
}

function createEmpty(uri: string) {
  phone.beforeWrite(`create ${uri}`);
  phone.files.set(uri, Buffer.alloc(0));
}

/** Writes are not atomic: one that fails leaves half of its bytes. */
function append(uri: string, bytes: Uint8Array) {
  const before = phone.files.get(uri);
  if (!before) throw nativeError("No such file or directory", "Il file non esiste.");
  if (bytes.length === 0) return;
  phone.files.set(uri, Buffer.concat([before, bytes.subarray(0, bytes.length >> 1)]));
  phone.beforeWrite(`write ${uri}`);
  phone.files.set(uri, Buffer.concat([before, bytes]));
}

/** A provider that hides names gives each new document an address that means nothing. */
function newChildUri(folder: string, name: string) {
  if (!isProvided(folder) || !phone.provider.hidesNames) return `${folder}/${name}`;
  const uri = `${folder}/id${phone.documentNames.size}`;
  phone.documentNames.set(uri, name);
  return uri;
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
    return lastSegment(this.uri);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }

  delete() {
    const isInside = (uri: string) => `${uri}/`.startsWith(`${this.uri}/`) && !isRevoked(uri);
    const going = [...phone.files.keys(), ...phone.folders].filter(isInside);
    if (going.length === 0) throw nativeError(`Unable to delete: uri '${this.uri}' does not exist`);
    for (const uri of going) {
      phone.beforeWrite(`delete ${uri}`);
      if (!phone.files.delete(uri)) phone.folders.delete(uri);
    }
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync(initialUri?: string) {
    // If Android destroys the activity behind the picker, Expo serialises its options. A Uri cannot be.
    if (isAndroid && initialUri)
      throw new Error("java.io.NotSerializableException: android.net.Uri");
    if (!phone.pickedFolder) {
      throw nativeError(
        "The file picker was cancelled by the user",
        "File picking was cancelled by the user",
      );
    }
    phone.revoked = phone.revoked.filter((tree) => tree !== phone.pickedFolder);
    return new Directory(phone.pickedFolder);
  }

  get exists() {
    return phone.folders.has(this.uri) && !isRevoked(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (isProvided(this.uri)) throw nativeError("Directory.create does not work with SAF");
    if (this.exists && !idempotent) throw nativeError("Unable to create: it already exists");
    if (!intermediates && !this.parentDirectory.exists)
      throw nativeError("Unable to create: no parent");
    makeFolders(this.uri);
  }

  createDirectory(name: string) {
    const uri = newChildUri(this.uri, name);
    makeFolders(uri);
    return new Directory(uri);
  }

  list() {
    // Android lists a lost folder as empty.
    if (!this.exists && isProvided(this.uri)) return [];
    if (!this.exists) throw nativeError(`No such folder: ${this.uri}`);
    const isChild = (uri: string) => parentOf(uri) === this.uri;
    return [
      ...[...phone.folders].filter(isChild).map((uri) => new Directory(uri)),
      ...[...phone.files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
}

/** Clears the way for a copy, and gives the address that it will be written to. */
function prepareTarget(source: File, destination: File | Directory, overwrite: boolean) {
  const isFolder = destination instanceof Directory;
  if (!(isFolder ? destination : destination.parentDirectory).exists)
    throw nativeError("The destination path does not exist", "La cartella non esiste.");
  const existing = (isFolder ? destination.list() : [destination]).find(
    ({ uri, exists }) =>
      exists && (!isFolder || (phone.documentNames.get(uri) ?? lastSegment(uri)) === source.name),
  );
  if (existing && !overwrite)
    throw nativeError("Destination already exists", "Esiste già un elemento con lo stesso nome.");
  existing?.delete();
  if (existing && !isFolder && isProvided(existing.uri)) throw nativeError("FileNotFoundException");
  return isFolder ? newChildUri(destination.uri, source.name) : destination.uri;
}

export class File extends Entry {
  get content() {
    if (!this.exists) throw nativeError(`No such file: ${this.uri}`, "Il file non esiste.");
    if (phone.unreadable.includes(this.uri))
      throw nativeError("read failed: EIO (I/O error)", "Impossibile aprire il file.");
    return phone.files.get(this.uri);
  }

  get exists() {
    return phone.files.has(this.uri) && !isRevoked(this.uri);
  }

  get size() {
    if (!this.exists) return null;
    return hidesDetails(this.uri) ? 0 : phone.files.get(this.uri).length;
  }

  get lastModified() {
    if (!this.exists) return null;
    const bytes = phone.files.get(this.uri);
    if (!writeTimes.has(bytes)) writeTimes.set(bytes, ++lastWriteTime);
    return hidesDetails(this.uri) ? 0 : writeTimes.get(bytes);
  }

  /** iOS refuses bytes that are not UTF-8. */
  text = async () => new TextDecoder("utf-8", { fatal: !isAndroid }).decode(this.content);
  base64 = async () => this.content.toString("base64");

  create({ intermediates = false, overwrite = false } = {}) {
    if (isProvided(this.uri)) throw nativeError("File.create does not work with SAF");
    if (this.exists && !overwrite) throw nativeError("Unable to create: it already exists");
    if (intermediates) makeFolders(parentOf(this.uri));
    if (!this.parentDirectory.exists) throw nativeError("The destination path does not exist");
    createEmpty(this.uri);
  }

  write(text: string) {
    this.create({ overwrite: true });
    append(this.uri, Buffer.from(text));
  }

  async copy(destination: File | Directory, { overwrite = false } = {}) {
    const { content } = this;
    const target = prepareTarget(this, destination, overwrite);
    createEmpty(target);
    // The copy runs on another thread, so the app goes on meanwhile.
    await phone.duringCopy(target);
    if (isProvided(this.uri) && phone.provider.streams) return;
    append(target, isProvided(target) ? phone.provider.store(content) : content);
  }

  /** A move changes the object's own address. */
  async move(folder: Directory) {
    const { content, uri } = this;
    this.uri = new File(folder, this.name).uri;
    phone.files.delete(uri);
    phone.files.set(this.uri, content);
  }

  open(mode: string) {
    if (isProvided(this.uri)) throw nativeError("Bad file descriptor");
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
    const isFull = phone.failedForSpace === phone.beforeWrite;
    phone.failedForSpace = null;
    return isFull ? 0 : phone.freeBytes;
  },
};

/** expo-file-system/legacy, which reads a provider as a stream. */
export const legacy = {
  async copyAsync({ from, to }) {
    const { content } = new File(from);
    createEmpty(to);
    append(to, phone.provider.serve(content));
  },
  async getInfoAsync(uri: string, options) {
    const file = new File(uri);
    if (!file.exists) return { exists: false };
    if (isProvided(uri) && phone.provider.lateReads-- > 0)
      return { exists: true, md5: md5Of(Buffer.alloc(0)) };
    return { exists: true, md5: options?.md5 ? md5Of(file.content) : undefined };
  },
};
