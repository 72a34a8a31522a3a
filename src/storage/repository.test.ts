import { householdOf } from "@/store/state";
import { createMemoryDevice } from "@tests/stand-ins/memory-device";
import { launchTracker, vehicleFields } from "@tests/support/samples";

test("a saved vehicle is there after a relaunch", async () => {
  const first = await launchTracker();
  await first.records.addVehicle(vehicleFields());
  const second = await launchTracker(createMemoryDevice(first.device));
  expect(householdOf(second.state.getState()).vehicles).toMatchObject([{ plate: "AB123CD" }]);
});
