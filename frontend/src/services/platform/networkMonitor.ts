export interface NetworkState {
  isOnline: boolean;
  /** Wi-Fi or Ethernet. */
  isUnmetered: boolean;
}

export interface NetworkMonitor {
  getState(): NetworkState;
  /** The listener runs when the state changes and when the app returns to the foreground. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
