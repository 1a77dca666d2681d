import { createStore } from 'zustand';

/** Tracks the sheets on screen, because iOS cannot present a modal until they are dismissed. */
export function createSheets() {
  const closeHandlers = new Set<() => void>();
  /** `presentedCount` includes sheets that are still fading out. */
  const store = createStore(() => ({ presentedCount: 0 }));

  function addToCount(change: number) {
    store.setState(state => ({ presentedCount: state.presentedCount + change }));
  }

  /** Returns the function to call when the sheet starts to close. */
  function registerSheet(onClose: () => void, dismissalMs: number) {
    closeHandlers.add(onClose);
    addToCount(1);
    return () => {
      closeHandlers.delete(onClose);
      setTimeout(() => addToCount(-1), dismissalMs);
    };
  }

  function closeSheets() {
    for (const onClose of closeHandlers) onClose();
  }

  /** Calls `callback` once no sheet is on screen. If it must wait, returns a cancel function. */
  function runAfterDismissal(callback: () => void): (() => void) | undefined {
    if (store.getState().presentedCount === 0) {
      callback();
      return undefined;
    }
    const unsubscribe = store.subscribe(({ presentedCount }) => {
      if (presentedCount > 0) return;
      unsubscribe();
      callback();
    });
    return unsubscribe;
  }

  return { registerSheet, closeSheets, runAfterDismissal };
}
