import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_TALL_HEIGHT = 620;
const MIN_WIDE_WIDTH = 700;

interface EditorLayout {
  isKeyboardVisible: boolean;
  /** Whether the height above the keyboard is too small for the fields and the body together. */
  isShort: boolean;
  /** Whether the preview fits beside the body. */
  isWide: boolean;
}

export function useEditorLayout(): EditorLayout {
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return {
    isKeyboardVisible: keyboardHeight > 0,
    isShort: height - keyboardHeight < MIN_TALL_HEIGHT,
    isWide: width >= MIN_WIDE_WIDTH,
  };
}
