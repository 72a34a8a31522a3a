import { RECORDS_KEY } from "@/storage/stored-value";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { householdWith, storedText } from "@tests/support/households";
import { sampleDeadline, sampleVehicle } from "@tests/support/samples";
import { launchStore } from "@tests/support/store";

test("the cap keeps the earliest instants when a clock change reorders the wall times", async () => {
  const panda = sampleVehicle();
  const at = (reminderTime: string) =>
    sampleDeadline(panda.id, { dueDate: "2027-03-28", reminderOffsetsDays: [0], reminderTime });
  // Rome has no 02:45 that night, so those come at 03:45.
  const earliest = at("03:15");
  const deadlines = [...Array.from({ length: 70 }, () => at("02:45")), earliest];
  const device = createMemoryDevice();
  device.values.set(RECORDS_KEY, storedText(householdWith([panda], deadlines)));
  const { scheduled } = (await launchStore(device)).state.getState().local;
  expect(scheduled).toHaveLength(60);
  expect(scheduled[0]).toMatchObject({
    deadlineId: earliest.id,
    fireAt: "2027-03-28T01:15:00.000Z",
  });
});
