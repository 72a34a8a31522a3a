import { createHash } from "node:crypto";
import { crc32 } from "node:zlib";

import { readFixture } from "@tests/support/fixture-files";
import { jpegBytes, pdfBytes, sampleVehicle } from "@tests/support/samples";
import {
  addVehicleWithFiles,
  household,
  importBytes,
  launchStore,
  relaunch,
  storedPaths,
} from "@tests/support/store";

const LIMIT = 20_971_520;
const pdfOfSize = (size: number) => Buffer.concat([pdfBytes()], size);
const boxOf = (brands: string) => Buffer.from(`\0\0\0\x18ftyp${brands}`, "latin1");

test.each([
  ["a HEIC named as a JPEG", "photo.jpeg", readFixture("tagged.heic"), "heic", "image"],
  ["a JPEG named as a PDF", "scan.pdf", jpegBytes(), "jpg", "image"],
  ["a PNG", "x", readFixture("transparent.png"), "png", "image"],
  [
    "a PDF after a mail header",
    "x.bin",
    Buffer.from(`Content-Type: x\r\n\r\n${pdfBytes()}`),
    "pdf",
    "pdf",
  ],
  ["a PDF of exactly 20 MB", "big.pdf", pdfOfSize(LIMIT), "pdf", "pdf"],
])(
  "%s is stored by its content, with its checksums",
  async (_case, fileName, bytes, extension, kind) => {
    const store = await launchStore();
    const md5 = createHash("md5").update(bytes).digest("hex");
    expect(await importBytes(store, fileName, bytes)).toEqual({
      kind,
      fileName,
      file: {
        path: expect.stringMatching(`^data-\\w+/\\w+\\.${extension}$`),
        size: bytes.length,
        crc32: crc32(bytes),
        md5,
      },
    });
  },
);

test("a mixed pick keeps the good files and names each refusal", async () => {
  const store = await launchStore();
  const { pickedFile } = store.device;
  const picked = [
    pickedFile("good.pdf", pdfBytes()),
    pickedFile("large.pdf", pdfOfSize(LIMIT + 1)),
    { ...pickedFile("unmeasured.pdf", pdfOfSize(LIMIT + 1)), size: null },
    pickedFile("film.mp4", boxOf("isom\0\0\0\0isommp42")),
    pickedFile("cut.jpg", readFixture("tagged.jpg").subarray(0, -40)),
    pickedFile("empty.pdf", Buffer.alloc(0)),
    { ...pickedFile("", jpegBytes()), name: null },
    pickedFile("eleventh.pdf", pdfBytes()),
  ];
  const { imported, errors } = await store.files.importFiles(picked, 2);
  expect(imported.map(({ fileName }) => fileName)).toEqual(["good.pdf", "Photo.jpg"]);
  expect(errors).toEqual([
    "“large.pdf” was not added. It is larger than 20 MB.",
    "“unmeasured.pdf” was not added. It is larger than 20 MB.",
    "“film.mp4” was not added. It is not a JPEG, PNG, HEIC or PDF file.",
    "“cut.jpg” was not added. It is cut off or damaged. Download, scan or photograph it again.",
    "“empty.pdf” was not added. It is empty, or could not be read.",
    "“eleventh.pdf” was not added. A deadline holds at most 10 attachments.",
  ]);
  expect([...storedPaths(store, "documents/data"), ...storedPaths(store, "cache/")]).toHaveLength(
    2,
  );
});

test("a PDF is no vehicle photo", async () => {
  const { files, device } = await launchStore();
  const { errors } = await files.importFiles([device.pickedFile("a.pdf", pdfBytes())], 1, "photo");
  expect(errors).toEqual(["“a.pdf” was not added. It is not a JPEG, PNG or HEIC image."]);
});

test.each([
  ["../../Prüfung 50%?", pdfBytes(), "_.._Prüfung 50%_.pdf", "application/pdf"],
  ["policy.pdf.p7m", readFixture("policy.pdf.p7m"), "policy.pdf.p7m", "application/pkcs7-mime"],
])("%s is shared whole, under a name that is no path", async (picked, bytes, name, mimeType) => {
  const store = await launchStore();
  const { file, fileName } = await importBytes(store, picked, bytes);
  await store.files.shareFile({ fileName, filePath: file.path });
  const uri = `cache/outgoing/${name}`;
  expect(store.device.shared).toEqual([{ uri, name, mimeType }]);
  expect(store.device.disk.contents.get(uri)).toEqual(bytes);
});

test("a renamed attachment keeps its file, and a deleted one cannot be renamed", async () => {
  const store = await launchStore();
  await addVehicleWithFiles(store);
  const [before] = household(store).attachments;
  await store.files.renameFile(before.id, "Policy 2027.pdf");
  expect(household(await relaunch(store)).attachments).toEqual([
    { ...before, fileName: "Policy 2027.pdf" },
  ]);
  await expect(store.files.renameFile("gone", "a.pdf")).rejects.toThrow("has been deleted");
});

test("a document for a vehicle that is gone is refused, and its file deleted", async () => {
  const store = await launchStore();
  const imported = await importBytes(store, "registration.pdf", pdfBytes());
  await expect(store.files.addDocuments(sampleVehicle().id, [imported])).rejects.toThrow(
    "no vehicle",
  );
  expect(storedPaths(store, "documents/data")).toEqual([]);
});
