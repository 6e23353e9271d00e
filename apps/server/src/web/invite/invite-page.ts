import { buildInviteLink, formatCode, type Language } from '@setlist/protocol';

import { renderIcon, renderNotice } from '../components.ts';
import { html, type Html } from '../html.ts';
import type { Page } from '../page.ts';
import { INVITE_MESSAGES } from './invite-messages.ts';
import type { PublishedApp } from './published-app.ts';

const STYLES = `
.invite { margin-top: 5vh; }
.invite h1 { margin-top: 4px; font-size: clamp(1.5rem, 7.5vw, 2rem); }
.install { margin-top: 12px; gap: 12px; text-align: left; }
.install h2 { font-size: 1.125rem; }
.stores { display: flex; flex-wrap: wrap; gap: 8px; }
.stores .button { flex: 1 1 auto; width: auto; padding: 8px 12px; }
.code-row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px; padding-top: 12px; border-top: 1px solid var(--border); }
.code-row .overline { color: var(--text-muted); }
.code-row .button { width: auto; min-height: 44px; padding: 0 14px; }
#code { font: 1.375rem/1.4 'JetBrains Mono', ui-monospace, monospace; letter-spacing: 1px; -webkit-user-select: all; user-select: all; }
`;

// Without it the button stays hidden, and a tap selects the whole code.
const SCRIPT = `
const button = document.getElementById('copy');
button.hidden = !navigator.clipboard;
button.addEventListener('click', async () => {
  await navigator.clipboard.writeText(document.getElementById('code').textContent);
  button.querySelector('span').textContent = button.dataset.copiedLabel;
});
`;

function renderStoreLinks({ appStoreUrl, playStoreUrl }: PublishedApp, language: Language): Html | false {
  const { appStore, playStore } = INVITE_MESSAGES[language];
  const links = [
    { url: appStoreUrl, label: appStore },
    { url: playStoreUrl, label: playStore },
  ].flatMap(({ url, label }) =>
    url ? [html`<a class="button secondary" href="${url}">${renderIcon('download')}${label}</a>`] : [],
  );
  return links.length > 0 && html`<div class="stores">${links}</div>`;
}

export function buildInvitePage(
  band: { name: string; inviteCode: string },
  publishedApp: PublishedApp,
  language: Language,
): Page {
  const messages = INVITE_MESSAGES[language];
  // A link to this origin would stay in the browser, so the button uses the app's own scheme.
  const appLink = buildInviteLink(band.inviteCode);
  const content = html`<div class="notice invite stack">
    <div class="notice-icon">${renderIcon('users')}</div>
    <div>
      <p class="overline">${messages.overline}</p>
      <h1>${band.name}</h1>
    </div>
    <p class="notice-body">${messages.introduction}</p>
    <a class="button" href="${appLink}">${messages.openApp}</a>
    <section class="card install stack">
      <h2>${messages.noApp}</h2>
      <p class="muted">${messages.installSteps}</p>
      ${renderStoreLinks(publishedApp, language)}
      <div class="code-row">
        <div>
          <p class="overline">${messages.code}</p>
          <p id="code" translate="no">${formatCode(band.inviteCode)}</p>
        </div>
        <button
          id="copy"
          type="button"
          class="button secondary"
          data-copied-label="${messages.copied}"
          hidden
        >
          ${renderIcon('copy')}<span aria-live="polite">${messages.copy}</span>
        </button>
      </div>
    </section>
  </div>`;
  return { title: messages.formatTitle(band.name), content, styles: STYLES, script: SCRIPT };
}

export function buildUnknownInvitePage(language: Language): Page {
  const { unknownTitle: title, unknownBody: body } = INVITE_MESSAGES[language];
  return { title, content: renderNotice({ icon: 'link-2-off', title, body }) };
}
