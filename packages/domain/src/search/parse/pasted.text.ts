const LINK = /\bhttps?:\/\/\S+|\b(?:[a-z]+\.)*(?:yelp|resy|google|opentable)\.com\/\S+/gi;

/** In each pattern, the first group holds a restaurant's name or address. Links are never fetched. */
const NAME_PATTERNS = [
  /yelp\.[a-z.]+\/(?:biz|menu|biz_photos)\/([^/?#]+?)(?:-\d{1,3})?(?:[/?#]|$)/i,
  /resy\.com\/cities\/[^/]+\/(?:venues\/)?([^/?#]+)/i,
  /\/maps\/(?:place|search)\/([^/?#@]+)/i,
  /opentable\.com\/(?:r\/)?([^/?#]+)(?:[?#]|$)/i,
  /tripadvisor\.[a-z.]+\/.*-Reviews-([^-]+)/i,
  /\.com\/(?:store|restaurant|menu)\/([^/?#]+?)(?:-\d{4,})?(?:[/?#]|$)/i,
  /[?&](?:name|q|query|find_desc)=([^&#]+)/i,
  /[?&](?:address|daddr|destination)=([^&#]+)/i,
];

const SHARE_TEXT =
  /^\s*check out (.+?)(?: (?:on|via) (?:yelp|resy|opentable|google maps|doordash|uber eats|grubhub)\b.*)?$/is;

function decodeLinkPart(part: string): string {
  const spaced = part.replace(/[+_]/g, ' ');
  try {
    return decodeURIComponent(spaced);
  } catch {
    // A link that was cut short can end inside an escape sequence.
    return spaced.replace(/%\w{0,2}/g, ' ');
  }
}

/** Reduces a pasted link or share text to the words that identify the restaurant. */
export function extractSearchText(query: string): string {
  const [link] = query.match(LINK) ?? [];
  const linkName = link && NAME_PATTERNS.map(pattern => pattern.exec(link)?.[1]).find(Boolean);
  if (linkName) return decodeLinkPart(linkName);
  return query.replace(LINK, ' ').replace(SHARE_TEXT, '$1');
}

const FULL_PHONE = /(?:\+?\b1[ .-]?)?\(?\b([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})\b/;

/** Separates a whole phone number from `text`. Text without letters can also be the start of one. */
export function splitPhone(text: string): { text: string; phone?: string } {
  const [match, ...groups] = FULL_PHONE.exec(text) ?? [];
  if (match) return { text: text.replace(match, ' '), phone: groups.join('') };
  // Fewer than six digits could be a ZIP or a Queens house number.
  const digits = /[a-z]/i.test(text) ? '' : text.replace(/\D/g, '').replace(/^1(?=\d{10})/, '');
  return digits.length >= 6 && digits.length <= 10 ? { text, phone: digits } : { text };
}
