import { languageSchema, type Language } from '@setlist/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { APP_NAME } from '../app-name.ts';
import { renderIcon } from './components.ts';
import { FONT_STYLESHEET_PATH } from './fonts.ts';
import { Html, html } from './html.ts';
import { buildLanguageUrl, getLanguage, LOCALES } from './language.ts';
import { buildSecurityHeaders } from './security-headers.ts';
import { BASE_STYLES } from './styles.ts';

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', pt: 'Português' };

export interface Page {
  title: string;
  content: Html;
  /** CSS after the base styles. Like `script`, it is not escaped and must hold no user input. */
  styles?: string;
  /** An enhancement: every page works without it. */
  script?: string;
  footerLinks?: readonly { href: string; label: string }[];
}

function renderLanguageLink(request: FastifyRequest, language: Language): Html {
  return html`<a href="${buildLanguageUrl(request, language)}" lang="${LOCALES[language]}">
    ${renderIcon('globe')}${LANGUAGE_NAMES[language]}
  </a>`;
}

function renderFooter({ footerLinks = [] }: Page): Html | false {
  const links = footerLinks.map(({ href, label }) => html`<a href="${href}">${label}</a>`);
  return links.length > 0 && html`<footer class="site-footer">${links}</footer>`;
}

/** Sends `page` in the common layout, in the request's language, with the status that `reply` already has. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const { title, content, script } = page;
  const language = getLanguage(reply.request);
  const otherLanguages = languageSchema.options.filter((option) => option !== language);
  const styles = BASE_STYLES + (page.styles ?? '');
  // The policy has the hashes of these two elements' exact text, which a formatter would indent in a template.
  const styleElement = new Html(`<style>${styles}</style>`);
  const scriptElement = script && new Html(`<script>${script}</script>`);
  const { markup } = html`<!doctype html>
    <html lang="${LOCALES[language]}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title} · ${APP_NAME}</title>
        <link rel="stylesheet" href="${FONT_STYLESHEET_PATH}" />
        ${styleElement}
      </head>
      <body>
        <header class="site-header">
          <span class="site-name">${APP_NAME}</span>
          ${otherLanguages.map((option) => renderLanguageLink(reply.request, option))}
        </header>
        <main>${content}</main>
        ${renderFooter(page)} ${scriptElement}
      </body>
    </html>`;
  return reply
    .headers({ ...buildSecurityHeaders({ styles, script }), vary: 'accept-language' })
    .type('text/html; charset=utf-8')
    .send(markup);
}
