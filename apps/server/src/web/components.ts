import { createRequire } from 'node:module';

import { Html, html, type HtmlValue } from './html.ts';

const { icons, aliases } = createRequire(import.meta.url)('@iconify-json/lucide/icons.json') as {
  icons: Record<string, { body: string }>;
  aliases: Record<string, { parent: string }>;
};

/** Returns the Lucide icon `name` as a decorative inline SVG. */
export function renderIcon(name: string): Html {
  const icon = icons[aliases[name]?.parent ?? name];
  if (!icon) throw new RangeError(`name must be a Lucide icon, received ${name}`);
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${new Html(icon.body)}</svg>`;
}

interface NoticeOptions {
  icon: string;
  tone?: 'accent' | 'positive' | 'danger';
  title: string;
  body: HtmlValue;
  actions?: HtmlValue;
}

/** Returns the content of a page that has one message, such as an error or a confirmation. */
export function renderNotice({ icon, tone = 'accent', title, body, actions }: NoticeOptions): Html {
  return html`<div class="notice stack">
    <div class="notice-icon ${tone}">${renderIcon(icon)}</div>
    <h1>${title}</h1>
    <p class="notice-body">${body}</p>
    ${actions}
  </div>`;
}

interface FieldOptions {
  name: string;
  label: string;
  value?: string;
  error?: string;
  hint?: string;
  /** More attributes of the control: `{ type: 'email', required: true }`. The names are not user input. */
  attributes?: Record<string, string | number | true>;
  isMultiline?: boolean;
}

/** Returns a labelled form control, with its error or hint below it. */
export function renderField(options: FieldOptions): Html {
  const { name, label, value = '', error, hint, isMultiline } = options;
  const description = error ?? hint;
  const descriptionId = `${name}-description`;
  const attributes = Object.entries<string | number | true>({
    id: name,
    name,
    // The focus scrolls to an error that is below the first screen.
    ...(error && { 'aria-invalid': 'true', autofocus: true }),
    ...(description && { 'aria-describedby': descriptionId }),
    ...options.attributes,
  }).map(([key, attribute]) => html` ${key}="${attribute === true ? '' : attribute}"`);
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${isMultiline ? html`<textarea ${attributes}>${value}</textarea>` : html`<input ${attributes} value="${value}" />`}
    ${description && html`<p id="${descriptionId}" class="${error ? 'field-error' : 'muted'}">${description}</p>`}
  </div>`;
}
