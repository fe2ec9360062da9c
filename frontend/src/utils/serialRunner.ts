import { limitAsync } from 'es-toolkit';

type SerialRunner = <T>(operation: () => Promise<T>) => Promise<T>;

/** Returns a function that runs operations one at a time, in call order. */
export function createSerialRunner(): SerialRunner {
  return limitAsync<SerialRunner>((operation) => operation(), 1);
}
