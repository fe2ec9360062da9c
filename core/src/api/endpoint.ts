import type { z } from 'zod';

/** The callable functions. `search` is separate because it loads the embedding model. */
export type CallableName = 'api' | 'search';

/** One operation of the API. The app and the server validate with the same schemas. */
export interface Endpoint<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  name: string;
  callable: CallableName;
  input: Input;
  output: Output;
}

export function defineEndpoint<Input extends z.ZodType, Output extends z.ZodType>(
  name: string,
  definition: { input: Input; output: Output; callable?: CallableName },
): Endpoint<Input, Output> {
  return { name, callable: 'api', ...definition };
}

export interface ApiClient {
  /** Rejects with a `RefusalError` when the server refuses; any other error is transient. */
  call<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
  ): Promise<z.output<Output>>;
}
