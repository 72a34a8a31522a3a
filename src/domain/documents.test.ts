import { dueIn, householdWith } from "@tests/support/households";
import { TODAY } from "@tests/support/now";
import { sampleVehicle } from "@tests/support/samples";

import { selectCurrentAttachments } from "./documents";

test("open deadlines' files come first, and a completed one's stay until its successor's due date", () => {
  const [panda, other] = [sampleVehicle(), sampleVehicle({ plate: "ZZ999ZZ" })];
  const first = dueIn(panda, "insurance", -345, { completedAt: "2026-01-20" });
  const doneEarly = dueIn(panda, "insurance", 20, {
    completedAt: "2027-01-05",
    previousDeadlineId: first.id,
  });
  const deadlines = {
    first,
    doneEarly,
    renewed: dueIn(panda, "insurance", 385, { previousDeadlineId: doneEarly.id }),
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
  const listOn = (day: string) =>
    selectCurrentAttachments(household, panda.id, day).map(({ attachment }) => attachment.fileName);
  expect(listOn(TODAY)).toEqual(["tax", "renewed", "doneEarly", "first"]);
  expect(listOn(doneEarly.dueDate)).toEqual(listOn(TODAY));
  expect(listOn("2027-01-27")).toEqual(["tax", "renewed", "doneEarly"]);
  expect(listOn("2030-01-01")).toEqual(["tax", "renewed", "doneEarly"]);
});
