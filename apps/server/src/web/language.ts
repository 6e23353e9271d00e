import { languageSchema, type Language } from '@setlist/protocol';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

const LANGUAGE_PARAMETER = 'lang';

/** The BCP 47 tag of each language, for `Intl` and the `lang` attribute. */
export const LOCALES: Record<Language, string> = { en: 'en', pt: 'pt-BR' };

/** Reads the URL itself, because `request.query` is unset for an invalid path and stripped by a schema. */
function getSearchParameters({ url }: FastifyRequest): URLSearchParams {
  return new URLSearchParams(url.split('?')[1]);
}

function getChosenLanguage(request: FastifyRequest): Language | undefined {
  return languageSchema.safeParse(getSearchParameters(request).get(LANGUAGE_PARAMETER)).data;
}

/** Returns the language of `?lang=`, else the best match of Accept-Language, else English. */
export function getLanguage(request: FastifyRequest): Language {
  const acceptedLanguage = new Negotiator(request).language([...languageSchema.options]);
  return getChosenLanguage(request) ?? languageSchema.catch('en').parse(acceptedLanguage);
}

/** Returns `path` with `parameters` as its query, and with the language that the visitor chose, if any. */
export function buildLocalizedPath(
  request: FastifyRequest,
  path: string,
  parameters: Record<string, string> = {},
): string {
  const language = getChosenLanguage(request);
  const query = new URLSearchParams({ ...parameters, ...(language && { [LANGUAGE_PARAMETER]: language }) });
  return query.size === 0 ? path : `${path}?${query}`;
}

/** Returns a relative URL of the requested page in `language`. It does not repeat the path, which can be secret. */
export function buildLanguageUrl(request: FastifyRequest, language: Language): string {
  const query = getSearchParameters(request);
  query.set(LANGUAGE_PARAMETER, language);
  return `?${query}`;
}
