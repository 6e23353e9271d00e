import { renderHook } from '@testing-library/react-native';

import { useStableCallback } from './use-stable-callback.ts';

test('the first handler calls the latest callback', async () => {
  const latestCallback = jest.fn();
  const { result, rerender } = await renderHook(useStableCallback<[string]>, { initialProps: jest.fn() });
  const firstHandler = result.current;

  await rerender(latestCallback);
  firstHandler('item');

  expect(latestCallback).toHaveBeenCalledWith('item');
});

test('the handler keeps its identity', async () => {
  const { result, rerender } = await renderHook(useStableCallback, { initialProps: jest.fn() });
  const firstHandler = result.current;

  await rerender(jest.fn());

  expect(result.current).toBe(firstHandler);
});
