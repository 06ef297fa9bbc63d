import { APP_URL_PREFIX } from '../constants/links';

// No "@" may precede the path, since "https://bank.example@other.example" disguises its host.
const HTTPS_PATTERN = /^https:\/\/([^\s/?#@\\]+)(?:[/?#]\S*)?$/i;
const ARTICLE_URL_PREFIX = `${APP_URL_PREFIX}articles/`;
const PHONE_PATTERN = /^tel:(\+?\d{3,15})$/i;

/** Returns the host of an https URL without "www.", or null for anything else. */
export function getHttpsHost(url) {
  return (
    HTTPS_PATTERN.exec(url)?.[1]
      .toLowerCase()
      .replace(/^www\./, '') ?? null
  );
}

/**
 * Classifies the target of a Markdown link. Any other scheme returns null.
 * @returns {{ type: 'web' | 'phone' | 'article' | 'app', target: string } | null}
 */
export function parseLink(href) {
  if (getHttpsHost(href)) {
    return { type: 'web', target: href };
  }
  if (href.startsWith(ARTICLE_URL_PREFIX)) {
    return { type: 'article', target: href.slice(ARTICLE_URL_PREFIX.length) };
  }
  if (href.startsWith(APP_URL_PREFIX)) {
    return { type: 'app', target: `/${href.slice(APP_URL_PREFIX.length)}` };
  }
  const phone = PHONE_PATTERN.exec(href)?.[1];
  return phone ? { type: 'phone', target: phone } : null;
}
