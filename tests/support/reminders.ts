import { shiftDays } from "@/domain/calendar";
import { phone } from "@tests/stand-ins/native/phone";

import { TODAY } from "./now";
import { launchOnPhone } from "./phone-store";
import { deadlineFields, vehicleFields } from "./samples";
import { settle } from "./store";

export const HOUR = 3_600_000;
export const moveClockTo = (iso: string) => jest.setSystemTime(Date.parse(iso));

export async function withDeadlines(...deadlines: object[]) {
  phone.permission = "granted";
  const store = await launchOnPhone();
  const vehicleId = await store.records.addVehicle(vehicleFields());
  const ids = [];
  for (const changes of deadlines)
    ids.push(await store.records.addDeadline(deadlineFields(vehicleId, changes)));
  await settle(store);
  return { ...store, ids, vehicleId };
}

export const many = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ dueDate: shiftDays(TODAY, 40 + 5 * index) }));
export const status = (store) => store.state.getState().reminders;

export async function callsDuring(store, work) {
  const calls = [];
  phone.beforeNotificationCall = (call) => void calls.push(call);
  await work();
  await settle(store);
  return calls;
}
