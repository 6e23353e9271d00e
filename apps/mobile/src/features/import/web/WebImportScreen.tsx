import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Browser } from './Browser.tsx';
import { BrowserStartPage } from './BrowserStartPage.tsx';
import { resolveAddress } from './web-address.ts';

export function WebImportScreen(): ReactElement {
  const translate = useTranslate();
  const { address: initialAddress } = useLocalSearchParams<{ address?: string }>();
  const [request, setRequest] = useState({ address: String(initialAddress ?? ''), index: 0 });

  function openAddress(address: string): void {
    setRequest({ address, index: request.index + 1 });
  }

  if (request.address.trim() === '') return <BrowserStartPage onOpenAddress={openAddress} />;
  return (
    <Browser
      key={request.index}
      initialUrl={resolveAddress(request.address, translate('import.web.searchKeyword'))}
      onRestart={openAddress}
    />
  );
}
