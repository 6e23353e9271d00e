import { useKeyboardState } from 'react-native-keyboard-controller';

export function setKeyboardHeight(height: number) {
  (useKeyboardState as jest.Mock).mockImplementation((selectState) =>
    selectState({ isVisible: height > 0, height }),
  );
}
