import type { IncomingHttpHeaders } from 'node:http';

import { NoMediaError } from './linkRefusals';

const BLOCKED_STATUS_CODES = [401, 403, 407, 429, 451];
const LOGIN_PATH_PATTERN = /\/(log-?in|sign[-_]?in|login_required|safe-mode|checkpoint|captcha)(\/|\.php|$)/i;

export interface Resource {
  /** The URL after all redirects. */
  url: URL;
  /** The target of each redirect, in order. */
  redirectUrls: URL[];
  statusCode: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Resolves for every HTTP status. Rejects with a `RefusalError` for a network failure or an exceeded cap. */
export type FetchResource = (url: string, headers?: Record<string, string>) => Promise<Resource>;

export function isBlocked({ url, redirectUrls, statusCode, headers }: Resource): boolean {
  const isChallenge = headers['cf-mitigated'] !== undefined;
  const isLoginRedirect = redirectUrls.length > 0 && LOGIN_PATH_PATTERN.test(url.pathname);
  return BLOCKED_STATUS_CODES.includes(statusCode) || isChallenge || isLoginRedirect;
}

/** Returns `resource`, or throws a `NoMediaError` for an error status or a redirect to a login page. */
export function requireSuccess(resource: Resource): Resource {
  if (isBlocked(resource)) throw new NoMediaError('blocked');
  if (resource.statusCode >= 500) throw new NoMediaError('unreachable');
  if (resource.statusCode >= 300) throw new NoMediaError('absent');
  return resource;
}

/** Null unless `reference` is, or resolves against `base` to, an http(s) URL. Removes credentials. */
export function parseHttpUrl(reference: string | null | undefined, base?: URL): URL | null {
  if (!reference?.trim() || !URL.canParse(reference, base?.href)) return null;
  const url = new URL(reference, base);
  url.username = '';
  url.password = '';
  return ['http:', 'https:'].includes(url.protocol) ? url : null;
}
