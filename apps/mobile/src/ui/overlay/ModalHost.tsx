import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog.tsx';
import { Overlay, OverlayHost } from './Overlay.tsx';
import { ConfirmContext, type ConfirmAction } from './use-confirm.ts';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts the bottom sheets and the one confirmation dialog. A new confirmation cancels the pending one. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const latestRequestRef = useRef<ConfirmRequest | null>(null);

  const confirmAction: ConfirmAction = (options) => {
    latestRequestRef.current?.resolve(false);
    return new Promise((resolve) => {
      latestRequestRef.current = { options, resolve };
      setRequest(latestRequestRef.current);
    });
  };

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirmAction}>
      <OverlayHost>
        {children}
        {request && (
          <Overlay isActive onRequestClose={() => answerRequest(false)}>
            <ConfirmDialog key={request.options.title} {...request.options} onAnswer={answerRequest} />
          </Overlay>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}
