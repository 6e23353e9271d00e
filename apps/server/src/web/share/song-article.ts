import {
  buildDisplayLines,
  formatSemitones,
  formatShiftedKey,
  getPlayerCapoFret,
  isSameShift,
} from '@setlist/chords';
import { findPerson, type SongItem } from '@setlist/protocol';
import { arrangeSong, renderSheet, type SheetTarget } from '@setlist/song-formats/writers';

import { renderIcon } from '../components.ts';
import { Html, html, type HtmlValue } from '../html.ts';
import { renderBars } from './bar-grid.ts';
import { getAnchor } from './guest-view.ts';
import type { NumberedItem, ShareContext } from './share-context.ts';
import type { ListedSong, SharedSong } from './share-queries.ts';
import {
  renderActions,
  renderCapoControl,
  renderKeyReset,
  renderFixedKey,
  renderKeyControl,
  renderNotationControl,
} from './song-controls.ts';
import { renderSongPages } from './song-pages.ts';

/** A song's title is the h2. Tablature scrolls sideways, which a keyboard can do only if it takes the focus. */
const WEB_SHEET_TARGET: SheetTarget = {
  labelTagName: 'h3',
  getTablatureAttributes: () => 'tabindex="0"',
  renderBars,
};

export interface RenderedSong extends NumberedItem {
  kind: 'song';
  title: string;
  key: string | null;
  article: Html;
}

interface ArticleParts {
  title: string;
  key: string | null;
  keyControl: HtmlValue;
  facts?: (string | null)[];
  content: HtmlValue;
}

function getSetlistKey(item: SongItem, song: ListedSong): string | null {
  return formatShiftedKey(song.originalKey, item.keyOverride, false);
}

function renderRemark(content: HtmlValue): Html {
  return html`<p class="remark">${content}</p>`;
}

export function renderNote(note: string | null): HtmlValue {
  const text = note?.trim();
  return text && html`<p class="banner note">${renderIcon('sticky-note')}<span>${text}</span></p>`;
}

function renderArticle(context: ShareContext, numberedItem: NumberedItem, parts: ArticleParts): RenderedSong {
  const { item, position } = numberedItem;
  const { title, key, keyControl, facts = [], content } = parts;
  const singerName = findPerson(context.people, item.singerId)?.name;
  const subtitle = [singerName && context.messages.formatSinger(singerName), ...facts].filter(Boolean);
  // A screen shows it after the song. Paper shows it in the header, since a full page has no room after the song.
  const segue =
    item.hasSegue && html`<p class="segue">${renderIcon('arrow-down')}${context.messages.segue}</p>`;
  const article = html`<article id="${getAnchor(item)}">
    <header class="song-header">
      <div>
        <h2><span class="position">${position}</span> ${title}</h2>
        <p class="muted">${subtitle.join(' · ')}</p>
        ${segue}
      </div>
      ${keyControl}
    </header>
    ${content} ${segue}
  </article>`;
  return { kind: 'song', ...numberedItem, title, key, article };
}

/** A deleted song, or one that the link's creator cannot share, keeps only its number. */
export function renderRemovedSong(context: ShareContext, { item, position }: NumberedItem): RenderedSong {
  const parts = { title: context.messages.removedSong, key: null, keyControl: null, content: null };
  return renderArticle(context, { item: { ...item, singerId: null }, position }, parts);
}

/** Returns a song with its title and key. `canShowSheet` offers a page that has room for its sheet. */
export function renderListedSong(
  context: ShareContext,
  numberedItem: NumberedItem,
  song: ListedSong,
  canShowSheet: boolean,
): RenderedSong {
  const { messages } = context;
  const { item } = numberedItem;
  const anchor = getAnchor(item);
  const key = getSetlistKey(item, song);
  const replacement = canShowSheet
    ? html`<a class="button secondary" href="${context.buildViewUrl(anchor, { firstAnchor: anchor })}"
        >${messages.showLaterSheets}</a
      >`
    : renderRemark([renderIcon('lock'), messages.sheetNotShared]);
  return renderArticle(context, numberedItem, {
    title: song.title,
    key,
    keyControl: renderFixedKey(context, key),
    content: [renderNote(item.note), replacement],
  });
}

function renderPagesWithKey(context: ShareContext, song: SharedSong, transpose: number): HtmlValue {
  const { formatPagesKey, labels } = context.messages;
  const notice = song.originalKey ? formatPagesKey(song.originalKey) : labels.fixedKeyPages;
  const isInOtherKey = song.pages.length > 0 && !isSameShift(transpose, 0);
  return [isInOtherKey && renderRemark(notice), renderSongPages(context, song)];
}

function renderSheetParts(
  context: ShareContext,
  item: SongItem,
  song: SharedSong,
): Omit<ArticleParts, 'title'> {
  const { messages, view } = context;
  const anchor = getAnchor(item);
  const shift = view.shifts[anchor] ?? 0;
  const transpose = item.keyOverride + shift;
  const { writtenCapoFret } = song;
  const playerCapoFret = getPlayerCapoFret({ prefersNoCapo: view.prefersNoCapo, writtenCapoFret });
  const arranged = arrangeSong(
    { ...song, sectionOrder: item.sectionOrder ?? song.sectionOrder },
    { transpose, playerCapoFret, notation: view.notation },
  );
  const { lines, notation, missingNames } = arranged;
  const key = arranged.soundingKey ?? formatSemitones(transpose);
  const setlistKey = getSetlistKey(item, song) ?? formatSemitones(0);
  const displayLines = buildDisplayLines(lines, { ...messages.labels, notation });
  return {
    key: song.originalKey || transpose !== 0 ? key : null,
    keyControl: renderKeyControl(context, anchor, key),
    content: [
      renderNotationControl(context, anchor),
      renderNote(item.note),
      renderActions([
        notation === 'chords' && writtenCapoFret !== 0 && renderCapoControl(context, anchor, arranged),
        shift !== 0 && renderKeyReset(context, anchor, setlistKey),
      ]),
      notation !== view.notation && renderRemark(messages.degreesNeedKey),
      missingNames.length > 0 && renderRemark(messages.formatMissingSections(missingNames.join(', '))),
      new Html(renderSheet(displayLines, WEB_SHEET_TARGET)),
      renderPagesWithKey(context, song, transpose),
    ],
  };
}

/** For a song with no text, which has nothing to transpose. */
function renderPagesParts(
  context: ShareContext,
  item: SongItem,
  song: SharedSong,
): Omit<ArticleParts, 'title'> {
  const key = getSetlistKey(item, song);
  return {
    key,
    keyControl: renderFixedKey(context, key),
    content: [
      renderNote(item.note),
      song.pages.length === 0 && renderRemark(context.messages.emptySheet),
      renderPagesWithKey(context, song, item.keyOverride),
    ],
  };
}

export function renderSharedSong(
  context: ShareContext,
  numberedItem: NumberedItem,
  song: SharedSong,
): RenderedSong {
  const renderParts = song.body.trim() === '' ? renderPagesParts : renderSheetParts;
  return renderArticle(context, numberedItem, {
    title: song.title,
    facts: [song.artistName, song.bpm === null ? null : `${song.bpm} BPM`, song.timeSignature],
    ...renderParts(context, numberedItem.item, song),
  });
}
