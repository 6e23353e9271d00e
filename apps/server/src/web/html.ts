import { escapeHtml } from '@setlist/song-formats/writers';

/** Markup that `html` inserts unchanged. Construct it directly only from text that is already escaped. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

/** `false`, `null` and `undefined` render nothing, so that a part can be conditional. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (value === false || value === null || value === undefined) return '';
  if (typeof value === 'object') return value.map(renderValue).join('');
  return escapeHtml(String(value));
}

/** A template tag that escapes every value except `Html`. An attribute's value must be in quotes. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
