import type { LyricsQuery } from '@setlist/protocol';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { BackendError, type BackendErrorCode } from '../src/services/backend/backend.ts';
import type { PickedFile } from '../src/services/files/file-picker.ts';
import type { IncomingShare } from '../src/services/files/incoming-shares.ts';
import type { WebViewProps } from '../src/services/web-view.tsx';
import { createFakePhotoPicker, fakeImageEncoder } from './fake-image-services.ts';
import { createFakePdfReader } from './fake-pdf-reader.ts';
import { runPageScript } from './run-page-script.ts';

export function buildPickedFile(fileName: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { fileName, byteCount: bytes.length, readBytes: async () => bytes };
}

function createFakeLyrics() {
  const lyrics = {
    failure: null as BackendErrorCode | null,
    async findLyrics(_authToken: string, { artist, title }: LyricsQuery) {
      if (lyrics.failure) throw new BackendError(lyrics.failure);
      const isBundled = artist === 'The Lanterns' && title === 'Rain Road';
      return isBundled ? 'Walking down the quiet road\nUnder the falling rain' : null;
    },
  };
  return lyrics;
}

function createFakeFilePicker() {
  const filePicker = {
    files: [] as PickedFile[],
    pickFiles: async () => filePicker.files,
    pickPdf: async () => filePicker.files[0],
  };
  return filePicker;
}

function createFakeIncomingShares() {
  const incomingShares = { share: null as IncomingShare | null, takeShare: async () => incomingShares.share };
  return incomingShares;
}

/** Renders nothing. Every address has the markup that a test assigns to `html`. */
function createFakeWebView() {
  function WebView({ ref, initialUrl, onMessage, onError, onRenderProcessGone }: WebViewProps) {
    const [urls] = useState(() => [initialUrl]);
    useEffect(() => {
      Object.assign(WebView, { urls, failLoad: onError, crash: onRenderProcessGone });
    });
    const onMessageRef = useRef(onMessage);
    useImperativeHandle(
      ref,
      () => ({
        goBack: () => {},
        loadUrl: (url) => void urls.push(url),
        injectJavaScript: (script) =>
          onMessageRef.current({ nativeEvent: { data: runPageScript(script, WebView.html) } }),
      }),
      [urls],
    );
    return null;
  }
  WebView.html = '';
  /** The addresses that the latest instance has loaded. */
  WebView.urls = [] as string[];
  WebView.failLoad = () => {};
  WebView.crash = () => {};
  return WebView;
}

export function createFakeImportServices() {
  return {
    filePicker: createFakeFilePicker(),
    imageEncoder: fakeImageEncoder,
    incomingShares: createFakeIncomingShares(),
    lyrics: createFakeLyrics(),
    pdfReader: createFakePdfReader(),
    photoPicker: createFakePhotoPicker(),
    WebView: createFakeWebView(),
  };
}
