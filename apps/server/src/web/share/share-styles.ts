const SETLIST_STYLES = `
html { scroll-padding-top: 60px; }
.setlist-header { display: grid; grid-template-columns: 1fr auto; align-items: center; padding-top: 4px; }
.setlist-header > p { grid-column: 1 / -1; }
.setlist-header h1 { padding: 4px 0; }
.print { display: grid; place-items: center; width: 44px; height: 44px; margin-left: 12px; padding: 0; border: 0; border-radius: 50%; background: var(--surface-muted); color: inherit; cursor: pointer; }
main > .banner, article > .banner, article > .button { margin-top: 12px; }
.note .icon { width: 16px; height: 16px; margin-top: 2px; color: var(--accent); }
.note span { white-space: pre-wrap; }

.chips {
  position: sticky; top: 0; z-index: 1; display: flex; align-items: center; gap: 8px; height: 60px; overflow-x: auto;
  margin: 4px calc(-1 * var(--margin)) 0; padding: 0 var(--margin); background: var(--background); white-space: nowrap; scrollbar-width: thin;
}
.chips > * { flex: none; }
.chips .overline { max-width: 12em; padding: 0 2px; overflow: hidden; color: var(--text-muted); text-overflow: ellipsis; }
.chips a { padding: 4px 0; border-radius: 22px; color: inherit; font-size: 0.875rem; text-decoration: none; }
.chips a span { display: block; max-width: 16em; padding: 0 14px; overflow: hidden; border: 1px solid var(--border); border-radius: 18px; line-height: 34px; text-overflow: ellipsis; }
.chips [aria-current] span { border-color: var(--text); background: var(--text); color: var(--background); }
.contents { display: none; }
.heading { display: flex; align-items: center; gap: 12px; padding: 8px 0; }
.heading::after { content: ''; flex: 1; min-width: 24px; border-top: 1px solid; }
`;

const SONG_STYLES = `
article { padding: 8px 0 32px; }
article + article { padding-top: 20px; border-top: 1px solid var(--border); }
article:last-of-type { min-height: calc(100dvh - 140px); }
.song-header { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.position { margin-right: 0.15em; color: var(--text-muted); }
.key { display: flex; flex: none; align-items: center; justify-content: center; min-width: 56px; min-height: 48px; border-radius: 24px; background: var(--surface-muted); }
.key a { display: grid; place-items: center; width: 44px; height: 48px; border-radius: 24px; color: inherit; }
.key-name { min-width: 44px; color: var(--text-muted); font-size: 0.75rem; line-height: 1.1; text-align: center; }
.key-name strong { display: block; color: var(--accent); font-size: 1.125rem; font-weight: 700; }
.segments { display: flex; margin-top: 12px; border-radius: 14px; background: var(--surface-muted); }
.segments a { display: grid; flex: 1; place-items: center; min-height: 44px; border: 3px solid transparent; border-radius: 14px; color: var(--text-muted); font-size: 0.875rem; font-weight: 600; text-decoration: none; }
.segments [aria-current='true'] { background: var(--surface-raised) padding-box; color: var(--text); }
.remark, .segue { display: flex; align-items: center; gap: 0 8px; margin-top: 12px; color: var(--text-muted); font-size: 0.875rem; }
.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 0 8px; margin: 8px 0 -8px; font-size: 0.875rem; }
.actions strong { margin-right: auto; padding: 8px 0; }
.actions a { padding: 5px 0; border-radius: 22px; color: inherit; text-decoration: none; }
.actions a span { display: flex; align-items: center; gap: 6px; min-height: 34px; padding: 0 12px; border: 1px solid var(--border); border-radius: 17px; }
.actions + .remark { margin-top: 16px; }
.remark .icon, .actions .icon, .segue .icon { width: 16px; height: 16px; }
.segue { margin-top: 20px; color: var(--accent); font-weight: 600; }
.song-header .segue { display: none; margin: 0; }
`;

// The classes of `renderSheet`. A chord and its syllable share one inline block, so they wrap together.
const SHEET_STYLES = `
.sheet { padding-top: 20px; font-size: 1.125rem; }
.stanza + .stanza { margin-top: 20px; }
.chorus { padding-left: 14px; border-left: 3px solid var(--accent); }
.label { padding-bottom: 4px; color: var(--text-muted); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
.line { padding: 0 0 4px 1em; line-height: 1.5rem; text-indent: -1em; white-space: pre-wrap; text-wrap: balance; }
.line * { text-indent: 0; }
.comment { color: var(--text-muted); font-size: 1rem; font-style: italic; }
.word, .segment { display: inline-block; max-width: 100%; }
.chord, .mark { display: block; padding-right: 0.5em; font-size: 0.95em; line-height: 1.375rem; }
.chord, .staff-chords { color: var(--accent); font-weight: 700; }
.mark { color: var(--text-muted); }
.chord sup { font-size: 0.72em; line-height: 0; }
.progression > * { display: inline-block; padding: 2px 0.9em 2px 0; }
.tablature { margin: 4px 0; overflow-x: auto; font: 0.8125rem/1.3 'JetBrains Mono', monospace; font-variant-ligatures: none; white-space: pre; }

.scan { position: relative; margin-top: 12px; overflow: hidden; border: 1px solid var(--border); border-radius: 12px; background: #FFFFFF; color: #1D1A16; }
.scan svg { display: block; width: 100%; }
.scan div { position: absolute; inset: 0; container-type: size; }
.scan img { position: absolute; top: 50%; left: 50%; width: 100cqw; height: 100cqh; object-fit: contain; translate: -50% -50%; }
.scan .rotation-90, .scan .rotation-270 { width: 100cqh; height: 100cqw; }
.rotation-90 { rotate: 90deg; }
.rotation-180 { rotate: 180deg; }
.rotation-270 { rotate: 270deg; }
`;

