/** A problem with a template directory. Each line of `message` names one entry and its cause. */
export class TemplateInputError extends Error {
  override readonly name = 'TemplateInputError';
}

/** `index` is zero-based; the description counts from 1. */
export function describeEntry(index: number, id: unknown): string {
  return typeof id === 'string' ? `Entry ${index + 1} (${JSON.stringify(id)})` : `Entry ${index + 1}`;
}
