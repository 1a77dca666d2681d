import type { StateStorage } from 'zustand/middleware';
import { createPersistedStore } from '../storage/persisted.store';

interface FeedbackDraft {
  /** The idempotency key. Every edit replaces it, so only an identical retry is deduplicated. */
  id?: string;
  message: string;
  replyEmail: string;
  restaurantId: string | null;
}

const EMPTY_DRAFT: FeedbackDraft = { message: '', replyEmail: '', restaurantId: null };

/** Hermes has no Web Crypto. The key has to be unique, not unpredictable. */
function generateIdempotencyKey(): string {
  const generateHexDigit = () => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, generateHexDigit);
}

export function createFeedbackDraft(storage: StateStorage) {
  const store = createPersistedStore(storage, {
    name: 'feedback-draft',
    initialState: EMPTY_DRAFT,
    isValid: draft => typeof draft.message === 'string' && typeof draft.replyEmail === 'string',
  });

  function updateDraft(changes: Partial<FeedbackDraft>) {
    store.setState({ ...changes, id: generateIdempotencyKey() });
  }

  function clearDraft() {
    store.setState(EMPTY_DRAFT, true);
  }

  return { store, updateDraft, clearDraft };
}
