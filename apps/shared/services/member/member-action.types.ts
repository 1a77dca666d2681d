import type { Favorite, Restaurant } from '@placard/domain';

/** An operation that needs a session. It is serializable, so it can survive Apple's redirect. */
export type MemberAction =
  | { type: 'saveFavorite'; restaurant: Restaurant }
  | { type: 'removeFavorite'; favorite: Favorite; canUndo?: boolean }
  | { type: 'restoreFavorite'; favorite: Favorite }
  | { type: 'setAlerts'; enabled: boolean }
  | { type: 'confirmEmail'; token: string }
  | { type: 'deleteAccount' };

export interface PendingAction {
  action: MemberAction;
  /** If set, the action is dropped when a different user signs in. */
  userId?: string;
}
