import { shiftDays } from "@/domain/calendar";
import { EMPTY_HOUSEHOLD } from "@/domain/household";
import { linkHistory } from "@/domain/link-history";
import { DEADLINE_TYPE_LABELS, DEADLINE_TYPES, type DeadlineType } from "@/registry/deadline-types";
import type { Attachment, Deadline, Household, Vehicle } from "@/schema/current";
import { newFilePath } from "@/storage/file-store";
import { encodeSnapshot } from "@/storage/snapshot";
import { nextId } from "@tests/support/ids";

import { NOW, TODAY } from "./now";
import { createRandom } from "./random";
import { sampleDeadline, sampleVehicle } from "./samples";

export const DATA_SET = "data-0000feed";

export const householdWith = (vehicles: Vehicle[], deadlines: Deadline[] = []): Household => ({
  ...EMPTY_HOUSEHOLD,
  vehicles,
  deadlines,
});

/** The stored value of a household, as the app would have written it. */
export const storedText = (household: Household): string =>
  encodeSnapshot({
    dataSet: DATA_SET,
    household,
    revision: nextId(),
    changedAt: NOW,
    earlier: [],
    hasLeftovers: false,
    commit: 1,
    savedAt: NOW,
  });

export const dueIn = (
  vehicle: Vehicle,
  type: DeadlineType,
  days: number,
  changes: Partial<Deadline> = {},
) =>
  sampleDeadline(vehicle.id, {
    type,
    title: DEADLINE_TYPE_LABELS[type],
    dueDate: shiftDays(TODAY, days),
    ...changes,
  });

/** Three vehicles, with something in every section of the dashboard. */
export function familyHousehold(): Household {
  const panda = sampleVehicle();
  const octavia = sampleVehicle({
    make: "Škoda",
    model: "Octavia",
    plate: "GF482KL",
    year: 2022,
    fuel: "diesel",
    mileageKm: 58_800,
  });
  const vespa = sampleVehicle({
    kind: "motorcycle",
    make: "Vespa",
    model: "GTS 300",
    plate: "EX40917",
    year: 2021,
    mileageKm: 12_300,
  });
  const done = (days: number, amount: number) => ({ completedAt: shiftDays(TODAY, days), amount });
  return householdWith(
    [panda, octavia, vespa],
    linkHistory(
      [
        dueIn(vespa, "road_tax", -3, { amount: 64.2 }),
        dueIn(panda, "insurance", 6, { amount: 412.5, notes: "Ask about the no-claims discount." }),
        dueIn(octavia, "maintenance", 24, { mileageThresholdKm: 60_000 }),
        dueIn(octavia, "inspection", 51),
        dueIn(panda, "tyres", 99),
        dueIn(octavia, "insurance", 210),
        dueIn(panda, "insurance", -359, done(-362, 398)),
        dueIn(panda, "tyres", -83, done(-80, 45)),
        dueIn(octavia, "insurance", -155, done(-160, 655)),
        dueIn(octavia, "maintenance", -341, done(-340, 289.9)),
      ],
      EMPTY_HOUSEHOLD.settings,
    ),
  );
}

/** One car in a quiet month: everything is more than 60 days off. */
export function quietHousehold(): Household {
  const panda = sampleVehicle();
  return householdWith(
    [panda],
    [
      dueIn(panda, "tyres", 99, { title: "Summer tyres", amount: 45 }),
      dueIn(panda, "insurance", 128, { amount: 412.5 }),
      dueIn(panda, "maintenance", 170, { title: "Oil change", mileageThresholdKm: 52_000 }),
      dueIn(panda, "road_tax", 237, { amount: 131.58 }),
      dueIn(panda, "tyres", 310, { title: "Winter tyres", amount: 45 }),
      dueIn(panda, "inspection", 420, { amount: 79.02 }),
    ],
  );
}

interface Sizes {
  seed: number;
  vehicles: number;
  deadlines: number;
  attachments?: number;
  /** The share of the deadlines that are completed. */
  completed?: number;
}

/** A household of any size. Its attachment records name files that the caller may or may not write. */
export function generatedHousehold({
  seed,
  completed = 0.4,
  attachments = 0,
  ...counts
}: Sizes): Household {
  const random = createRandom(seed);
  const vehicles = Array.from({ length: counts.vehicles }, (_, index) =>
    sampleVehicle({
      make: random.pick(["Ford", "Iveco", "Renault"]),
      model: random.pick(["Transit Custom", "Daily", "Master"]),
      plate: `VN${100 + index}XA`,
      mileageKm: random.between(5_000, 200_000),
    }),
  );
  const deadlines = Array.from({ length: counts.deadlines }, (_, index) => {
    const isCompleted = random.chance(completed);
    const days = isCompleted ? random.between(-1_500, -10) : random.between(-15, 730);
    return dueIn(vehicles[index % vehicles.length], random.pick(DEADLINE_TYPES), days, {
      amount: random.between(2_000, 90_000) / 100,
      notes: random.chance(0.3) ? "Paid by bank transfer; the receipt is attached." : null,
      completedAt: isCompleted ? shiftDays(TODAY, days) : null,
      reminderOffsetsDays: [random.between(31, 90), 30, 7, 1, 0],
      reminderTime: random.pick(["07:30", "09:00", "18:45"]),
    });
  });
  const attached = Array.from({ length: attachments }, (_, index): Attachment => ({
    id: nextId(),
    deadlineId: deadlines[index % deadlines.length].id,
    kind: "pdf",
    fileName: `Invoice 2026-${index}.pdf`,
    filePath: newFilePath(DATA_SET, nextId(), "pdf"),
    sizeBytes: random.between(50_000, 3_000_000),
    addedAt: NOW,
  }));
  const files = attached.map(({ filePath, sizeBytes }) => ({
    path: filePath,
    size: sizeBytes,
    crc32: random.between(0, 2 ** 32 - 1),
    md5: nextId().replaceAll("-", ""),
  }));
  return { ...householdWith(vehicles, deadlines), attachments: attached, files };
}

/** The family, with every name as long as it may be. */
export function wordyHousehold(): Household {
  const { vehicles, deadlines } = familyHousehold();
  return householdWith(
    vehicles.map((vehicle, index) => ({
      ...vehicle,
      make: "Mercedes-Benz Nutzfahrzeuge Sondermodell",
      model: "Sprinter316CDIHochdachLangerRadstandEuro",
      plate: `WWMMWW000${index}`,
      nickname: "The long white refrigerated delivery van",
      notes: "VIN WDB9066351S123456, https://insurer.example/policies/2027/0123456789",
      mileageKm: 2_000_000,
    })),
    deadlines.map((deadline) => ({
      ...deadline,
      title: `${deadline.title} with <b>windscreen</b> & roadside assistance, Haftpflichtversicherungsnachweis`,
      amount: 123_456_789.99,
    })),
  );
}
