import { AppState as NativeAppState } from 'react-native';

export interface AppState {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const appState: AppState = {
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => {
      // On iOS an app is inactive, and keeps running, under Control Center or an alert such as Low Battery.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
