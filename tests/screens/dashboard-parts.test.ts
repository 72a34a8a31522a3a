import "@tests/support/native-styles";

import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";

import { NoticeList } from "@/components/dashboard/notice-list";
import { YearAhead } from "@/components/dashboard/year-ahead";
import { getForecast } from "@/domain/forecast";
import { dueIn, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";
import { visibleText } from "@tests/support/screens";

const panda = sampleVehicle();

test("a failure is never folded away", () => {
  const notices = (["neutral", "danger", "warning", "danger"] as const).map((tone, index) => ({
    kind: String(index),
    tone,
    title: `${tone} ${index}`,
  }));
  render(createElement(NoticeList, { notices }));
  expect(visibleText()).toBe("danger 1 | danger 3 | +2");
});

/** How far January's, February's and March's bars rise above the shortest of them. */
function drawBars(amounts: [days: number, amount: number | null][]) {
  const open = amounts.map(([days, amount]) =>
    dueIn(panda, "tyres", days, { amount, repeat: "never" }),
  );
  const forecast = getForecast(householdWith([panda], open), TODAY, null);
  render(createElement(YearAhead, { forecast, onSelect() {} }));
  const heights = screen
    .getAllByTestId("month-bar-fill")
    .map(({ props }) => [props.style].flat().at(-1).height);
  return heights.map((height) => height - Math.min(...heights));
}

test("bars rise with the amount, or with the count where there are no amounts", () => {
  const [january, february, march] = drawBars([
    [1, 400],
    [30, 100],
    [31, 100],
    [60, null],
  ]);
  expect([january > 0, february, march]).toEqual([true, january / 2, 0]);
  const [one, two] = drawBars([
    [1, null],
    [30, null],
    [31, null],
  ]);
  expect(two).toBeGreaterThan(one);
});
