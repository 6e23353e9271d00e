import { renderHook } from '@testing-library/react-native';

import { useHasOpened } from './use-has-opened.ts';

function renderClosedHook() {
  return renderHook(useHasOpened, { initialProps: false });
}

test('is false before the first opening', async () => {
  const { result } = await renderClosedHook();

  expect(result.current).toBe(false);
});

test('stays true after a closing', async () => {
  const { result, rerender } = await renderClosedHook();

  await rerender(true);
  await rerender(false);

  expect(result.current).toBe(true);
});
