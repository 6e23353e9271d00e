import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await findButton(name));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Delivers two presses with no timer between them, as a busy JavaScript thread receives a double tap. */
export async function doublePressButton(name: string | RegExp) {
  const button = await findButton(name);
  const event = { currentTarget: button, target: button, nativeEvent: {} };
  await act(async () => {
    button.props.onClick(event);
    button.props.onClick(event);
  });
}
