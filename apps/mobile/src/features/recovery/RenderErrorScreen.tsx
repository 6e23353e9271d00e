import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useTranslate } from '../../i18n/use-translate.ts';
import { useServices } from '../../services/services-context.tsx';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';

interface RenderErrorScreenProps {
  header?: ReactNode;
  onRetry: () => void;
}

export function RenderErrorScreen({ header, onRetry }: RenderErrorScreenProps): ReactElement {
  const translate = useTranslate();
  return (
    <Screen header={header}>
      <ErrorState message={translate('recovery.crash.message')} onRetry={onRetry} />
    </Screen>
  );
}

/** Reports a render error and replaces only the screen that threw it, so that navigation keeps working. */
export function ScreenErrorBoundary({
  header,
  children,
}: PropsWithChildren<{ header?: ReactNode }>): ReactElement {
  const { monitoring } = useServices();
  return (
    <ErrorBoundary
      onError={monitoring.reportError}
      fallbackRender={({ resetErrorBoundary }) => (
        <RenderErrorScreen header={header} onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
