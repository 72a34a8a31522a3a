import { pause } from "@/platform/pause";
import { fullDiskError, isAndroid, phone } from "@tests/stand-ins/native/phone";
import { agreeingPrompts, backUp, restore } from "@tests/support/backups";
import { launchOnPhone } from "@tests/support/phone-store";
import { pdfBytes } from "@tests/support/samples";
import { addVehicleWithFiles, contentsOf, importBytes, storedPaths } from "@tests/support/store";

test("files from a provider that streams are attached and restored whole", async () => {
  phone.provider.streams = true;
  const store = await launchOnPhone();
  await addVehicleWithFiles(store, "AB123CD", pdfBytes("streamed"));
  const contents = contentsOf(store);
  expect(contents.attachments[0].filePath).toBe(pdfBytes("streamed").toString("base64"));
  expect(await restore(store, await backUp(store))).toEqual([]);
  expect([contentsOf(store), phone.openHandles]).toEqual([contents, 0]);
});

if (isAndroid) {
  test.each([
    ["cuts it short", (bytes: Buffer) => bytes.subarray(0, -1), true],
    ["gives nothing, and no size", () => Buffer.alloc(0), false],
  ])("if the provider %s, the file is not called invalid", async (_how, serve, hasSize) => {
    const store = await launchOnPhone();
    const archive = await backUp(store);
    Object.assign(phone.provider, { streams: true, serve });
    const pick = (bytes) => ({
      ...store.device.pickedFile("file", bytes),
      ...(!hasSize && { size: null }),
    });
    await expect(store.backups.restore(pick(archive), agreeingPrompts())).rejects.toThrow(
      /^The file could not be read/,
    );
    const { errors } = await store.files.importFiles([pick(pdfBytes())], 1);
    expect(errors).toEqual([expect.stringContaining("The file could not be read")]);
    expect(storedPaths(store, "cache/")).toEqual([]);
  });
}

test("a full disk is named, whatever the system's language", async () => {
  const store = await launchOnPhone();
  phone.beforeWrite = (step) => {
    if (step.startsWith("write")) throw fullDiskError(step);
  };
  await expect(importBytes(store, "a.pdf", pdfBytes())).rejects.toThrow("Not enough storage");
  await expect(backUp(store)).rejects.toThrow("Not enough storage");
});

test("a pause waits for an idle callback and no timer, since Android stops timers in the background", async () => {
  const idle = jest.spyOn(globalThis, "requestIdleCallback").mockImplementation(() => 0);
  const resumed = jest.fn();
  const paused = pause().then(resumed);
  await Promise.resolve();
  expect(resumed).not.toHaveBeenCalled();
  idle.mock.calls[0][0](null);
  await paused;
  idle.mockRestore();
});
