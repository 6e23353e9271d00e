import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import type { WebNavigation, WebViewHandle } from '../../../services/web-view.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Banner } from '../../../ui/feedback/Banner.tsx';
import { ErrorState } from '../../../ui/feedback/ErrorState.tsx';
import { ProgressBar } from '../../../ui/feedback/ProgressBar.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { useBackButton } from '../../../ui/screen/use-back-button.ts';
import { createThemedStyles } from '../../../ui/theme.ts';
import { RADIUS, READABLE_WIDTH, SCREEN_MARGIN } from '../../../ui/tokens.ts';
import { AddressBar } from './AddressBar.tsx';
import { usePageImport } from './use-page-import.ts';
import { isWebUrl, resolveAddress } from './web-address.ts';

/** WebView opens a URL outside this list in another app, so all pass it and `isWebUrl` then decides. */
const ALL_ORIGINS = ['*'];

interface BrowserProps {
  initialUrl: string;
  /** Replaces this browser with a new one at `address`, or with the start page if it is blank. */
  onRestart: (address: string) => void;
}

export function Browser({ initialUrl, onRestart }: BrowserProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { WebView } = useServices();
  const [webView, setWebView] = useState<WebViewHandle | null>(null);
  const [{ url, canGoBack }, setNavigation] = useState<WebNavigation>({ url: initialUrl, canGoBack: false });
  const [loadProgress, setLoadProgress] = useState(0);
  const [failure, setFailure] = useState<'load' | 'process'>();
  const { importPage, handleMessage, isPending, failureMessage } = usePageImport(url);

  useBackButton(useIsFocused() && !failure && canGoBack && webView !== null, () => webView?.goBack());

  function openUrl(nextUrl: string): void {
    // A view whose process has ended cannot be used again. Any other is kept, with its cookies.
    if (failure === 'process') return onRestart(nextUrl);
    setFailure(undefined);
    setNavigation({ url: nextUrl, canGoBack });
    webView?.loadUrl(nextUrl);
  }

  function openAddress(address: string): void {
    if (address.trim() === '') onRestart('');
    else openUrl(resolveAddress(address, translate('import.web.searchKeyword')));
  }

  const footer = (
    <>
      {failureMessage !== undefined && <Banner tone="danger" message={failureMessage} />}
      <View style={styles.toolbar}>
        <IconButton
          variant="muted"
          icon={ArrowLeft}
          label={translate('import.web.previousPage')}
          onPress={() => (canGoBack ? webView?.goBack() : onRestart(''))}
          style={styles.backButton}
        />
        <Button
          icon={Download}
          label={translate('import.web.submit')}
          isLoading={isPending}
          onPress={() => webView && importPage(webView)}
          style={styles.importButton}
        />
      </View>
    </>
  );
  return (
    <Screen
      isFullWidth
      header={<AddressBar url={url} onSubmit={openAddress} />}
      footer={failure ? undefined : footer}
      contentStyle={!failure && styles.page}
    >
      <View aria-hidden={failure !== undefined} style={styles.webView}>
        <WebView
          ref={setWebView}
          initialUrl={initialUrl}
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={(request) => isWebUrl(request.url)}
          onNavigationStateChange={setNavigation}
          onLoadProgress={({ nativeEvent }) => setLoadProgress(nativeEvent.progress)}
          onMessage={({ nativeEvent }) => handleMessage(nativeEvent.data)}
          onOpenWindow={({ nativeEvent }) =>
            isWebUrl(nativeEvent.targetUrl) && openUrl(nativeEvent.targetUrl)
          }
          onError={() => setFailure('load')}
          onRenderProcessGone={() => setFailure('process')}
          onContentProcessDidTerminate={() => setFailure('process')}
        />
      </View>
      {failure && (
        <View style={styles.failure}>
          <View style={styles.failureContent}>
            <ErrorState
              title={translate('import.web.failed.title')}
              message={translate('import.web.failed.message')}
              onRetry={() => openUrl(url)}
            />
          </View>
        </View>
      )}
      {!failure && loadProgress < 1 && (
        <View style={styles.progress}>
          <ProgressBar label={translate('common.loading')} value={loadProgress} max={1} height={3} />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  webView: { flex: 1 },
  failure: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  failureContent: { ...READABLE_WIDTH, flex: 1, paddingHorizontal: SCREEN_MARGIN },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  toolbar: { flexDirection: 'row', gap: 10 },
  backButton: { width: 52, height: 'auto', borderRadius: RADIUS.button },
  importButton: { flex: 1 },
}));
