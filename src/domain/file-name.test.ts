import { createRenameSchema } from "./file-name";

test.each([
  ["scan0001.pdf", " Policy 2027 ", "Policy 2027.pdf"],
  ["scan0001.pdf", "Policy.PDF ", "Policy.pdf"],
  ["IMG_1.HEIC", "No. 4.2", "No. 4.2.HEIC"],
  ["a.pdf.p7m", "Polizza", "Polizza.pdf.p7m"],
  ["scan", "../Tax 1/2", "../Tax 1/2"],
  ["a.pdf", "\u200b.pdf", "Enter a name."],
  ["a.pdf", "x".repeat(252), "Use at most 251 characters."],
])("%s renamed to %j gives %s", (fileName, typed, outcome) => {
  const { data, error } = createRenameSchema(fileName).safeParse(typed);
  expect(data ?? error.issues[0].message).toBe(outcome);
});