// The classes of `renderBars`. A row has four cells, or two or one when the longest bar needs it.
const BAR_STYLES = `
.bars { --end-width: 2px; container-type: inline-size; padding: 2px 0; }
.bars:has(.bars-end > *) { --end-width: 3em; }
.bars, .bar-group { display: flex; flex-wrap: wrap; row-gap: 4px; }
.bar, .bars-end { padding-left: 0.35em; border-left: 2px solid var(--border); }
.bar > *, .bars-end > * { display: inline-block; padding-right: 0.25em; vertical-align: top; }
.bar > * + * { padding-left: 0.25em; }
.bar { min-width: calc((100cqw - var(--end-width)) / 4); }
.bar::after { content: attr(data-longest); display: block; height: 0; padding-right: 0.35em; overflow: hidden; visibility: hidden; font-size: 0.95em; font-weight: 700; word-spacing: 0.3em; }
.bars-end:empty { padding: 0; }
.starts-repeat { border-left-color: var(--text-muted); }
.ends-repeat { border-right: 2px solid var(--text-muted); }
.ends-repeat > :last-child { float: right; }
`;

// A wide window has room for the songs as a list beside the sheets.
const WIDTH_STYLES = `
@media screen and (max-width: 359px) {
  h1 { font-size: 1.75rem; }
  h2 { font-size: 1.1875rem; }
  .sheet { font-size: 1.0625rem; }
}
@media screen and (min-width: 1100px) {
  html { scroll-padding-top: 12px; }
  body:has(.chips) { max-width: 1020px; padding-left: 320px; }
  .chips { position: fixed; left: calc(50% - 510px); flex-direction: column; align-items: stretch; gap: 0; width: 280px; height: 100dvh; margin: 0; padding: 52px 20px 20px; border-right: 1px solid var(--border); }
  .chips .overline { max-width: none; padding: 12px 14px 4px; }
  .chips a span { max-width: none; border-color: transparent; }
  .setlist-header { padding-bottom: 4px; }
  main > .banner { margin-bottom: 12px; }
}
`;

// As in the app's PDF: the running order, then each song on a page of its own.
const PRINT_STYLES = `
@page { margin: 40pt; }
@media print {
  html { font-size: 10.5pt; }
  .chips, .segments, .print, .updated, .heading, .key a, .actions a, article > .button, article > .segue { display: none; }
  .song-header .segue { display: flex; }
  .banner { padding: 0; background: none; }
  .contents { display: block; padding-top: 12pt; }
  .contents p { display: flex; padding: 5pt 0; border-bottom: 0.5pt solid var(--border); font-size: 12pt; break-inside: avoid; }
  .contents .overline { padding-top: 14pt; font-size: 9pt; break-after: avoid; }
  .contents .position { flex: none; width: 26pt; }
  .contents strong { flex: none; margin-left: auto; padding-left: 12pt; color: var(--accent); }
  article, article + article, article:last-of-type { min-height: 0; padding: 0; border: 0; break-before: page; }
  article:not(:has(.sheet, .scan)) { padding-top: 18pt; break-before: auto; break-inside: avoid; }
  .song-header { padding-bottom: 6pt; border-bottom: 1pt solid var(--text); }
  .key { background: none; }
  .sheet { padding-top: 12pt; }
  .two-columns { column-count: 2; column-gap: 22pt; column-fill: auto; }
  .stanza + .stanza { margin-top: 12pt; }
  .line { padding-bottom: 1pt; line-height: 20px; }
  .chord, .mark { line-height: 16px; }
  .short, .opening, .line, .bars, .tablature, .scan { break-inside: avoid; }
  .tablature { overflow: visible; font-size: 8.5pt; white-space: pre-wrap; }
  .two-columns .tablature { font-size: 6.5pt; }
  .scan { border: 0; border-radius: 0; }
  .scan svg { max-height: 690pt; }
  .scan:first-of-type svg { max-height: 590pt; }
}
`;

export const SHARE_STYLES =
  SETLIST_STYLES + SONG_STYLES + SHEET_STYLES + BAR_STYLES + WIDTH_STYLES + PRINT_STYLES;
