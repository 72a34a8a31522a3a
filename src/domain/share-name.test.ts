import { getShareName } from "./share-name";

test.each([
  ["Polizza n. 12.345 (R.C.A.).pdf", "pdf", "Polizza n. 12.345 (R.C.A.).pdf"],
  ["Rechnung 01.03.2027", "pdf", "Rechnung 01.03.2027.pdf"],
  ["Prüfung 50% & TÜV #2, l'auto 🚗.PDF", "pdf", "Prüfung 50% & TÜV #2, l'auto 🚗.PDF"],
  ["IMG_1.JPEG", "jpg", "IMG_1.JPEG"],
  ["IMG_1.jpeg", "heic", "IMG_1.heic"],
  ["policy.pdf.p7m", "p7m", "policy.pdf.p7m"],
  ["policy.pdf", "p7m", "policy.pdf.p7m"],
  ["setup.exe", "pdf", "setup.exe.pdf"],
  ['../a\\b:c*d?"<e>|\n.pdf', "pdf", "_a_b_c_d___e___.pdf"],
  ["Scan [1]^.png", "png", "Scan (1)_.png"],
  ["half \ud83d.pdf", "pdf", "half _.pdf"],
  ["...", "jpg", "attachment.jpg"],
  [`${"車".repeat(200)}.pdf`, "pdf", `${"車".repeat(80)}.pdf`],
] as const)("%j as a %s", (name, extension, shared) => {
  expect(getShareName(name, extension)).toBe(shared);
});
