import { debounce } from 'es-toolkit/function/debounce';
import { parseSheet, type ParsedLine } from '@setlist/chords';
import { LIMITS } from '@setlist/protocol';
import { startTransition, useEffect, useState } from 'react';

import type { SongForm } from '../../../data/drafts/song-form.ts';

const DEBOUNCE_DELAY_MS = 250;

interface ParsedBody {
  lines: readonly ParsedLine[];
  /** The number of characters past the limit, which `lines` leaves out. */
  excessLength: number;
}

/** Returns the body as it was at the last pause in typing. A keystroke does not render the caller. */
export function useParsedBody({ subscribe, getValues }: SongForm): ParsedBody {
  const [body, setBody] = useState(() => getValues('body'));

  useEffect(() => {
    const scheduleParse = debounce((text: string) => startTransition(() => setBody(text)), DEBOUNCE_DELAY_MS);
    const unsubscribe = subscribe({
      name: 'body',
      formState: { values: true },
      callback: ({ values }) => scheduleParse(values.body),
    });
    return () => {
      unsubscribe();
      scheduleParse.cancel();
    };
  }, [subscribe]);

  const lines = parseSheet(body.slice(0, LIMITS.songBodyLength));
  return { lines, excessLength: Math.max(0, body.length - LIMITS.songBodyLength) };
}
