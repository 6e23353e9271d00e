import { useEffect, useState } from 'react';

import type { PickedFile } from '../../services/files/file-picker.ts';
import type { PdfDocument } from '../../services/pdf/pdf-reader.ts';
import { useServices } from '../../services/services-context.tsx';
import { openPdfFile } from './encode-pages.ts';

interface PdfDocumentState {
  /** Undefined while the file opens, and after a failure. */
  document?: PdfDocument;
  error?: unknown;
}

/** Keeps `file` open while the caller is mounted. */
export function usePdfDocument(file: PickedFile): PdfDocumentState {
  const { pdfReader } = useServices();
  const [state, setState] = useState<PdfDocumentState & { file?: PickedFile }>({});

  useEffect(() => {
    const controller = new AbortController();
    const opening = openPdfFile(file, pdfReader, controller.signal).then(
      (document): PdfDocumentState => ({ document }),
      (error: unknown): PdfDocumentState => ({ error }),
    );
    void opening.then((result) => !controller.signal.aborted && setState({ file, ...result }));
    return () => {
      controller.abort();
      void opening.then(({ document }) => document?.close());
    };
  }, [file, pdfReader]);

  return state.file === file ? state : {};
}
