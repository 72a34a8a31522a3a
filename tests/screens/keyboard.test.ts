import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";
import { openApp, press, wait, waitForTaps } from "@tests/support/screens";

const KEYBOARD = { isVisible: true, height: 260 };

function getRoomBelow(element) {
  if (!element) return 0;
  const style = typeof element.type === "string" && StyleSheet.flatten(element.props.style);
  return (style?.paddingBottom ?? 0) + getRoomBelow(element.parent);
}

test("Confirm stands above the keyboard, and a tap outside closes only the keyboard", async () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select(KEYBOARD));
  const panda = sampleVehicle();
  const insurance = dueIn(panda, "insurance", 10);
  await openApp(householdWith([panda], [insurance]), `/deadline?id=${insurance.id}`);
  await press("Mark completed");
  const getConfirm = () => screen.getByRole("button", { name: "Confirm" });
  expect(getRoomBelow(getConfirm())).toBeGreaterThan(KEYBOARD.height);

  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await waitForTaps();
  fireEvent.press(screen.UNSAFE_getAllByProps({ tabIndex: -1, focusable: false })[0]);
  await wait();
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(getConfirm()).toBeOnTheScreen();
});
