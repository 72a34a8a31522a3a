import type { OutgoingFile } from "@/platform/sharing.types";

export function createMemorySharing() {
  const shared: OutgoingFile[] = [];
  return { shared, sharing: { share: async (file) => void shared.push(file), pickFolder: null } };
}
