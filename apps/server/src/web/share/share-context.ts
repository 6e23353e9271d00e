import type { Language, LineupSource, PageAddress, SongItem } from '@setlist/protocol';

import type { GuestView } from './guest-view.ts';
import type { ShareMessages } from './share-messages.ts';

/** What every part of a shared setlist's page is rendered with. */
export interface ShareContext {
  language: Language;
  messages: ShareMessages;
  view: GuestView;
  people: LineupSource;
  /** Returns the URL of this page with `changes` to the view, scrolled to `anchor`. */
  buildViewUrl(anchor: string, changes: Partial<GuestView>): string;
  buildImageUrl(address: PageAddress): string;
}

export interface NumberedItem {
  /** Its `keyOverride` counts from the song's current key. */
  item: SongItem;
  /** From 1; headings are not counted. */
  position: number;
}
