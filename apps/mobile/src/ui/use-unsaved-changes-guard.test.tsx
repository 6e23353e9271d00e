import { screen } from '@testing-library/react-native';

import { renderUi } from '../../test/render-ui.tsx';
import { FormHeader } from './FormHeader.tsx';
import { Screen } from './Screen.tsx';
import { useGoBack } from './use-go-back.ts';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard.ts';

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
