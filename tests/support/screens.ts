import "./native-styles";

import { act, fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";

import { areTapsBlocked, TAP_GUARD_MS } from "@/components/ui/tap-guard";
import type { Household } from "@/schema/current";
import { RECORDS_KEY } from "@/storage/stored-value";
import { endProcess, isAndroid, phone, pickedFile } from "@tests/stand-ins/native/phone";
import { androidPicker } from "@tests/stand-ins/native/views";

import { storedText } from "./households";

/** Lets timers and promises run, as a moment of real time would. */
export async function wait(milliseconds = 50) {
  for (let turn = 0; turn < 3; turn++)
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 3));
}

// The guard outlives a test, but its timer does not.
afterEach(waitForTaps);

let mounted: ReturnType<typeof renderRouter> | undefined;

/** Starts the whole app as a new process, with stored data if any is given. */
export async function openApp(household?: Household, initialUrl = "/") {
  if (household) {
    phone.index[RECORDS_KEY] = isAndroid ? storedText(household) : null;
    phone.largeValues.set(RECORDS_KEY, storedText(household));
  }
  await rebuildScreens(initialUrl, endProcess);
}

/** As Android does when it destroys the activity, and keeps the process. */
export async function rebuildScreens(initialUrl = "/", meanwhile = () => {}) {
  if (!screen.isDetached) mounted.unmount();
  await wait();
  // Rendering the router resets Jest's timers, and the guard's would be lost.
  await waitForTaps();
  meanwhile();
  mounted = renderRouter("app", { initialUrl });
  await wait();
}

export const currentPath = () => mounted.getPathname();

/** Waits, as a person does, until the screen takes taps again. */
export async function waitForTaps() {
  for (let tries = 0; areTapsBlocked(); tries++) {
    if (tries === 10) throw new Error("The screen never takes taps again.");
    await wait(TAP_GUARD_MS + 10);
  }
}

/** Taps at once. The test library would pass a blocked press on to the component around it. */
export async function tapNow(role: string, name: string | RegExp) {
  const element = screen.getAllByRole(role, { name }).at(-1);
  if (element.props.pointerEvents !== "none") await act(async () => void fireEvent.press(element));
}

async function pressLast(role: string, name: string | RegExp) {
  await waitForTaps();
  await tapNow(role, name);
  await wait();
}

export const press = (name: string | RegExp) => pressLast("button", name);
export const choose = (name: string | RegExp) => pressLast("radio", name);
export const tick = (name: string | RegExp) => pressLast("checkbox", name);
export const toggle = (name: string | RegExp) => pressLast("switch", name);
export const openTab = (name: string) => pressLast("tab", name);

export function fill(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), value);
}

/** Chooses a day or a time in the system's picker, which keeps the rest of the instant that it was given. */
export async function pickDateTime(label: string, value: string) {
  await press(new RegExp(`^${label}`));
  const { onValueChange, value: shown } = isAndroid
    ? androidPicker.props
    : screen.getByTestId("date-picker").props;
  const iso = shown.toISOString();
  act(() =>
    onValueChange(
      {},
      new Date(value.includes(":") ? `${iso.slice(0, 11)}${value}Z` : value + iso.slice(10)),
    ),
  );
  if (!isAndroid) await press(new RegExp(`^${label}`));
  await wait();
}

export async function pickFiles(buttonName: string, files: Record<string, Uint8Array>) {
  phone.picks.push(Object.entries(files).map(([name, bytes]) => pickedFile(name, bytes)));
  await press(buttonName);
}

export async function addDeadline(type: string, dueDate: string) {
  await press("Add deadline");
  await choose(type);
  await pickDateTime("Due date", dueDate);
  await press("Save");
}

export async function comeToForeground() {
  const [, listener] = jest
    .mocked(AppState.addEventListener)
    .mock.calls.findLast(([event]) => event === "change");
  act(() => listener("active"));
  await wait();
}

/** All the text that is on the screen, in the order of the tree. */
export function visibleText(): string {
  const flatten = (node) => (typeof node === "string" ? node : node.children.map(flatten).join(""));
  const collect = (node): string[] => {
    if (typeof node === "string") return [];
    if (node.type !== "Text") return node.children.flatMap(collect);
    return isHiddenFromAccessibility(node) ? [] : [flatten(node)];
  };
  return collect(screen.UNSAFE_root).join(" | ");
}

export const PANDA = {
  Make: "Fiat",
  Model: "Panda",
  Plate: "AB123CD",
  Year: "2019",
  Mileage: "45,000",
};
