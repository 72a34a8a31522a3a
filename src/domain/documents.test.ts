import { dueIn, householdWith } from "@tests/support/households";
import { sampleVehicle } from "@tests/support/samples";

import { selectCurrentAttachments } from "./documents";

test("open deadlines' files come first, then those of each job's last completed one", () => {
  const [panda, other] = [sampleVehicle(), sampleVehicle({ plate: "ZZ999ZZ" })];
  const expired = dueIn(panda, "insurance", -345, { completedAt: "2026-01-20" });
  const stillValid = dueIn(panda, "insurance", 20, {
    completedAt: "2027-01-05",
    previousDeadlineId: expired.id,
  });
  const deadlines = {
    expired,
    stillValid,
    renewed: dueIn(panda, "insurance", 385, { previousDeadlineId: stillValid.id }),
    tax: dueIn(panda, "road_tax", 3),
    ofOtherVehicle: dueIn(other, "insurance", 3),
  };
  const household = {
    ...householdWith([panda, other], Object.values(deadlines)),
    attachments: Object.entries(deadlines).map(([fileName, { id }]) => ({
      fileName,
      deadlineId: id,
    })),
  };
  expect(
    selectCurrentAttachments(household, panda.id).map(({ attachment }) => attachment.fileName),
  ).toEqual(["tax", "renewed", "stillValid"]);
});
