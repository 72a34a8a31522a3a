import { fireEvent, screen } from "@testing-library/react-native";

import { wait } from "./screens";

const HEIGHT = 100_000;

/** Jest lays nothing out, so a list draws only its first ten cells until it is told its size. */
export async function drawWholeLists() {
  for (const list of screen.UNSAFE_root.findAll(({ type }) => type === "RCTScrollView")) {
    fireEvent(list, "layout", { nativeEvent: { layout: { width: 390, height: HEIGHT } } });
    fireEvent(list, "contentSizeChange", 390, HEIGHT);
  }
  await wait(600);
}
