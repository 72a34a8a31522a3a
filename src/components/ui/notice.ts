import type { CalloutProps } from "./callout";

/** Something for the dashboard to say. Each area of the app has a hook that lists its own. */
export interface Notice extends CalloutProps {
  /** With `id`, this identifies the notice. */
  kind: string;
  /** Tells apart those of one kind. */
  id?: string;
}
