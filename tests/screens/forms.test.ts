import { act, fireEvent, screen } from "@testing-library/react-native";

import { fullDiskError, isAndroid, phone, pickedFile } from "@tests/stand-ins/native/phone";
import { dueIn, householdWith } from "@tests/support/households";
import { jpegBytes, pdfBytes, sampleVehicle } from "@tests/support/samples";
import {
  currentPath,
  fill,
  openApp,
  PANDA,
  pickFiles,
  press,
  rebuildScreens,
  visibleText,
  wait,
} from "@tests/support/screens";

const panda = sampleVehicle();
const insurance = dueIn(panda, "insurance", 10);

const storedFiles = () =>
  [...phone.files].filter(([uri]) => uri.includes("/documents/data-")).map(([, bytes]) => bytes);
const openEditor = (household?) => openApp(household, `/deadline/edit?id=${insurance.id}`);

test("a double tap on Save saves once", async () => {
  await openApp(undefined, "/vehicle/edit");
  fill(PANDA);
  const save = screen.getByRole("button", { name: "Save" });
  await act(async () => [save, save].forEach((button) => button.props.onClick({})));
  await wait();
  expect([currentPath(), phone.store.state.getState().snapshot.commit]).toEqual(["/vehicle", 2]);
});

test("an edited vehicle does not collide with its own plate", async () => {
  await openApp(householdWith([panda]), `/vehicle?id=${panda.id}`);
  await press("Edit");
  fill({ Model: "Panda Cross" });
  await press("Save");
  expect([currentPath(), visibleText()]).toEqual([
    "/vehicle",
    expect.stringContaining("Fiat Panda Cross"),
  ]);
});

test("a full disk keeps the form as typed, and the save works once there is room", async () => {
  await openApp(undefined, "/vehicle/edit");
  fill(PANDA);
  await pickFiles("Choose photo", { "p.jpg": jpegBytes() });
  phone.beforeWrite = (step) => {
    throw fullDiskError(step);
  };
  await press("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/^Not enough storage/);
  expect(screen.getByLabelText("Mileage").props.value).toBe("45,000");
  phone.beforeWrite = () => {};
  await press("Save");
  await openApp(undefined, "/vehicles");
  expect([visibleText(), storedFiles()]).toEqual([
    expect.stringContaining("Fiat Panda"),
    [jpegBytes()],
  ]);
});

test("leaving a form asks first, leaves no new file and removes no old one", async () => {
  await openEditor(householdWith([panda], [insurance]));
  await pickFiles("Choose file", { "old.pdf": pdfBytes("old") });
  await press("Save");
  await openEditor();
  await press("Remove old.pdf");
  await pickFiles("Choose file", { "new.pdf": pdfBytes("new") });
  await press("Back");
  await press("Discard");
  expect([currentPath(), storedFiles()]).toEqual(["/", [pdfBytes("old")]]);

  await openEditor();
  await press("Remove old.pdf");
  await press("Save");
  expect(storedFiles()).toEqual([]);
});

test("a denied camera is explained, and files can still be chosen, up to ten", async () => {
  phone.isCameraAllowed = false;
  await openEditor(householdWith([panda], [insurance]));
  await press("Take photo");
  expect(visibleText()).toContain("not allowed to use the camera");
  await press("OK");
  await press("Choose file");
  await pickFiles(
    "Choose file",
    Object.fromEntries(Array.from({ length: 11 }, (_, index) => [`${index}.pdf`, pdfBytes()])),
  );
  expect(visibleText()).toContain(
    "1 file left out | “10.pdf” was not added. A deadline holds at most 10 attachments. | OK",
  );
  await press("OK");
  expect(screen.queryByRole("button", { name: "Choose file" })).toBeNull();
  await press("Save");
  await openApp();
  expect([...phone.files.keys()].filter((uri) => /^file:\/\/\/app\/(cache|tmp)/.test(uri))).toEqual(
    [],
  );
});

(isAndroid ? describe : describe.skip)("when Android closes the app behind a picker", () => {
  async function startPick(button: string) {
    await openEditor(householdWith([panda], [insurance]));
    fill({ Notes: "Half typed" });
    await pickFiles("Choose file", { "first.pdf": pdfBytes() });
    let answer;
    phone.picks.push(() => new Promise((resolve) => (answer = resolve)));
    await press(button);
    return () => act(async () => answer(null));
  }

  test.each([
    ["its process", () => openApp()],
    ["only its screens", () => rebuildScreens()],
  ])(
    "ending %s, the form comes back with its text, its files and the new photo",
    async (_what, comeBack) => {
      const endPick = await startPick("Take photo");
      phone.interruptedPick = [pickedFile("camera.jpg", jpegBytes())];
      await comeBack();
      expect(screen.getByLabelText("Notes").props.value).toBe("Half typed");
      await press("Take photo");
      expect(visibleText()).toContain("The photo picker is stuck");
      await press("OK");
      await press("Save");
      await endPick();
      await openApp();
      expect([currentPath(), storedFiles()]).toEqual(["/", [pdfBytes(), jpegBytes()]]);
    },
  );
});

describe("the viewer", () => {
  async function openPdf(beforeOpening = () => {}) {
    await openEditor(householdWith([panda], [insurance]));
    await pickFiles("Choose file", { "policy.pdf": pdfBytes() });
    await press("Save");
    beforeOpening();
    await press(/^Insurance/);
    await press("Open policy.pdf");
  }

  test("refuses to navigate, and offers to share a locked PDF", async () => {
    await openPdf();
    const webView = screen.getByTestId("web-view");
    const addresses = [
      webView.props.source.uri,
      "https://example.test/pdf-page.html",
      "file:///app/documents/spare/1.json",
    ];
    expect(addresses.map((url) => webView.props.onShouldStartLoadWithRequest({ url }))).toEqual([
      true,
      false,
      false,
    ]);
    fireEvent(webView, "message", { nativeEvent: { data: "locked" } });
    expect(visibleText()).toContain("This PDF is locked");
    await press("Share");
    expect(phone.shared).toMatchObject([
      { uri: expect.stringMatching(/\/policy\.pdf$/), bytes: pdfBytes() },
    ]);
  });

  test("says that a file is missing", async () => {
    await openPdf(() =>
      phone.files.delete([...phone.files.keys()].find((uri) => uri.endsWith(".pdf"))),
    );
    expect(visibleText()).toContain("This file is missing");
    expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
  });
});
