import { bands, setlists, songs } from '../../database/view-tables.ts';
import { useTranslate, type Translate } from '../../i18n/use-translate.ts';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { readSourceSummary } from './queue/source-queries.ts';
import type { SessionSource } from './session-source.ts';

export function formatSourceTitle(source: SessionSource, name: string, translate: Translate): string {
  return source.kind === 'rehearsal' ? translate('session.rehearsalOf', { name }) : name;
}

/** Returns undefined while it loads, and when `source` is not on this phone. */
export function useSourceTitle(source: SessionSource): string | undefined {
  const translate = useTranslate();
  const { data: summary } = useDatabaseQuery({
    key: ['sessionSourceSummary', source],
    tables: [bands, setlists, songs],
    read: (executor) => readSourceSummary(executor, source),
  });
  return summary ? formatSourceTitle(source, summary.name, translate) : undefined;
}
