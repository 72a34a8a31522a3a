import { isAndroid, phone } from "./phone";

const ANDROID_READ_LIMIT = 2 * 2 ** 20;
const IOS_INLINE_LIMIT = 1_024;

/** Android writes in a transaction, and saves a value that it then cannot read. */
const android = {
  async getItem(key: string) {
    const value = phone.index[key] ?? null;
    if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT)
      throw new Error("Row too big to fit into CursorWindow");
    return value;
  },
  async setItem(key: string, value: string) {
    phone.beforeWrite(`set ${key}`);
    phone.index[key] = value;
  },
};

const loadedIndex = () => (phone.loadedIndex ??= { ...phone.index });

/** iOS keeps small values in an index and large ones in files, and its memory runs ahead of both. */
const ios = {
  async getItem(key: string) {
    const entry = loadedIndex()[key];
    return entry === null
      ? (phone.cachedValues.get(key) ?? phone.largeValues.get(key) ?? null)
      : (entry ?? null);
  },
  async setItem(key: string, value: string) {
    const index = loadedIndex();
    const wasLarge = index[key] === null;
    if (value.length <= IOS_INLINE_LIMIT) {
      phone.largeValues.delete(key);
      index[key] = value;
    } else {
      phone.cachedValues.set(key, value);
      index[key] = null;
      try {
        phone.beforeWrite(`set ${key}`);
        phone.largeValues.set(key, value);
      } catch (error) {
        if (!wasLarge) writeIndex();
        throw error;
      }
      if (wasLarge) return;
    }
    writeIndex();
  },
};

function writeIndex() {
  phone.beforeWrite("set index");
  phone.index = { ...loadedIndex() };
}

export default isAndroid ? android : ios;
