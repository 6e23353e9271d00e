import { zodResolver } from '@hookform/resolvers/zod';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { renderUi } from '../../../test/render-ui.tsx';
import { PromptBottomSheet } from '../overlay/PromptBottomSheet.tsx';
import { useUnsavedChangesGuard } from '../overlay/use-unsaved-changes-guard.ts';
import { Screen } from '../screen/Screen.tsx';
import { useGoBack } from '../screen/use-go-back.ts';
import { FormHeader } from './FormHeader.tsx';
import { FormTextField } from './FormTextField.tsx';

describe('FormTextField', () => {
  const schema = z.object({ name: z.string().trim().min(2).max(4) });

  function NameForm() {
    const { control } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { name: '' },
      mode: 'onBlur',
    });
    return <FormTextField control={control} name="name" label="Nome" />;
  }

  test.each([
    [' ', 'Preencha este campo'],
    ['N', 'Confira este campo'],
    ['North', 'O texto está longo demais'],
  ])('the schema error for "%s" is translated to "%s"', async (text, expected) => {
    const { user } = await renderUi({ index: NameForm }, { locale: 'pt' });

    await user.type(screen.getByLabelText('Nome'), text);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('an error is announced to screen readers', async () => {
    const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const { user } = await renderUi({ index: NameForm });

    await user.type(screen.getByLabelText('Nome'), ' ');

    expect(announceText.mock.calls).toEqual([['Fill in this field']]);
  });
});

describe('PromptBottomSheet', () => {
  async function renderPrompt(typedText: string, onSubmit = jest.fn()) {
    function ArtistScreen() {
      const [isOpen, setIsOpen] = useState(true);
      return (
        <PromptBottomSheet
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

  test('the sheet stays open when onSubmit returns false', async () => {
    const { user } = await renderPrompt('North', jest.fn().mockResolvedValue(false));

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('North');
  });

  test('closing with typed text asks before discarding it', async () => {
    const { user } = await renderPrompt('North');

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await user.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('North');
  });
});

describe('useUnsavedChangesGuard', () => {
  function ChangedForm() {
    const allowNavigation = useUnsavedChangesGuard(true);
    const goBack = useGoBack('/');
    function saveForm() {
      allowNavigation();
      goBack();
    }
    return (
      <Screen isScrollable>
        <FormHeader title="Edit song" onCancel={goBack} onSave={saveForm} />
      </Screen>
    );
  }

  const renderForm = () => renderUi({ index: () => null, edit: ChangedForm }, { initialUrl: '/edit' });

  test.each([
    ['Keep editing', '/edit'],
    ['Discard', '/'],
  ])('cancelling and pressing "%s" ends at %s', async (name, expectedPathname) => {
    const { user, getPathname } = await renderForm();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));
    await user.press(await screen.findByRole('button', { name }));

    expect(getPathname()).toBe(expectedPathname);
  });

  test('saving leaves without a confirmation', async () => {
    const { user, getPathname } = await renderForm();

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(getPathname()).toBe('/');
  });
});
