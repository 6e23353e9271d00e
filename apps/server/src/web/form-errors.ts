import type { Language } from '@setlist/protocol';

import type { ApiError } from '../http/errors.ts';
import { renderIcon } from './components.ts';
import { html, type Html } from './html.ts';

const RATE_LIMIT_MESSAGES: Record<Language, (minuteCount: number) => string> = {
  en: (minuteCount) =>
    `Too many tries. Wait ${minuteCount} ${minuteCount === 1 ? 'minute' : 'minutes'} and try again.`,
  pt: (minuteCount) =>
    `Muitas tentativas. Espere ${minuteCount} ${minuteCount === 1 ? 'minuto' : 'minutos'} e tente de novo.`,
};

/** Returns how long to wait for a rate limit, and `fallbackMessage` for any other error. */
export function describeFormError(error: ApiError, language: Language, fallbackMessage: string): string {
  if (error.code !== 'rateLimited') return fallbackMessage;
  return RATE_LIMIT_MESSAGES[language](Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / 60)));
}

export function renderErrorBanner(message: string | undefined): Html | undefined {
  if (!message) return undefined;
  return html`<p class="banner danger" role="alert">${renderIcon('circle-alert')}${message}</p>`;
}
