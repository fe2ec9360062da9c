import { createNanoEvents } from 'nanoevents';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

export interface DevSwitch<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** A setting of the dev drawer. In a browser it survives a reload, as a phone's settings survive a restart. */
export function createDevSwitch<Value>(name: string, defaultValue: Value): DevSwitch<Value> {
  const storage = Platform.OS === 'web' ? localStorage : null;
  const storageKey = `dev.${name}`;
  const events = createNanoEvents<{ change(): void }>();
  let value = (JSON.parse(storage?.getItem(storageKey) ?? 'null') as Value | null) ?? defaultValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      storage?.setItem(storageKey, JSON.stringify(value));
      events.emit('change');
    },
    subscribe: (listener) => events.on('change', listener),
  };
}

export function useDevSwitch<Value>(devSwitch: DevSwitch<Value>): Value {
  return useSyncExternalStore(devSwitch.subscribe, devSwitch.getValue);
}
