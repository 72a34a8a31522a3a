import { getErrorMessage, UserFacingError } from "./errors";

const LEAD = "Something went wrong. Try again.";

test.each([
  ["the app's own message", new UserFacingError("Not a valid backup"), "Not a valid backup"],
  [
    "a wrapped native error",
    new Error(
      "Call to function 'ExpoPrint.printToFileAsync' has been rejected.\n→ Caused by: Printing failed\n→ Caused by: No such file",
    ),
    `${LEAD} (Details: No such file)`,
  ],
  ["a thrown string", "disk I/O\n  error", `${LEAD} (Details: disk I/O error)`],
  ["an error without words", new Error(""), LEAD],
  ["a very long text", new Error("9".repeat(100_000)), `${LEAD} (Details: ${"9".repeat(160)}…)`],
])("%s", (_case, error, message) => expect(getErrorMessage(error)).toBe(message));
