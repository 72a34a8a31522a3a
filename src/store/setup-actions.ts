import type { StoreDeps } from "./state";

export interface SetupActions {
  declineOverdueOffer(): Promise<void>;
}

export function createSetupActions({ deviceState }: StoreDeps): SetupActions {
  return { declineOverdueOffer: () => deviceState.update({ overdueOfferAnswered: true }) };
}
