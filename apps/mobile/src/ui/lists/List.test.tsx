import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { List } from './List.tsx';

function buildList(titles: string[]) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <List data={titles} renderItem={({ item }) => <Text>{item}</Text>} />
    </SafeAreaInsetsContext>
  );
}

test('a late layout event of a removed row is ignored', async () => {
  const { rerender } = await render(buildList(['Autumn', 'Blue']));
  const { onLayout } = (await screen.findByText('Blue')).parent!.props;

  await rerender(buildList(['Autumn']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 64 } } })).not.toThrow();
});
