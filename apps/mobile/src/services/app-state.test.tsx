import { AppState, type AppStateStatus } from 'react-native';

import { appState } from './app-state.ts';

function collectReports(statuses: AppStateStatus[]) {
  const reports: boolean[] = [];
  appState.subscribe((isForeground) => reports.push(isForeground));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const status of statuses) handleChange(status);
  return reports;
}

test('going to the home screen and back is reported once each way', () => {
  expect(collectReports(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('Control Center or a system alert over the app does not leave the foreground', () => {
  expect(collectReports(['inactive', 'active'])).not.toContain(false);
});
