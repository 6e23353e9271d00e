import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { buildWebImportHref } from '../../../navigation/routes.ts';
import { useServices } from '../../../services/services-context.tsx';
import { LoadingState } from '../../../ui/feedback/LoadingState.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { StackHeader } from '../../../ui/screen/StackHeader.tsx';
import { useGoBack } from '../../../ui/screen/use-go-back.ts';
import { FileImport } from '../files/FileImport.tsx';
import { PasteScreen } from '../paste/PasteScreen.tsx';
import { readPastedText } from '../paste/read-pasted-text.ts';
import { MissingShare } from './MissingShare.tsx';

/** Opens what another app shared in the import mode that fits it. */
export function IncomingShareScreen(): ReactElement {
  const { receivedAt } = useLocalSearchParams<{ receivedAt?: string }>();
  const { incomingShares } = useServices();
  const goBack = useGoBack('/');
  const { data: share, isPending } = useQuery({
    queryKey: ['incomingShare', receivedAt],
    queryFn: () => incomingShares.takeShare(),
    gcTime: 0,
  });

  if (isPending) {
    return (
      <Screen header={<StackHeader fallbackHref="/" />}>
        <LoadingState />
      </Screen>
    );
  }
  if (!share) return <MissingShare />;
  if (share.kind === 'files') return <FileImport key={receivedAt} files={share.files} onCancel={goBack} />;

  const content = readPastedText(share.text);
  if (content.kind === 'link') return <Redirect href={buildWebImportHref(content.url)} />;
  return <PasteScreen key={receivedAt} initialText={share.text} />;
}
