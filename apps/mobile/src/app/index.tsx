import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function IndexRoute(): ReactElement {
  return <Text role="heading">Chord Sheet Setlist</Text>;
}
