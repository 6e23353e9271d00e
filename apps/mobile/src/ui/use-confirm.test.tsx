import { screen } from '@testing-library/react-native';

import { renderUi } from '../../test/render-ui.tsx';
import { Button } from './Button.tsx';
import { useConfirm } from './use-confirm.ts';

async function openDialog(requiredText?: string) {
  const onAnswer = jest.fn();
  function BandScreen() {
    const confirmAction = useConfirm();
    const options = { title: 'Delete the band?', confirmLabel: 'Delete', requiredText };
    return <Button label="Delete band" onPress={() => confirmAction(options).then(onAnswer)} />;
  }
  const { user } = await renderUi({ index: BandScreen });
  await user.press(screen.getByRole('button', { name: 'Delete band' }));
  return { user, onAnswer };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (name, expected) => {
  const { user, onAnswer } = await openDialog();

  await user.press(screen.getByRole('button', { name }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test('the confirm button is disabled while the required text is incomplete', async () => {
  const { user } = await openDialog('North');

  await user.type(screen.getByLabelText('Type “North” to confirm'), 'Nort');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('the required text matches despite letter case, smart quotes and a trailing space', async () => {
  const { user } = await openDialog("Ana's Trio");

  await user.type(screen.getByLabelText(/to confirm/), 'ana’s trio ');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});
