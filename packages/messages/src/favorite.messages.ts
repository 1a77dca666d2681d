import { BAND_FLOORS, type Listing } from '@placard/domain';
import { displayName } from './restaurant.messages';

export const ALERT_SCOPE = `We email you when a favorite is closed, reopened or regraded, or a new inspection scores ${BAND_FLOORS.B} points or more or finds signs of pests.`;

export function formatAlertsEnabled(email: string, isConfirmed: boolean): string {
  return isConfirmed
    ? `Alerts are on. They go to ${email}.`
    : `Open the link we sent to ${email} to start alerts.`;
}

export function formatRemoveFavoriteLabel(restaurant: Pick<Listing, 'name'>): string {
  return `Remove ${displayName(restaurant)} from Favorites`;
}
