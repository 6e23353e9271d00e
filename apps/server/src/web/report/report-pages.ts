import { buildShareLinkPath, LIMITS, REPORT_REASONS } from '@setlist/protocol';
import type { FastifyRequest } from 'fastify';

import { renderField, renderNotice } from '../components.ts';
import { renderErrorBanner } from '../form-errors.ts';
import { html, type Html } from '../html.ts';
import { buildLocalizedPath, getLanguage } from '../language.ts';
import type { Page } from '../page.ts';
import { REPORT_MESSAGES } from './report-messages.ts';

const STYLES = `
fieldset { min-width: 0; padding: 0; border: 0; }
legend { padding: 0 0 6px; font-size: 0.875rem; font-weight: 600; }
.reasons { padding-block: 0; }
.reasons label { display: flex; align-items: center; gap: 12px; min-height: 52px; cursor: pointer; }
.reasons label + label { border-top: 1px solid var(--border); }
.reasons input { flex: none; width: 22px; height: 22px; accent-color: var(--accent); }
.reasons + .field-error { margin-top: 6px; }
`;

/** The fields as they were typed. */
interface ReportFormValues {
  reason: string;
  details: string;
  email: string;
}

interface ReportPageState {
  token: string;
  setlistName: string;
  values?: ReportFormValues;
  invalidFieldNames?: PropertyKey[];
  formError?: string;
}

export function buildReportPath(token: string): string {
  return `${buildShareLinkPath(token)}/report`;
}

/** Returns the link in a shared page's footer. */
export function buildReportLink(request: FastifyRequest, token: string): { href: string; label: string } {
  const label = REPORT_MESSAGES[getLanguage(request)].title;
  return { href: buildLocalizedPath(request, buildReportPath(token)), label };
}

function renderReasons(request: FastifyRequest, { values, invalidFieldNames }: ReportPageState): Html {
  const messages = REPORT_MESSAGES[getLanguage(request)];
  const options = REPORT_REASONS.map(
    (reason) =>
      html`<label>
        <input
          type="radio"
          name="reason"
          value="${reason}"
          required
          ${reason === values?.reason && 'checked'}
        />
        ${messages.reasons[reason]}
      </label>`,
  );
  return html`<fieldset>
    <legend>${messages.reason}</legend>
    <div class="reasons card">${options}</div>
    ${invalidFieldNames?.includes('reason') && html`<p class="field-error">${messages.missingReason}</p>`}
  </fieldset>`;
}

export function buildReportPage(request: FastifyRequest, state: ReportPageState): Page {
  const { token, setlistName, values, invalidFieldNames = [], formError } = state;
  const messages = REPORT_MESSAGES[getLanguage(request)];
  const detailsField = renderField({
    name: 'details',
    label: messages.details,
    value: values?.details,
    hint: messages.detailsHint,
    error: invalidFieldNames.includes('details')
      ? messages.longDetails(LIMITS.reportDetailsLength)
      : undefined,
    isMultiline: true,
    attributes: { maxlength: LIMITS.reportDetailsLength },
  });
  const emailField = renderField({
    name: 'email',
    label: messages.email,
    value: values?.email,
    hint: messages.emailHint,
    error: invalidFieldNames.includes('email') ? messages.invalidEmail : undefined,
    attributes: { type: 'email', autocomplete: 'email', maxlength: LIMITS.emailLength },
  });
  const action = buildLocalizedPath(request, buildReportPath(token));
  const content = html`<form class="form-page stack" method="post" action="${action}">
    <div>
      <p class="overline">${setlistName}</p>
      <h1>${messages.title}</h1>
    </div>
    <p class="intro">${messages.intro}</p>
    ${renderErrorBanner(formError)} ${renderReasons(request, state)} ${detailsField} ${emailField}
    <button class="button">${messages.send}</button>
    <a class="text-link" href="${buildLocalizedPath(request, buildShareLinkPath(token))}">${messages.back}</a>
  </form>`;
  return { title: messages.title, content, styles: STYLES };
}

export function buildReportSentPage(request: FastifyRequest, token: string): Page {
  const { doneTitle: title, doneBody: body, back } = REPORT_MESSAGES[getLanguage(request)];
  const href = buildLocalizedPath(request, buildShareLinkPath(token));
  const actions = html`<a class="button secondary" href="${href}">${back}</a>`;
  return { title, content: renderNotice({ icon: 'check', tone: 'positive', title, body, actions }) };
}
