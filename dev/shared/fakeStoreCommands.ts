export type FakeStoreCommands = Record<never, never>;
