import type { ApiClient } from '@quipstash/core/api/endpoint';
import { REFUSAL_CODES, RefusalError } from '@quipstash/core/errors';
import { z } from 'zod';

/** Chrome stops a service worker whose request has had no response for 30 seconds. */
const REQUEST_TIMEOUT_MS = 25_000;

const refusalSchema = z.object({
  code: z.enum(REFUSAL_CODES),
  message: z.string(),
  detail: z.string().nullable(),
});
const callableResponseSchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ details: refusalSchema.optional() }).optional(),
});

function getFunctionUrl(functionName: string): string {
  const functionsUrl: string | undefined = import.meta.env.WXT_FUNCTIONS_URL;
  if (!functionsUrl)
    throw new RefusalError(
      'failed-precondition',
      'This copy of the extension was built without a server address',
    );
  return `${functionsUrl.replace(/\/+$/, '')}/${functionName}`;
}

/** Speaks the HTTP protocol of callable functions. The extension has no Firebase session, so it needs no SDK. */
export const api: ApiClient = {
  async call(endpoint, input) {
    const response = await fetch(getFunctionUrl(endpoint.callable), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: { endpoint: endpoint.name, input } }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const { result, error } = callableResponseSchema.parse(await response.json());
    if (error?.details)
      throw new RefusalError(error.details.code, error.details.message, error.details.detail);
    if (!response.ok) throw new Error(`Endpoint ${endpoint.name} failed with status ${response.status}`);
    return endpoint.output.parse(result);
  },
};
