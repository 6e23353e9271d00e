import { LIMITS } from '@setlist/protocol';
import type { FastifyRequest } from 'fastify';

import { CODE_LIFETIME_MINUTES } from '../../auth/email-codes.ts';
import { renderField, renderIcon, renderNotice } from '../components.ts';
import { renderErrorBanner } from '../form-errors.ts';
import { html } from '../html.ts';
import { buildLocalizedPath, getLanguage } from '../language.ts';
import type { Page } from '../page.ts';
import { DELETION_MESSAGES } from './deletion-messages.ts';

export const DELETE_ACCOUNT_PATH = '/delete-account';

const CONSEQUENCES = [
  { name: 'library', icon: 'library', tone: 'danger' },
  { name: 'bands', icon: 'users', tone: 'danger' },
  { name: 'sharedSongs', icon: 'music', tone: 'danger' },
  { name: 'setlists', icon: 'list-music', tone: 'neutral' },
] as const;

const STYLES = `
.consequences { padding: 0; list-style: none; }
.consequences li { display: flex; align-items: center; gap: 12px; }
.consequences .icon { box-sizing: content-box; padding: 12px; border-radius: 12px; background: var(--surface-muted); }
.consequences .danger .icon { background: var(--danger-muted); color: var(--danger); }
#code { font: 1.5rem 'JetBrains Mono', monospace; letter-spacing: 0.12em; text-align: center; text-transform: uppercase; }
`;

export interface FormState {
  email: string;
  /** Shown under the form's field. */
  fieldError?: string;
  /** Shown in a banner. */
  formError?: string;
}

export function buildEmailPage(request: FastifyRequest, { email, fieldError, formError }: FormState): Page {
  const messages = DELETION_MESSAGES[getLanguage(request)];
  const consequences = CONSEQUENCES.map(
    ({ name, icon, tone }) =>
      html`<li class="${tone}">
        ${renderIcon(icon)}
        <div>
          <strong>${messages[name].title}</strong>
          <p class="muted">${messages[name].body}</p>
        </div>
      </li>`,
  );
  const emailField = renderField({
    name: 'email',
    label: messages.email,
    value: email,
    error: fieldError,
    hint: messages.emailHint,
    attributes: {
      type: 'email',
      autocomplete: 'email',
      maxlength: LIMITS.emailLength,
      required: true,
      // On a small phone the banner is below the first screen.
      ...(formError && { autofocus: true }),
    },
  });
  const content = html`<div class="form-page stack">
    <h1>${messages.title}</h1>
    <p class="intro">${messages.intro}</p>
    <ul class="consequences stack">
      ${consequences}
    </ul>
    <p class="banner">${renderIcon('download')}${messages.exportHint}</p>
    <form class="stack" method="post" action="${buildLocalizedPath(request, DELETE_ACCOUNT_PATH)}">
      ${renderErrorBanner(formError)} ${emailField}
      <button class="button" name="step" value="sendCode">${messages.sendCode}</button>
    </form>
  </div>`;
  return { title: messages.title, content, styles: STYLES };
}

export function buildCodePage(
  request: FastifyRequest,
  { email, fieldError, formError, isResent }: FormState & { isResent?: boolean },
): Page {
  const messages = DELETION_MESSAGES[getLanguage(request)];
  const path = buildLocalizedPath(request, DELETE_ACCOUNT_PATH);
  const codeField = renderField({
    name: 'code',
    label: messages.code,
    error: fieldError,
    hint: messages.codeHint(CODE_LIFETIME_MINUTES),
    attributes: {
      autocomplete: 'one-time-code',
      autocapitalize: 'characters',
      spellcheck: 'false',
      maxlength: 32,
      required: true,
      autofocus: true,
    },
  });
  const content = html`<form class="form-page stack" method="post" action="${path}">
    <h1>${messages.codeTitle}</h1>
    <p class="intro">${messages.codeIntro(email)}</p>
    ${isResent && html`<p class="banner positive" role="status">${renderIcon('check')}${messages.codeResent}</p>`}
    ${renderErrorBanner(formError)}
    <input type="hidden" name="email" value="${email}" />
    ${codeField}
    <button class="button danger" name="step" value="deleteAccount">${messages.deleteAccount}</button>
    <button class="button secondary" name="step" value="resendCode" formnovalidate>
      ${messages.resendCode}
    </button>
    <a class="text-link" href="${path}">${messages.changeEmail}</a>
  </form>`;
  return { title: messages.title, content, styles: STYLES };
}

export function buildDonePage(request: FastifyRequest, email: string): Page {
  const { doneTitle: title, doneBody } = DELETION_MESSAGES[getLanguage(request)];
  return { title, content: renderNotice({ icon: 'check', tone: 'positive', title, body: doneBody(email) }) };
}
