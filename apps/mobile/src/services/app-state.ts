import { AppState as NativeAppState } from 'react-native';

export interface AppState {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const appState: AppState = {
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => listener(status === 'active'));
    return () => subscription.remove();
  },
};
