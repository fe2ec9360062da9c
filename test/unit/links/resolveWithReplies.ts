import { escape } from 'es-toolkit';

import { resolveLink } from '../../../backend/src/services/links/resolveLink';
import { createResource } from '../../support/linkReplies';

/** A body, a status code, or the targets of a chain of redirects. */
type Reply = string | Buffer | number | string[];

/** Resolves `address` without a network. A request gets the reply whose key starts its address, or status 404. */
export function resolveWithReplies(address: string, repliesByPrefix: Record<string, Reply> = {}) {
  return resolveLink(`https://${address}`, async (url) => {
    const reply =
      Object.entries(repliesByPrefix).find(([prefix]) => url.startsWith(`https://${prefix}`))?.[1] ?? 404;
    if (typeof reply === 'number') return createResource(url, { statusCode: reply });
    if (!Array.isArray(reply)) return createResource(url, { body: Buffer.from(reply) });
    const redirectUrls = reply.map((target) => new URL(`https://${target}`));
    return createResource(redirectUrls.at(-1).href, { redirectUrls });
  });
}

/** The preferred URL of each item; undefined for an item whose file is withheld. */
export async function resolveMediaUrls(address: string, repliesByPrefix: Record<string, Reply> = {}) {
  return (await resolveWithReplies(address, repliesByPrefix)).sources.map((source) => source.urls[0]);
}

export function getFileUrl(name: string) {
  return `https://cdn.example/${name}`;
}

export function renderMeta(name: string, content: string) {
  return `<meta property="${name}" content="${escape(content)}">`;
}

export function renderJsonScript(id: string, value: unknown) {
  return `<script id="${id}" type="application/json">${JSON.stringify(value)}</script>`;
}

export function renderLinkedData(value: unknown) {
  return `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
}

/** JSON inside a JavaScript string literal. */
export function renderJsonLiteral(value: unknown) {
  return JSON.stringify(JSON.stringify(value));
}
