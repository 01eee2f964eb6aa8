import { LIMITS } from './limits';
import { textUpTo } from './text';

const HTTP_URL = /^https?:\/\/[^\s/?#]+(?:[/?#].*)?$/i;

export function isHttpUrl(text: string): boolean {
  return text.length <= LIMITS.urlLength && HTTP_URL.test(text);
}

export const httpUrlSchema = textUpTo(LIMITS.urlLength).refine(
  isHttpUrl,
  'The address must start with http:// or https://.',
);

const MAIL_ADDRESS = /^[^\s@,;<>]+@[\p{L}\p{M}\d-]+(?:\.[\p{L}\p{M}\d-]+)+$/u;

export function isMailAddress(text: string): boolean {
  return MAIL_ADDRESS.test(text);
}
