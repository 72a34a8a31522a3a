import { getAgenda } from "@/domain/agenda";
import { dueIn, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { getHeroText } from "./hero-text";

const vans = Array.from({ length: 12 }, (_, index) => sampleVehicle({ plate: `VAN${index}` }));
const policy = (days: number) => vans.map((van) => dueIn(van, "insurance", days));
const tax = (days: number) => dueIn(vans[0], "road_tax", days);
const service = dueIn(vans[0], "maintenance", 200, { mileageThresholdKm: 40_000 });

test.each([
  ["Road tax", 1, [tax(3), ...policy(4)]],
  ["12 deadlines due today | Insurance", 12, [tax(3), ...policy(0)]],
  ["13 deadlines due in 3 days", 12, [tax(3), ...policy(3)]],
  ["12 overdue | Insurance", 12, policy(-1)],
  ["13 overdue | Oldest: Insurance", 12, [tax(-1), ...policy(-2)]],
  ["12 deadlines due today | Insurance | 1 due by mileage", 12, [service, ...policy(0)]],
  ["1 due by mileage | Maintenance", 1, [tax(3), service]],
  ["1 overdue | Road tax | 12 due today | 1 due by mileage", 1, [tax(-3), service, ...policy(0)]],
])("the large card says “%s”, of %i vehicles", (expected, count, deadlines) => {
  const agenda = getAgenda(householdWith(vans, deadlines), TODAY, null);
  const { title, subject, others, vehicles } = getHeroText(agenda, TODAY);
  expect([[title, subject, ...others].filter(Boolean).join(" | "), vehicles]).toEqual([
    expected,
    count,
  ]);
});
