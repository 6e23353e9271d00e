import { useEffect } from 'react';

import { useAccount } from '../../data/account/account-context.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { showErrorToast } from '../../ui/feedback/toast.ts';
import { describeRejection } from './describe-rejection.ts';

/** Shows one toast for each distinct reason that the server rejected mutations of a batch. */
export function useRejectionToasts(): void {
  const translate = useTranslate();
  const { rejections } = useAccount().sync.loop;
  useEffect(
    () =>
      rejections.subscribe((outcomes) => {
        const messages = outcomes.flatMap(({ mutation, rejection }) =>
          rejection ? describeRejection(mutation.name, rejection, translate) : [],
        );
        for (const message of new Set(messages)) showErrorToast(message);
      }),
    [rejections, translate],
  );
}
