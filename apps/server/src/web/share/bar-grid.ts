import { formatSymbol, splitIntoBars, type Bar, type DisplaySymbol } from '@setlist/chords';
import { renderSymbol } from '@setlist/song-formats/writers';
import { chunk, maxBy } from 'es-toolkit';

import { Html, html } from '../html.ts';

/** Phrases are usually 2, 4 or 8 bars long, so a line wraps between pairs of bars. */
const BARS_PER_GROUP = 2;
/** Every cell repeats this many characters at most, which bounds the size of the HTML. */
const MAX_CELL_LENGTH = 24;
const REPEAT_SIGN = html`<span class="mark">:</span>`;

function renderSymbols(symbols: readonly DisplaySymbol[]): Html {
  return new Html(symbols.map(renderSymbol).join(''));
}

function formatBar({ symbols, startsRepeat, endsRepeat }: Bar): string {
  return [startsRepeat && ':', ...symbols.map(formatSymbol), endsRepeat && ':'].filter(Boolean).join(' ');
}

/** The styles lay out `longestText` invisibly in each cell, which makes the cells equally wide. */
function renderBar({ symbols, startsRepeat, endsRepeat }: Bar, longestText: string): Html {
  const className = ['bar', startsRepeat && 'starts-repeat', endsRepeat && 'ends-repeat']
    .filter(Boolean)
    .join(' ');
  const content = [startsRepeat && REPEAT_SIGN, renderSymbols(symbols), endsRepeat && REPEAT_SIGN];
  return html`<span class="${className}" data-longest="${longestText}">${content}</span>`;
}

/** Returns `symbols` as equal cells between thin rules, as in the app. Undefined unless they are several bars. */
export function renderBars(symbols: readonly DisplaySymbol[]): string | undefined {
  const { bars, remark } = splitIntoBars(symbols);
  if (bars.length < 2) return undefined;
  const longestText = (maxBy(bars.map(formatBar), (text) => text.length) ?? '').slice(0, MAX_CELL_LENGTH);
  const end = html`<span class="bars-end">${renderSymbols(remark)}</span>`;
  const groups = chunk(bars, BARS_PER_GROUP).map((groupBars, index, allGroups) => {
    const cells = groupBars.map((bar) => renderBar(bar, longestText));
    return html`<span class="bar-group">${cells}${index === allGroups.length - 1 && end}</span>`;
  });
  return html`<div class="bars">${groups}</div>`.markup;
}
