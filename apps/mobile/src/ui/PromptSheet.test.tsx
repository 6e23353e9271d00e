import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderUi } from '../../test/render-ui.tsx';
import { PromptSheet } from './PromptSheet.tsx';

async function renderPrompt(typedText: string, onSubmit = jest.fn()) {
  function ArtistScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <PromptSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="New artist"
        label="Name"
        onSubmit={onSubmit}
      />
    );
  }
  const { user } = await renderUi({ index: ArtistScreen });
  await user.type(screen.getByLabelText('Name'), typedText);
  return { user, onSubmit };
}

test('saving submits the trimmed text and closes the sheet', async () => {
  const { user, onSubmit } = await renderPrompt(' Trio Maré ');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith('Trio Maré');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('blank text is refused', async () => {
  const { user, onSubmit } = await renderPrompt('  ');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a failed save shows an error and keeps the text', async () => {
  const { user } = await renderPrompt('North', jest.fn().mockRejectedValue(new Error('disk is full')));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Could not save. Please try again.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North');
});

test('closing with typed text asks before discarding it', async () => {
  const { user } = await renderPrompt('North');

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North');
});
