import { useEffect, useEffectEvent } from "react";

/** The last one answers, so a dialog comes before the form behind it. */
const handlers: (() => void)[] = [];

// The router follows the browser's history without asking the screen that it removes.
(window.navigation as Navigation | undefined)?.addEventListener("navigate", (event) => {
  const handler = handlers.at(-1);
  if (!handler || event.navigationType !== "traverse" || !event.userInitiated) return;
  event.preventDefault();
  handler();
});

/** While active, the browser's Back calls `onBack` in place of leaving. */
export function useBrowserBack(isActive: boolean, onBack: () => void): void {
  const answer = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const handler = (): void => answer();
    handlers.push(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }, [isActive]);
}
