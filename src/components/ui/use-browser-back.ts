/** A phone's back action reaches the navigator and the dialogs by itself. */
export const useBrowserBack: (isActive: boolean, onBack: () => void) => void = () => undefined;
