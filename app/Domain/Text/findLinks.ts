import { find } from 'linkifyjs';

export interface Link {
  label: string;
  url: string;
}

const MAX_LINK_COUNT = 20;

// Notes can come from other apps and files, so only web and mail links may be opened.
const ALLOWED_URL = /^(https?|mailto):/i;

const POSSIBLE_LINK = /\S[.:]\S/;

export function findLinks(text: string): Link[] {
  // The first `find` call builds a state machine of all top-level domains, which takes several frames.
  if (!POSSIBLE_LINK.test(text)) return [];
  const linksByUrl = new Map(
    find(text)
      .filter(({ href }) => ALLOWED_URL.test(href))
      .map(({ href, value }) => [href, { url: href, label: value.replace(/^https?:\/\//i, '') }]),
  );
  return [...linksByUrl.values()].slice(0, MAX_LINK_COUNT);
}
