import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { MediaStoreError, RefusalError } from '@quipstash/core/errors';
import { MAX_RESPONSE_BYTES } from '@quipstash/core/limits';
import { getMediaOwnerId } from '@quipstash/core/mediaKeys';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import type { BackendContext } from '../context';
import { getActiveUser } from '../models/users';
import { storeUploadPart } from '../services/imports/uploadParts';
import type { MediaStore } from '../services/storage/mediaStore';
import { enforceCallerLimit, getIpAddress } from './callerLimit';

const signatureQuerySchema = z.object({ expires: z.string().catch(''), signature: z.string().catch('') });

function sendError(response: Response, status: number, message: string): void {
  response.status(status).json({ error: message });
}

async function sendMedia(
  mediaStore: MediaStore,
  key: string,
  request: Request,
  response: Response,
): Promise<void> {
  const metadata = await mediaStore.getMetadata(key);
  if (!metadata) return sendError(response, 404, 'No media has this key');

  const ranges = request.range(metadata.sizeBytes);
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${metadata.sizeBytes}`);
    return sendError(response, 416, 'The range starts after the end of the media');
  }
  const requested = Array.isArray(ranges) ? ranges[0] : undefined;
  const start = requested?.start ?? 0;
  const end = requested ? Math.min(requested.end, start + MAX_RESPONSE_BYTES - 1) : metadata.sizeBytes - 1;
  if (requested) response.status(206).set('Content-Range', `bytes ${start}-${end}/${metadata.sizeBytes}`);
  response.set({
    'Accept-Ranges': 'bytes',
    'Access-Control-Expose-Headers': 'Content-Range',
    'Cache-Control': 'no-store',
    'Content-Length': String(end - start + 1),
    'Content-Type': metadata.mime,
    'X-Content-Type-Options': 'nosniff',
  });
  const body = request.method === 'HEAD' ? [] : mediaStore.readBytes(key, { start, end });
  // Players close the connection when they seek, so an incomplete response is not a function failure.
  await pipeline(Readable.from(body), response).catch((error: unknown) =>
    warn(`The response for key ${key} ended early: ${String(error)}`),
  );
}

/** Serves the signed URLs of the Firestore media store. */
export async function handleMediaRequest(
  context: BackendContext,
  request: Request,
  response: Response,
): Promise<void> {
  if (!['GET', 'HEAD', 'PUT'].includes(request.method))
    return sendError(response, 405, 'The method must be GET, HEAD or PUT');
  const key = request.path.slice(1);
  const method = request.method === 'PUT' ? 'PUT' : 'GET';
  const body = method === 'PUT' && Buffer.isBuffer(request.rawBody) ? request.rawBody : Buffer.alloc(0);
  const { expires, signature } = signatureQuerySchema.parse(request.query);
  try {
    context.urlSigner.verifySignature({ method, key, bodyBytes: body.length }, expires, signature);
    const ownerId = getMediaOwnerId(key);
    await enforceCallerLimit(ownerId ?? getIpAddress(request));
    if (ownerId !== null) await getActiveUser(ownerId);
    if (method === 'GET') return await sendMedia(context.mediaStore, key, request, response);
    await storeUploadPart(context.mediaStore, key, body);
    response.status(204).end();
  } catch (error) {
    if (error instanceof MediaStoreError)
      return sendError(response, error.failure === 'expired' ? 410 : 403, error.message);
    if (error instanceof RefusalError)
      return sendError(response, error.code === 'resource-exhausted' ? 429 : 403, error.message);
    throw error;
  }
}
