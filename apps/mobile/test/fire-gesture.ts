import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './render-session.ts';

export async function fireGesture(testId: string, event: object) {
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({ ...event, state }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(0);
}
