import { createStore } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { createPersistedStore } from '../storage/persisted.store';

export function createAlertOffer(storage: StateStorage) {
  /** The members who have seen the offer, whether or not they answered it. */
  const offeredStore = createPersistedStore<{ userIds: string[] }>(storage, {
    name: 'alert-offer-answers',
    initialState: { userIds: [] },
    isValid: ({ userIds }) => userIds.every(userId => typeof userId === 'string'),
  });
  /** The offer appears on the Detail of the restaurant that was last saved since launch. */
  const lastSaveStore = createStore<{ restaurantId: string | null }>(() => ({
    restaurantId: null,
  }));

  const listOtherUserIds = (userId: string) =>
    offeredStore.getState().userIds.filter(other => other !== userId);

  return {
    offeredStore,
    lastSaveStore,
    recordSave(restaurantId: string) {
      lastSaveStore.setState({ restaurantId });
    },
    clearLastSave() {
      lastSaveStore.setState({ restaurantId: null });
    },
    wasOffered: (userId: string) => offeredStore.getState().userIds.includes(userId),
    recordOffer(userId: string) {
      offeredStore.setState({ userIds: [...listOtherUserIds(userId), userId] });
    },
    removeOffer(userId: string) {
      offeredStore.setState({ userIds: listOtherUserIds(userId) });
    },
  };
}
