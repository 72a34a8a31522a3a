/** A file outside app storage, as a picker hands it over. Only its bytes can be trusted. */
export interface PickedFile {
  uri: string;
  name: string | null;
  size: number | null;
}

export interface ReadableBytes {
  size: number;
  /** Returns fewer bytes than asked only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileSource extends ReadableBytes {
  close(): void;
}

export interface FileSink {
  /** The caller may reuse the bytes once this resolves. */
  write(bytes: Uint8Array): Promise<void>;
  /** Must be called after a failed write too. */
  close(): Promise<void>;
}

/** An address for an image view, a web view or the share sheet. */
interface FileUri {
  uri: string;
  release(): void;
}

/** Paths are relative, with "/" between names. Writing creates missing folders. */
export interface Volume {
  /** The names of the files and folders in a folder ("" is the top); none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** Null if the file is missing. */
  getSize(path: string): Promise<number | null>;
  /** Rejects if the file is missing. */
  openSource(path: string): Promise<FileSource>;
  openSink(path: string): Promise<FileSink>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** A copy that comes out empty, or shorter than `expectedSize`, is tried again another way. */
  copyIn(uri: string, path: string, expectedSize?: number | null): Promise<void>;
  /** Null where the platform has no native MD5. */
  md5: ((path: string) => Promise<string | null>) | null;
  /** Removes a file, or a folder with all that it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** Null if the file is missing. */
  getUri(path: string): Promise<FileUri | null>;
}

export interface Disk {
  documents: Volume;
  cache: Volume;
  /** Opens a picked file where it is. Null if its address can only be copied from. */
  openPicked(uri: string): Promise<FileSource | null>;
  /** Advice only, and null where the system does not say. */
  freeBytes(): Promise<number | null>;
}
