import { useState, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/src/services/subscription';

const MIN_UPDATE_INTERVAL_MS = 100;

/** Carries a value that changes on every audio frame to text readouts, 10 times a second at most. */
export interface ReadoutChannel<Value> {
  publish: (value: Value) => void;
  /** Returns the value that the readouts show. */
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createReadoutChannel<Value>(initialValue: Value): ReadoutChannel<Value> {
  const listeners = new Set<() => void>();
  let shownValue = initialValue;
  let latestValue = initialValue;
  let isThrottling = false;

  function showLatestValue(): void {
    isThrottling = latestValue !== shownValue;
    if (!isThrottling) return;
    shownValue = latestValue;
    listeners.forEach((listener) => listener());
    setTimeout(showLatestValue, MIN_UPDATE_INTERVAL_MS);
  }

  return {
    publish(value) {
      latestValue = value;
      if (!isThrottling) showLatestValue();
    },
    getValue: () => shownValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Creates a channel. Publishing to it does not render the calling component. */
export function useReadoutChannel<Value>(initialValue: Value): ReadoutChannel<Value> {
  const [channel] = useState(() => createReadoutChannel(initialValue));
  return channel;
}

/**
 * Renders the calling leaf component when the selected part of the channel's value changes.
 * `select` must return a primitive or a reference that the value already holds.
 */
export function useReadout<Value, Selection>(
  channel: ReadoutChannel<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(channel.subscribe, () => select(channel.getValue()));
}
