import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Translate } from '../../i18n/use-translate.ts';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { buildSourceQuery, type SourceContent } from './queue/source-queries.ts';
import type { SessionSource } from './session-source.ts';

export function useSourceContent(source: SessionSource): UseQueryResult<SourceContent | null> {
  return useDatabaseQuery(buildSourceQuery(source, useId()));
}

export function getSourceTitle({ source, name }: SourceContent, translate: Translate): string {
  return source.kind === 'rehearsal' ? translate('session.rehearsalOf', { name }) : name;
}
