import { phone } from "@tests/stand-ins/native/phone";

/** The bytes of each photo, attachment and document in the stand-in phone's storage. */
export const storedFiles = () =>
  [...phone.files].filter(([uri]) => uri.includes("/documents/data-")).map(([, bytes]) => bytes);
