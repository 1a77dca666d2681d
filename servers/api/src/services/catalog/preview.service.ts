import { getStanding, type Language, type Listing } from '@placard/domain';
import {
  describeStanding,
  formatName,
  formatFullAddress,
  buildRestaurantLink,
  formatStanding,
} from '@placard/messages';
import escapeHtml from 'escape-html';
import { TRANSLATORS } from '../../support/translators';

const PREVIEW = /<!-- preview -->.*<!-- \/preview -->/s;

/** The web app's page with a restaurant's standing in its head, for the previews of chat apps. */
export function insertPreview(
  page: string,
  restaurant: Listing,
  publicUrl: string,
  language: Language = 'en',
): string {
  const t = TRANSLATORS[language];
  const title = escapeHtml(
    `${formatName(t, restaurant)}: ${formatStanding(t, getStanding(restaurant))}`,
  );
  const text = escapeHtml(
    `${describeStanding(t, restaurant)} ${formatFullAddress(t, restaurant)}.`,
  );
  const head = `<title>${title} · Placard</title>
    <meta name="description" content="${text}" />
    <meta property="og:site_name" content="Placard" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${text}" />
    <meta property="og:url" content="${escapeHtml(buildRestaurantLink(publicUrl, restaurant.id))}" />
    <meta property="og:image" content="${escapeHtml(publicUrl)}/icon-512.png" />`;
  // A function, so that a "$&" in a name is not read as a pattern.
  return page.replace(PREVIEW, () => head);
}
