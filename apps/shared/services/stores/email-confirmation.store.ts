import type { User } from '@placard/domain';
import { createStore } from 'zustand';

/** The server's response to the confirmation link that has `token`. */
type Outcome = { token: string; user: User } | { token: string; error: unknown };

export function createEmailConfirmation() {
  const store = createStore<{ outcome: Outcome | null }>(() => ({ outcome: null }));
  return {
    store,
    setOutcome: (outcome: Outcome) => store.setState({ outcome }),
    clearOutcome: () => store.setState({ outcome: null }),
  };
}
