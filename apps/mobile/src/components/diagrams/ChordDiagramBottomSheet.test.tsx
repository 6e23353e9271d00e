import { parseChord, parseSheet } from '@setlist/chords';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { renderUi } from '../../../test/render-ui.tsx';
import { ChordDiagramBottomSheet } from './ChordDiagramBottomSheet.tsx';
import { useDialect } from './use-dialect.ts';

function renderDiagram({ symbol, body = symbol, initialInstrument = 'guitar', locale = 'en' }) {
  function DiagramScreen() {
    const [chord, setChord] = useState(parseChord(symbol));
    const [instrument, setInstrument] = useState(initialInstrument);
    const [isLeftHanded, setIsLeftHanded] = useState(false);
    const dialect = useDialect(parseSheet(body));
    return (
      <ChordDiagramBottomSheet
        chord={chord}
        dialect={dialect}
        definitions={[]}
        pickedShapes={{}}
        instrument={instrument}
        onInstrumentChange={setInstrument}
        isLeftHanded={isLeftHanded}
        onLeftHandedChange={setIsLeftHanded}
        onClose={() => setChord(undefined)}
      />
    );
  }
  return renderUi({ index: DiagramScreen }, { locale });
}

test('shows the symbol and the notes of the chord', async () => {
  await renderDiagram({ symbol: 'A' });

  expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
  expect(screen.getByText('A · C# · E')).toBeOnTheScreen();
});

test('the close button closes the sheet', async () => {
  const { user } = await renderDiagram({ symbol: 'A' });

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByRole('heading', { name: 'A' })).not.toBeOnTheScreen();
});

test('the left-handed switch reports its new value', async () => {
  const { user } = await renderDiagram({ symbol: 'A' });

  await user.press(screen.getByRole('switch', { name: 'Left-handed' }));

  expect(screen.getByRole('switch', { name: 'Left-handed' })).toBeChecked();
});

describe('screen-reader description', () => {
  test.each([
    [
      'Bm',
      'guitar',
      'en',
      'String 6: not played. Barre at fret 2 with finger 1, strings 5 to 1. ' +
        'String 4: fret 4, finger 3. String 3: fret 4, finger 4. String 2: fret 3, finger 2.',
    ],
    ['C', 'ukulele', 'pt', 'Corda 4: solta. Corda 3: solta. Corda 2: solta. Corda 1: casa 3, dedo 3.'],
    ['A', 'cavaquinho', 'pt', 'Pestana na casa 2 com o dedo 1, da corda 4 à 1.'],
    ['A', 'piano', 'en', 'Keys from low to high: A, C sharp, E.'],
    ['Gm', 'piano', 'pt', 'Teclas do grave ao agudo: Sol, Si bemol, Ré.'],
  ])('describes %s on %s in %s', async (symbol, initialInstrument, locale, expected) => {
    await renderDiagram({ symbol, initialInstrument, locale });

    expect(screen.getByRole('img', { name: expected })).toBeOnTheScreen();
  });

  test('is announced when the shape changes', async () => {
    const { user } = await renderDiagram({ symbol: 'C', initialInstrument: 'piano' });

    await user.press(screen.getByRole('button', { name: 'Next shape' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Keys from low to high: E, G, C.',
    );
  });
});

describe('paging', () => {
  test('the previous button returns to the first shape and stops there', async () => {
    const { user } = await renderDiagram({ symbol: 'C' });
    await user.press(screen.getByRole('button', { name: 'Next shape' }));

    await user.press(screen.getByRole('button', { name: 'Previous shape' }));

    expect(screen.getByText('Shape 1 of 4')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous shape' })).toBeDisabled();
  });

  test('the next button stops at the last shape', async () => {
    const { user } = await renderDiagram({ symbol: 'C5', initialInstrument: 'piano' });

    await user.press(screen.getByRole('button', { name: 'Next shape' }));

    expect(screen.getByRole('img', { name: 'Keys from low to high: G, C.' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next shape' })).toBeDisabled();
  });

  test('another instrument starts at its first shape', async () => {
    const { user } = await renderDiagram({ symbol: 'C' });
    await user.press(screen.getByRole('button', { name: 'Next shape' }));

    await user.press(screen.getByRole('radio', { name: 'Ukulele' }));

    expect(
      screen.getByRole('img', { name: /^String 4: open. String 3: open. String 2: open./ }),
    ).toBeOnTheScreen();
  });
});

describe('a chord with no shape', () => {
  const unplayableChord = { symbol: 'C7(b9,#11,13)', initialInstrument: 'ukulele' };

  test('says that it has no shape', async () => {
    await renderDiagram(unplayableChord);

    expect(screen.getByText('No shape for this chord')).toBeOnTheScreen();
  });

  test('can be shown on piano', async () => {
    const { user } = await renderDiagram(unplayableChord);

    await user.press(screen.getByRole('button', { name: 'Show on piano' }));

    expect(screen.getByRole('img', { name: /^Keys from low to high/ })).toBeOnTheScreen();
  });
});

describe('dialect', () => {
  test.each([
    ['C9 G', 'en', 'C · E · G · Bb · D'],
    ['C9 G', 'pt', 'C · E · G · D'],
    ['C9 G7M', 'en', 'C · E · G · D'],
    ['C9 Gmaj7', 'pt', 'C · E · G · Bb · D'],
  ])('C9 in the sheet "%s" with locale %s has the notes %s', async (body, locale, expected) => {
    await renderDiagram({ symbol: 'C9', body, locale });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
