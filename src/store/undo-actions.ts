import type { UndoableEdit } from "@/storage/repository.types";

import type { StoreDeps } from "./state";

export interface UndoActions {
  /** Runs an action that makes one commit, and then offers to take that commit back. */
  offer<Result>(message: string, action: () => Promise<Result>): Promise<Result>;
  /**
   * Takes the newest offer, after which the one that it covered shows again.
   * Gives false if part of the commit had to stay, because a later edit builds on it.
   */
  takeBack(): Promise<boolean>;
  /** Ends every offer, which lets the files of what was deleted go. */
  dismiss(): void;
}

export function createUndoActions({ repository, state }: StoreDeps): UndoActions {
  let offers: readonly (UndoableEdit & { message: string })[] = [];

  function setOffers(next: typeof offers): void {
    for (const ended of offers.filter((offer) => !next.includes(offer))) ended.release();
    offers = next;
    state.setState({ undoOffer: next.at(-1) ?? null });
  }

  state.subscribe((next, previous) => {
    if (offers.length > 0 && next.snapshot?.dataSet !== previous.snapshot?.dataSet) setOffers([]);
  });

  return {
    offer: (message, action) =>
      repository.withUndo(action, (edit) => setOffers([...offers, { ...edit, message }])),
    async takeBack() {
      const newest = offers.at(-1);
      if (!newest) return false;
      const isWhole = await newest.revert();
      setOffers(offers.filter((offer) => offer !== newest));
      return isWhole;
    },
    dismiss: () => setOffers([]),
  };
}
