import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';
import { fillField, pressButton } from '../../../test/user-actions.ts';

const EMAIL = 'ana@example.com';

test('a code still signs in after Cancel', async () => {
  const { backend } = (await renderApp()).services;
  await fillField('Email', EMAIL);
  await pressButton('Send me a code');
  await pressButton('Cancel');
  const code = backend.signInCodes.get(EMAIL)!;

  await pressButton('I already have a code');
  await fillField('Code', code);

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('a code that was sent before the app started signs in', async () => {
  const { backend } = (await renderApp()).services;
  await backend.requestSignInCode({ email: EMAIL, language: 'en' });
  const code = backend.signInCodes.get(EMAIL)!;

  await fillField('Email', EMAIL);
  await pressButton('I already have a code');
  await fillField('Code', code);

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('entering an earlier code needs the address', async () => {
  await renderApp();

  await pressButton('I already have a code');

  expect(await screen.findByRole('alert', { name: /Enter an address like/ })).toBeOnTheScreen();
});
