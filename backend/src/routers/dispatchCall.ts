import { RefusalError } from '@quipstash/core/errors';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';

import type { BackendContext } from '../context';
import { enforceCallerLimit, getIpAddress } from './callerLimit';
import type { Route } from './route';

const MAX_REQUEST_BYTES = 256 * 1024;

const envelopeSchema = z.object({ endpoint: z.string(), input: z.unknown().default(null) });

export async function dispatchCall(
  routes: Route[],
  context: BackendContext,
  request: CallableRequest<unknown>,
): Promise<unknown> {
  const caller = { ipAddress: getIpAddress(request.rawRequest), userId: request.auth?.uid ?? null };
  try {
    await enforceCallerLimit(caller.userId ?? caller.ipAddress);
    if (request.rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
      throw new RefusalError('invalid-argument', `The request body exceeds ${MAX_REQUEST_BYTES} bytes`);
    }
    const envelope = envelopeSchema.safeParse(request.data).data;
    const route = routes.find(({ name }) => name === envelope?.endpoint);
    if (!envelope || !route)
      throw new RefusalError('invalid-argument', 'data.endpoint does not name an endpoint');
    return await route.handleCall(context, caller, envelope.input);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    throw new HttpsError(error.code, error.message, {
      code: error.code,
      message: error.message,
      detail: error.detail,
    });
  }
}
