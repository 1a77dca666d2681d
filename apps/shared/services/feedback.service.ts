import type { Translate } from '@placard/messages';
import { createStore } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { createPersistedStore } from './storage/persisted.store';
import type { Toasts } from './stores/toast.store';

interface FeedbackDraft {
  /** The idempotency key. It is kept across edits, so a second send replaces the first. */
  id?: string;
  message: string;
  replyEmail: string;
  restaurantId: string | null;
}

interface SendState {
  /** `outdated` means that the server accepted the draft as it was before the latest edit. */
  status: 'idle' | 'sending' | 'sent' | 'outdated' | 'failed';
  error: unknown;
}

const EMPTY_DRAFT: FeedbackDraft = { message: '', replyEmail: '', restaurantId: null };
const IDLE_STATE: SendState = { status: 'idle', error: null };

/** Hermes has no Web Crypto. The key has to be unique, not unpredictable. */
function generateIdempotencyKey(): string {
  const generateHexDigit = () => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, generateHexDigit);
}

/** Owns the feedback draft and its request, both of which outlive the form. */
export function createFeedbackService(
  storage: StateStorage,
  toasts: Toasts,
  getTranslator: () => Translate,
  postDraft: (draft: FeedbackDraft) => Promise<void>,
) {
  const draftStore = createPersistedStore(storage, {
    name: 'feedback-draft',
    initialState: EMPTY_DRAFT,
    isValid: draft => typeof draft.message === 'string' && typeof draft.replyEmail === 'string',
  });
  const sendStore = createStore(() => IDLE_STATE);
  let openFormCount = 0;

  function updateDraft(changes: Partial<FeedbackDraft>) {
    draftStore.setState(changes);
  }

  function clearDraft() {
    draftStore.setState(EMPTY_DRAFT, true);
    sendStore.setState(IDLE_STATE);
  }

  /** `restaurantId` becomes the subject of an empty draft only. Returns the cleanup function. */
  function openForm(restaurantId: string | null) {
    openFormCount++;
    if (!draftStore.getState().message.trim()) updateDraft({ restaurantId });
    return function closeForm() {
      openFormCount--;
      if (sendStore.getState().status === 'sent') sendStore.setState(IDLE_STATE);
    };
  }

  function handleSuccess(sentDraft: FeedbackDraft) {
    const t = getTranslator();
    if (draftStore.getState() !== sentDraft) {
      sendStore.setState({ status: 'outdated' });
      if (openFormCount === 0) toasts.showToast(t('account.feedback.toasts.outdated'));
      return;
    }
    clearDraft();
    if (openFormCount === 0) toasts.showToast(t('account.feedback.toasts.sent'));
    else sendStore.setState({ status: 'sent' });
  }

  function handleFailure(error: unknown) {
    const t = getTranslator();
    sendStore.setState({ status: 'failed', error });
    if (openFormCount === 0) toasts.showToast(t('account.feedback.toasts.failed'));
  }

  /** Never rejects: the outcome is in `sendStore`. */
  async function sendDraft() {
    if (sendStore.getState().status === 'sending') return;
    sendStore.setState({ status: 'sending', error: null });
    updateDraft({ id: draftStore.getState().id ?? generateIdempotencyKey() });
    const draft = draftStore.getState();
    // A sign-out during the request clears the draft, and the outcome is then discarded.
    const isCurrentDraft = () => draftStore.getState().id === draft.id;
    try {
      await postDraft(draft);
      if (isCurrentDraft()) handleSuccess(draft);
    } catch (error) {
      if (isCurrentDraft()) handleFailure(error);
    }
  }

  return { draftStore, sendStore, updateDraft, clearDraft, openForm, sendDraft };
}
