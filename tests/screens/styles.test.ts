import { screen } from "@testing-library/react-native";

import { openApp } from "@tests/support/screens";

test("classes reach the phone's views as styles", async () => {
  await openApp();
  expect(screen.getByRole("button", { name: "Add vehicle" })).toHaveStyle({
    minHeight: 44,
    borderRadius: 12,
    backgroundColor: "rgba(34, 197, 94, 1)",
  });
  expect(screen.getByText("No vehicles yet")).toHaveStyle({
    fontFamily: "DMSans_700Bold",
    fontSize: 22,
  });
});
