import type { DeadlineFields, VehicleFields } from "@/domain/edits";
import { schemas, type Deadline, type Vehicle } from "@/schema/current";

import { nextId } from "./ids";

const STAMPS = { createdAt: "2027-01-02T10:00:00.000Z", updatedAt: "2027-01-02T10:00:00.000Z" };

export const vehicleFields = (changes: Partial<VehicleFields> = {}): VehicleFields => ({
  kind: "car",
  make: "Fiat",
  model: "Panda",
  plate: "AB123CD",
  year: 2019,
  fuel: "petrol",
  mileageKm: 45_000,
  distanceUnit: "km",
  photoPath: null,
  nickname: null,
  notes: null,
  ...changes,
});

export const deadlineFields = (
  vehicleId: string,
  changes: Partial<DeadlineFields> = {},
): DeadlineFields => ({
  vehicleId,
  type: "insurance",
  title: "Insurance",
  dueDate: "2027-03-15",
  amount: null,
  notes: null,
  mileageThresholdKm: null,
  repeat: null,
  previousDeadlineId: null,
  reminderOffsetsDays: [30, 7, 1, 0],
  reminderTime: "09:00",
  reminderSound: "default",
  ...changes,
});

export const sampleVehicle = (changes: Partial<Vehicle> = {}): Vehicle => ({
  id: nextId(),
  ...schemas.vehicle.defaults,
  ...vehicleFields(),
  ...STAMPS,
  ...changes,
});

export const sampleDeadline = (vehicleId: string, changes: Partial<Deadline> = {}): Deadline => ({
  id: nextId(),
  ...schemas.deadline.defaults,
  ...deadlineFields(vehicleId),
  status: changes.completedAt ? "completed" : "open",
  completedAt: null,
  ...STAMPS,
  ...changes,
});

/** Bytes that start and end as a PDF or a JPEG does, which is all that import looks at. */
export const pdfBytes = (body = "policy") => Buffer.from(`%PDF-1.4\n1 0 obj ${body}\n%%EOF`);
export const jpegBytes = (body = "photo") =>
  Buffer.from(`\xff\xd8\xff\xda\0\x02${body}\xff\xd9`, "latin1");
