import { screen } from '@testing-library/react-native';

type HostElement = ReturnType<typeof screen.getByTestId>;

function getTextContent(node: HostElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the rendered chords in reading order. Pass `within(element)` when several sheets are rendered. */
export function getShownChords(container: Pick<typeof screen, 'queryAllByTestId'> = screen): string[] {
  return container.queryAllByTestId('sheet-chord').map(getTextContent);
}
