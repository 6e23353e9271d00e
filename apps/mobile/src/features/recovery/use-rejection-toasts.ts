import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { listRejectionReports, type RejectedMutation } from '../../data/sync/rejection-reports.ts';
import { useDatabaseAction } from '../../data/use-database-action.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { describeRejections } from './describe-rejections.ts';

/** Shows one toast for each distinct reason that the server rejected mutations of a batch, or parts of them. */
export function useRejectionToasts(): void {
  const translate = useTranslate();
  const { database, sync } = useAccount();
  const { rejections } = sync.loop;

  async function showToasts(outcomes: readonly RejectedMutation[]): Promise<void> {
    const reports = await database.read((executor) => listRejectionReports(executor, outcomes));
    for (const { message, subject } of describeRejections(reports, translate))
      showErrorToast(message, subject);
  }

  const onRejections = useEffectEvent(useDatabaseAction(showToasts, undefined));
  useEffect(() => rejections.subscribe((outcomes) => void onRejections(outcomes)), [rejections]);
}
