import { act, fireEvent, screen } from "@testing-library/react-native";

import { fullDiskError, isAndroid, phone, pickedFile } from "@tests/stand-ins/native/phone";
import { readFixture } from "@tests/support/fixture-files";
import { dueIn, householdWith } from "@tests/support/households";
import { storedFiles } from "@tests/support/phone-files";
import { jpegBytes, pdfBytes, sampleVehicle } from "@tests/support/samples";
import { currentPath, openApp, pickFiles, press, visibleText, wait } from "@tests/support/screens";

const panda = sampleVehicle();
const openVehicle = (household?) => openApp(household, `/vehicle?id=${panda.id}`);

async function openFile(name: string, bytes: Buffer, beforeOpening = () => {}) {
  await openVehicle(householdWith([panda]));
  await pickFiles("Choose file", { [name]: bytes });
  beforeOpening();
  await press(`Open ${name}`);
}

const reportFromPage = (report: object) =>
  fireEvent(screen.getByTestId("web-view"), "message", {
    nativeEvent: { data: JSON.stringify(report) },
  });

describe("a vehicle's documents", () => {
  test("are saved at once, come before the deadlines' files, and are deleted with their file", async () => {
    const insurance = dueIn(panda, "insurance", 10);
    await openApp(householdWith([panda], [insurance]), `/deadline/edit?id=${insurance.id}`);
    await pickFiles("Choose file", { "policy.pdf": pdfBytes("policy") });
    await press("Save");
    await openVehicle();
    await pickFiles("Choose file", { "registration.pdf": pdfBytes("registration") });
    await openVehicle();
    expect(visibleText()).toContain(
      "Documents | registration.pdf | PDF · 1 KB | policy.pdf | Insurance · due 16 Jan 2027",
    );

    await press(/^Open policy\.pdf/);
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
    await press("Back");
    await press("Open registration.pdf");
    await press("Delete");
    await press("Cancel");
    expect(storedFiles()).toHaveLength(2);
    await press("Delete");
    await press("Delete document");
    // The file stays while Undo is offered.
    await wait(30_000);
    expect([currentPath(), storedFiles()]).toEqual(["/vehicle", [pdfBytes("policy")]]);
  });

  test("are ten at most", async () => {
    await openVehicle(householdWith([panda]));
    await pickFiles("Choose file", { "first.pdf": pdfBytes() });
    const ten = Array.from({ length: 10 }, (_, index) => [`${index}.pdf`, pdfBytes()]);
    await pickFiles("Choose file", Object.fromEntries(ten));
    expect(visibleText()).toContain("“9.pdf” was not added. A vehicle holds at most 10 documents.");
    expect(storedFiles()).toHaveLength(10);
  });

  test("say so if the save fails, and keep no row", async () => {
    await openVehicle(householdWith([panda]));
    phone.beforeWrite = (step) => {
      if (step.includes("records")) throw fullDiskError(step);
    };
    await pickFiles("Choose file", { "registration.pdf": pdfBytes() });
    expect(visibleText()).toContain("Nothing was added | Not enough storage");
    expect(visibleText()).not.toContain("registration.pdf");
  });

  (isAndroid ? test : test.skip).each([
    ["a photo", [jpegBytes()], "camera.jpg | Image"],
    ["nothing", [], "Choose the file again"],
  ])(
    "come back after Android closed the app behind a picker that left %s",
    async (_what, left, shown) => {
      await openVehicle(householdWith([panda]));
      phone.picks.push(() => new Promise(() => {}));
      await press("Choose file");
      phone.interruptedPick = left.length > 0 ? [pickedFile("camera.jpg", left[0])] : null;
      await openApp();
      expect([currentPath(), storedFiles()]).toEqual(["/vehicle", left]);
      expect(visibleText()).toContain(shown);
      await openApp();
      expect(currentPath()).toBe("/");
    },
  );
});

describe("the viewer", () => {
  test("refuses to navigate, and offers to share a locked PDF", async () => {
    await openFile("policy.pdf", pdfBytes());
    const { source, onShouldStartLoadWithRequest } = screen.getByTestId("web-view").props;
    const addresses = [
      source.uri,
      "https://example.test/pdf-page.html",
      "file:///app/documents/spare/1.json",
    ];
    expect(addresses.map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([
      true,
      false,
      false,
    ]);
    reportFromPage({ error: "locked" });
    expect(visibleText()).toContain("This PDF is locked");
    await press("Share");
    expect(phone.shared).toMatchObject([
      { uri: expect.stringMatching(/\/policy\.pdf$/), bytes: pdfBytes() },
    ]);
  });

  test("says that a file is missing", async () => {
    await openFile("policy.pdf", pdfBytes(), () =>
      phone.files.delete([...phone.files.keys()].find((uri) => /data-.*\.pdf$/.test(uri))),
    );
    expect(visibleText()).toContain("This file is missing");
    expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  });

  test("shares a photo without its place, and keeps the original", async () => {
    const photo = readFixture("tagged.heic");
    await openFile("IMG_1.jpeg", photo);
    await press("Share");
    const [{ uri, mimeType, bytes }] = phone.shared;
    expect([uri.split("/").at(-1), mimeType, bytes.length, bytes.includes("Hometown")]).toEqual([
      "IMG_1.heic",
      "image/heic",
      photo.length,
      false,
    ]);
    expect(storedFiles()).toEqual([photo]);
  });

  test("does not share a photo that it cannot clean", async () => {
    const photo = readFixture("tagged.heic");
    photo.write("none", photo.indexOf("iloc"));
    await openFile("unusual.heic", photo);
    await press("Share");
    expect([phone.shared, visibleText()]).toEqual([
      [],
      expect.stringContaining("cannot be removed"),
    ]);
  });
});

describe("the sheet", () => {
  test("ignores the phone's font size, and leaves no copy of the photo in the image cache", async () => {
    await openApp(householdWith([panda]), `/vehicle/edit?id=${panda.id}`);
    await pickFiles("Choose photo", { "car.png": readFixture("transparent.png") });
    await press("Save");
    await openVehicle();
    await press("Export PDF sheet");
    expect(phone.printed).toMatchObject([{ textZoom: 100 }]);
    expect(phone.shared[0].bytes.toString()).toContain('src="data:image/png;base64,iVBOR');
    expect(phone.imageDiskCache).toEqual([]);
  });

  test("gives up on a printer that never answers, and can be tried again", async () => {
    await openVehicle(householdWith([panda]));
    phone.isPrinterStuck = true;
    await press("Export PDF sheet");
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await wait();
    expect(visibleText()).toContain("Making the PDF took too long");
    await press("OK");
    phone.isPrinterStuck = false;
    await press("Export PDF sheet");
    expect(phone.shared).toHaveLength(1);
  });
});
