import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Translate } from '../../i18n/use-translate.ts';
import { useDatabaseQuery } from '../use-database-query.ts';
import type { SessionSource } from './session-source.ts';
import { buildSourceQuery, type SourceContent } from './source-queries.ts';

export function useSourceContent(source: SessionSource): UseQueryResult<SourceContent | null> {
  return useDatabaseQuery(buildSourceQuery(source, useId()));
}

export function getSourceTitle({ source, name }: SourceContent, translate: Translate): string {
  return source.kind === 'rehearsal' ? translate('session.rehearsalOf', { name }) : name;
}
