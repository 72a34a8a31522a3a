import { difference } from "es-toolkit/array/difference";

import type { UndoableEdit } from "@/storage/repository.types";

import type { StoreDeps } from "./state";

/** Each keeps its households in memory, and a quick worker never lets the time run out. */
const MAX_OFFERS = 10;

interface Offer {
  message: string;
  /** Newest first. */
  edits: readonly UndoableEdit[];
}

const getEdits = ({ edits }: Offer): Offer["edits"] => edits;

interface OfferOptions {
  /** For the second step of one task: its Undo also takes back what is on offer now. */
  joinsPrevious?: boolean;
}

export interface UndoActions {
  /** Runs an action that starts one edit before it awaits anything, and then offers to take it back. */
  offer<Result>(
    message: string,
    action: () => Promise<Result>,
    options?: OfferOptions,
  ): Promise<Result>;
  /**
   * Takes the newest offer, after which the one that it covered shows again.
   * Gives false if part of the commit had to stay, because a later edit builds on it.
   */
  takeBack(): Promise<boolean>;
  /** Ends every offer, which lets the files of what was deleted go. */
  dismiss(): void;
}

export function createUndoActions({ repository, state }: StoreDeps): UndoActions {
  let offers: readonly Offer[] = [];

  function setOffers(next: readonly Offer[]): void {
    const ended = difference(offers.flatMap(getEdits), next.flatMap(getEdits));
    for (const { release } of ended) release();
    offers = next;
    state.setState({ undoOffer: next.at(-1) ?? null });
  }

  state.subscribe((next, previous) => {
    if (offers.length > 0 && next.snapshot?.dataSet !== previous.snapshot?.dataSet) setOffers([]);
  });

  return {
    offer: (message, action, { joinsPrevious = false } = {}) =>
      repository.withUndo(action, (edit) => {
        const joined = joinsPrevious ? offers.slice(-1) : [];
        const edits = [edit, ...joined.flatMap(getEdits)];
        setOffers([...difference(offers, joined), { message, edits }].slice(-MAX_OFFERS));
      }),
    async takeBack() {
      const newest = offers.at(-1);
      if (!newest) return false;
      const isWhole = await repository.revert(newest.edits);
      setOffers(offers.filter((offer) => offer !== newest));
      return isWhole;
    },
    dismiss: () => setOffers([]),
  };
}
