import { NOTATIONS, stepSemitones } from '@setlist/chords';
import { describeCapo, type ArrangedSong } from '@setlist/song-formats/writers';

import { renderIcon } from '../components.ts';
import { html, type Html, type HtmlValue } from '../html.ts';
import type { ShareContext } from './share-context.ts';

// Every control is a link to the same page with another query, so none needs JavaScript.

function buildShiftUrl(context: ShareContext, anchor: string, shift: number): string {
  return context.buildViewUrl(anchor, { shifts: { ...context.view.shifts, [anchor]: shift } });
}

function renderKeyName({ messages }: ShareContext, key: string): Html {
  return html`<span class="key-name"><strong>${key}</strong> ${messages.labels.key}</span>`;
}

/** Returns the key of a song that a guest cannot transpose. */
export function renderFixedKey(context: ShareContext, key: string | null): Html | false {
  return key !== null && html`<div class="key">${renderKeyName(context, key)}</div>`;
}

export function renderKeyControl(context: ShareContext, anchor: string, key: string): Html {
  const { messages, view } = context;
  function renderStep(step: 1 | -1, label: string, icon: string): Html {
    const url = buildShiftUrl(context, anchor, stepSemitones(view.shifts[anchor] ?? 0, step));
    return html`<a href="${url}" aria-label="${label}">${renderIcon(icon)}</a>`;
  }
  return html`<div class="key">
    ${renderStep(-1, messages.lowerKey, 'minus')}${renderKeyName(context, key)}${renderStep(1, messages.raiseKey, 'plus')}
  </div>`;
}

export function renderNotationControl(context: ShareContext, anchor: string): Html {
  const segments = NOTATIONS.map((notation) => {
    const url = context.buildViewUrl(anchor, { notation });
    const isCurrent = String(notation === context.view.notation);
    return html`<a href="${url}" aria-current="${isCurrent}">${context.messages.notations[notation]}</a>`;
  });
  return html`<div class="segments">${segments}</div>`;
}

export function renderKeyReset(context: ShareContext, anchor: string, setlistKey: string): Html {
  const label = context.messages.formatSetlistKey(setlistKey);
  return html`<a href="${buildShiftUrl(context, anchor, 0)}"
    ><span>${renderIcon('undo-2')}${label}</span></a
  >`;
}

/** Names the capo or tuning that the chords are written for, with a link to the chords as they sound, and back. */
export function renderCapoControl(context: ShareContext, anchor: string, song: ArrangedSong): Html {
  const { labels, showShapes, showSoundingChords } = context.messages;
  const { capoFret, shapeKey } = song;
  const url = context.buildViewUrl(anchor, { prefersNoCapo: capoFret !== 0 });
  if (capoFret === 0) return html`<a href="${url}"><span>${showShapes}</span></a>`;
  const description = [describeCapo(capoFret, labels).join(' '), shapeKey && `${labels.shapes} ${shapeKey}`];
  return html`<strong>${description.filter(Boolean).join(' · ')}</strong
    ><a href="${url}"><span>${showSoundingChords}</span></a>`;
}

export function renderActions(controls: (Html | false)[]): HtmlValue {
  return controls.some(Boolean) && html`<p class="actions">${controls}</p>`;
}
