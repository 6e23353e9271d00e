import { formatHeading } from '@setlist/song-formats/writers';

import type { SetlistRow } from '../../setlists/setlist-queries.ts';
import { renderIcon } from '../components.ts';
import { html, type Html } from '../html.ts';
import { formatElapsedTime, formatEventTime } from './format-times.ts';
import { getAnchor } from './guest-view.ts';
import type { RenderedItem } from './render-items.ts';
import type { ShareContext } from './share-context.ts';
import { renderNote } from './song-article.ts';

interface SetlistContent {
  setlist: SetlistRow;
  bandName: string | undefined;
  items: readonly RenderedItem[];
  /** The time since the latest change. */
  elapsedMs: number;
}

function renderChip(item: RenderedItem): Html {
  if (item.kind === 'heading') return html`<span class="overline">${item.title}</span>`;
  return html`<a href="#${getAnchor(item.item)}"><span>${item.position} ${item.title}</span></a>`;
}

function renderContentsRow(item: RenderedItem): Html {
  if (item.kind === 'heading') return html`<p class="overline">${formatHeading(item)}</p>`;
  return html`<p>
    <span class="position">${item.position}</span> ${item.title} <strong>${item.key}</strong>
  </p>`;
}

function renderItem(item: RenderedItem): Html {
  return item.kind === 'song' ? item.article : html`<p class="overline heading">${formatHeading(item)}</p>`;
}

/** Returns the whole setlist. It leaves out the lineup, which would tell who declined. */
export function renderSetlistContent(
  { language, messages }: ShareContext,
  { setlist, bandName, items, elapsedMs }: SetlistContent,
): Html {
  const songCount = items.filter(({ kind }) => kind === 'song').length;
  const overline = [bandName, formatEventTime(setlist, language)].filter(Boolean).join(' · ');
  const facts = [setlist.venue, messages.formatSongCount(songCount)].filter(Boolean).join(' · ');
  const updated = messages.formatUpdated(formatElapsedTime(elapsedMs, language));
  const songs = html`<nav class="chips" aria-label="${messages.songs}">${items.map(renderChip)}</nav>
    <div class="contents">${items.map(renderContentsRow)}</div>
    ${items.map(renderItem)}`;
  return html`<header class="setlist-header">
      <p class="overline">${overline}</p>
      <h1>${setlist.name}</h1>
      <button class="print" type="button" aria-label="${messages.print}" hidden>
        ${renderIcon('printer')}
      </button>
      <p class="muted">${facts}<span class="updated"> · ${updated}</span></p>
    </header>
    ${renderNote(setlist.notes)} ${songCount > 0 ? songs : html`<p class="banner">${messages.empty}</p>`}`;
}
