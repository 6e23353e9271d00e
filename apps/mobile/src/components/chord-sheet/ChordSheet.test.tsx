import { arrangeSheet, parseChord, parseSheet, type ParsedLine } from '@setlist/chords';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Profiler, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Dimensions, StyleSheet } from 'react-native';

import { getShownChords } from '../../../test/sheet-queries.ts';
import { LocaleProvider } from '../../i18n/LocaleProvider.tsx';
import { ChordSheet } from './ChordSheet.tsx';
import { SheetPreview } from './SheetPreview.tsx';
import { useSheetLayout } from './use-sheet-layout.ts';

const VERSE = parseSheet('[Verse]\nG            D7/F#\nWe count the paper boats');
const MISTYPED_VERSE = parseSheet('G   Cx9   D\nWe count the boats');
const LONG_SHEET = parseSheet(Array.from({ length: 1000 }, (_, index) => `[G]Boat ${index}`).join('\n'));

type SheetProps = { lines: readonly ParsedLine[]; fontSize?: number } & Partial<
  ComponentProps<typeof ChordSheet>
>;

function Sheet({ lines, fontSize = 18, ...sheetProps }: SheetProps) {
  return <ChordSheet layout={useSheetLayout({ lines, fontSize, width: 350 })} {...sheetProps} />;
}

function EnglishLocale({ children }: { children: ReactNode }) {
  return <LocaleProvider locale="en">{children}</LocaleProvider>;
}

function renderInEnglish(element: ReactElement) {
  return render(element, { wrapper: EnglishLocale });
}

async function scrollToOffset(y: number) {
  await fireEvent.scroll(screen.getByTestId('chord-sheet'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { height: 1_000_000 },
      layoutMeasurement: { height: 800 },
    },
  });
  await act(() => jest.runOnlyPendingTimersAsync());
}

function scrollToRow(rowIndex: number) {
  const { height } = StyleSheet.flatten(screen.getAllByTestId('sheet-row')[0]!.props.style);
  return scrollToOffset(rowIndex * height);
}

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

describe('ChordSheet', () => {
  test('shows the chords in order', async () => {
    await renderInEnglish(<Sheet lines={VERSE} />);

    expect(getShownChords()).toEqual(['G', 'D7/F#']);
  });

  test('draws a degree suffix that starts with a digit smaller than the degree', async () => {
    await renderInEnglish(
      <Sheet lines={arrangeSheet(VERSE, { originalKey: 'G', notation: 'degrees' }).lines} />,
    );

    expect(screen.getByText('7').props.style.fontSize).toBeLessThan(
      screen.getByText('5').props.style.fontSize,
    );
  });

  test('a chord above a staff reports a press', async () => {
    const onChordPress = jest.fn();
    await renderInEnglish(
      <Sheet lines={parseSheet('  G    Am7\ne|--3--0--|')} onChordPress={onChordPress} />,
    );

    await fireEvent.press(screen.getByRole('button', { name: 'Am7' }));

    expect(onChordPress).toHaveBeenCalledWith(parseChord('Am7'));
  });

  test('labels a row with its whole lyrics and then its chords', async () => {
    await renderInEnglish(<Sheet lines={VERSE} />);

    expect(screen.getByLabelText('We count the paper boats. Chords: G, D7/F♯')).toBeOnTheScreen();
  });

  test('translates the label of a bare chorus directive', async () => {
    await render(
      <LocaleProvider locale="pt">
        <Sheet lines={parseSheet('{soc}\nSail on\n{eoc}')} />
      </LocaleProvider>,
    );

    expect(screen.getByRole('heading', { name: 'Refrão' })).toBeOnTheScreen();
  });

  test('reports a pressed chord', async () => {
    const onChordPress = jest.fn();
    await renderInEnglish(<Sheet lines={VERSE} onChordPress={onChordPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'D7/F#' }));

    expect(onChordPress).toHaveBeenCalledWith(parseChord('D7/F#'));
  });

  test('reports a chord chosen by a screen reader action', async () => {
    const onChordPress = jest.fn();
    await renderInEnglish(<Sheet lines={VERSE} onChordPress={onChordPress} />);

    await fireEvent(screen.getByLabelText(/paper boats/), 'accessibilityAction', {
      nativeEvent: { actionName: 'G' },
    });

    expect(onChordPress).toHaveBeenCalledWith(parseChord('G'));
  });

  test('shows a mistyped chord without a highlight', async () => {
    await renderInEnglish(<Sheet lines={MISTYPED_VERSE} />);

    expect(screen.getByText('Cx9')).toBeOnTheScreen();
    expect(screen.queryByTestId('sheet-flag')).toBeNull();
  });

  test('renders only the rows near the scroll offset', async () => {
    await renderInEnglish(<Sheet lines={LONG_SHEET} />);

    await scrollToRow(500);

    expect(screen.getByText('Boat 500')).toBeOnTheScreen();
    expect(screen.getAllByTestId('sheet-row').length).toBeLessThan(100);
  });

  test('does not render for each scroll event', async () => {
    const onRender = jest.fn();
    await renderInEnglish(
      <Profiler id="sheet" onRender={onRender}>
        <Sheet lines={LONG_SHEET} />
      </Profiler>,
    );
    await scrollToOffset(10);
    onRender.mockClear();

    for (let offset = 20; offset <= 600; offset += 10) await scrollToOffset(offset);

    expect(onRender).toHaveBeenCalledTimes(1);
  });

  test('a transposition reaches the rows outside the viewport', async () => {
    await renderInEnglish(<Sheet lines={LONG_SHEET} />);
    await scrollToRow(500);
    const chordCount = getShownChords().length;

    await screen.rerender(
      <Sheet lines={arrangeSheet(LONG_SHEET, { originalKey: 'G', transpose: 2 }).lines} />,
    );

    expect(getShownChords()).toEqual(Array(chordCount).fill('A'));
  });

  test('stays at the same line when the font size changes', async () => {
    await renderInEnglish(<Sheet lines={LONG_SHEET} />);
    await scrollToRow(500);

    await screen.rerender(<Sheet lines={LONG_SHEET} fontSize={40} />);

    expect(screen.getByText('Boat 500')).toBeOnTheScreen();
  });
});

describe('SheetPreview', () => {
  test('highlights a mistyped chord', async () => {
    await renderInEnglish(<SheetPreview lines={MISTYPED_VERSE} />);

    expect(screen.getByTestId('sheet-flag')).toHaveTextContent('Cx9');
  });

  test('shows only the start of a long body', async () => {
    await renderInEnglish(<SheetPreview lines={LONG_SHEET} />);

    expect(screen.getByText('Boat 79')).toBeOnTheScreen();
    expect(screen.getByText('Showing lines 1 to 80 of 1,000.')).toBeOnTheScreen();
  });
});
