import { act, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { AccessibilityInfo, TextInput } from "react-native";

import { showAlert } from "@/components/ui/dialog";
import { showOverlay, withOverlaysHidden } from "@/components/ui/overlay-host";
import { fullDiskError, isAndroid, phone, pickedFile } from "@tests/stand-ins/native/phone";
import { androidPicker } from "@tests/stand-ins/native/views";
import { dueIn, householdWith } from "@tests/support/households";
import { storedFiles } from "@tests/support/phone-files";
import { jpegBytes, pdfBytes, sampleVehicle } from "@tests/support/samples";
import {
  currentPath,
  fill,
  openApp,
  PANDA,
  pickDateTime,
  pickFiles,
  press,
  rebuildScreens,
  visibleText,
  wait,
} from "@tests/support/screens";

const panda = sampleVehicle();
const insurance = dueIn(panda, "insurance", 10);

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
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Not enough storage/),
  );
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

test("editing a vehicle keeps its photo, until the photo is removed", async () => {
  await openApp(undefined, "/vehicle/edit");
  fill(PANDA);
  await pickFiles("Take photo", { "p.jpg": jpegBytes() });
  expect(phone.cameraOptions.quality).toBe(isAndroid ? 1 : 0.8);
  await press("Save");
  await press("Edit");
  fill({ Model: "Panda Cross" });
  await press("Save");
  expect(screen.getByLabelText("Photo of AB123CD").props.enforceEarlyResizing).toBe(true);
  expect(storedFiles()).toEqual([jpegBytes()]);

  await press("Edit");
  await press("Remove photo");
  await press("Save");
  expect(storedFiles()).toEqual([]);
});

test("the time field follows a 12-hour clock", async () => {
  phone.uses24hourClock = false;
  await openEditor(householdWith([panda], [insurance]));
  await press(/^Reminders at/);
  await pickDateTime("Time of day", "21:05");
  expect(visibleText()).toMatch(/Time of day \| 9:05\sPM/);
  if (isAndroid) expect(androidPicker.props.is24Hour).toBe(false);
});

test("a dialog keeps its text under another, and leaves the way free for a picker on iOS", async () => {
  await openApp(householdWith([panda]));
  act(() => void showOverlay("Lower", () => createElement(TextInput, { "aria-label": "Note" })));
  const input = screen.getByLabelText("Note");
  act(() => void showAlert("Upper", "Text"));
  expect(screen.queryByLabelText("Note")).toBeNull();
  await press("OK");
  expect(screen.getByLabelText("Note") === input).toBe(true);

  let endPick;
  act(() => void withOverlaysHidden(() => new Promise((resolve) => (endPick = resolve))));
  expect(screen.queryByLabelText("Note") === null).toBe(!isAndroid);
  await act(async () => endPick());
  expect(screen.getByLabelText("Note") === input).toBe(true);
});
