import { createStore } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { createPersistedStore } from '../storage/persisted.store';

export function createAlertOffer(storage: StateStorage) {
  const answerStore = createPersistedStore<{ userIds: string[] }>(storage, {
    name: 'alert-offer-answers',
    initialState: { userIds: [] },
    isValid: ({ userIds }) => userIds.every(userId => typeof userId === 'string'),
  });
  /** The offer appears on the Detail of the restaurant that was last saved since launch. */
  const lastSaveStore = createStore<{ restaurantId: string | null }>(() => ({
    restaurantId: null,
  }));

  const listOtherUserIds = (userId: string) =>
    answerStore.getState().userIds.filter(other => other !== userId);

  return {
    answerStore,
    lastSaveStore,
    recordSave(restaurantId: string) {
      lastSaveStore.setState({ restaurantId });
    },
    recordAnswer(userId: string) {
      answerStore.setState({ userIds: [...listOtherUserIds(userId), userId] });
    },
    removeAnswer(userId: string) {
      answerStore.setState({ userIds: listOtherUserIds(userId) });
    },
  };
}
