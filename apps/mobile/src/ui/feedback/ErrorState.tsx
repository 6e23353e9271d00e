import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Button } from '../Button.tsx';
import { EmptyState } from './EmptyState.tsx';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      tone="danger"
      icon={TriangleAlert}
      title={title ?? translate('common.error.title')}
      message={message ?? translate('common.error.loadFailed')}
    >
      <Button icon={RotateCw} label={translate('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
