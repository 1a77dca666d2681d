import type { Clock } from '@placard/domain';
import { getPublicUrl } from '../settings/settings.loader';
import type { Settings } from '../settings/settings.schema';
import { createAppleClient } from './apple.client';
import { createMailer } from './mail.client';
import { createRatingsClient } from './ratings.client';

/** The outside services that the settings name. One that they do not is null, and its feature off. */
export function createClients(settings: Settings, clock: Clock) {
  return {
    mailer: createMailer(settings.mail),
    apple: createAppleClient(settings.apple, getPublicUrl(settings), clock),
    ratings: createRatingsClient(settings.places),
  };
}

export type Clients = ReturnType<typeof createClients>;
