import type { Endpoint } from '@quipstash/core/api/endpoint';
import { RefusalError } from '@quipstash/core/errors';
import type { z } from 'zod';

import type { BackendContext } from '../context';
import type { UserDocument } from '../models/documents';
import { getActiveUser } from '../models/users';

export interface Caller {
  ipAddress: string;
  /** The uid of the verified ID token, or null when the request has none. */
  userId: string | null;
}

export interface Route {
  name: string;
  handleCall(context: BackendContext, caller: Caller, rawInput: unknown): Promise<unknown>;
}

function parseInput<Input extends z.ZodType>(schema: Input, rawInput: unknown): z.output<Input> {
  // Schemas word their own messages for fields that users type; this fallback names any other field.
  const result = schema.safeParse(rawInput, {
    error: (issue) => `Invalid value for ${['input', ...(issue.path ?? [])].join('.')}`,
  });
  if (!result.success)
    throw new RefusalError('invalid-argument', result.error.issues[0]?.message ?? 'Invalid input');
  return result.data;
}

export function requireUserId(caller: Caller): string {
  if (caller.userId === null) throw new RefusalError('unauthenticated', 'Sign in to continue');
  return caller.userId;
}

/** A route that needs no account, or whose service checks a credential from the input. */
export function definePublicRoute<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handler: (call: {
    context: BackendContext;
    caller: Caller;
    input: z.output<Input>;
  }) => Promise<z.input<Output> | void>,
): Route {
  return {
    name: endpoint.name,
    async handleCall(context, caller, rawInput) {
      const output = await handler({ context, caller, input: parseInput(endpoint.input, rawInput) });
      // Parsing strips the server-only fields of stored documents.
      return endpoint.output.parse(output ?? null);
    },
  };
}

/** A route for a signed-in user with an active account. The user comes from the ID token alone. */
export function defineUserRoute<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handler: (call: {
    context: BackendContext;
    caller: Caller;
    user: UserDocument;
    input: z.output<Input>;
  }) => Promise<z.input<Output> | void>,
): Route {
  return definePublicRoute(endpoint, async (call) =>
    handler({ ...call, user: await getActiveUser(requireUserId(call.caller)) }),
  );
}
