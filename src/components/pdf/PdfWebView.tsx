import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useStore } from 'zustand';
import { type MountedPdfPage, mountedPdfPage } from '../../services/pdf/mountedPdfPage';

const PAGE_URL = 'about:blank';
/** The WebView hands a URL outside this list to the system browser, so all are refused here. */
const ALL_ORIGINS = ['*'];

function HiddenPage({ html, events }: Omit<MountedPdfPage, 'key'>): ReactElement {
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: PAGE_URL }), [html]);
  return (
    <View style={styles.container} pointerEvents="none" aria-hidden>
      <WebView
        ref={webView}
        source={source}
        incognito
        cacheEnabled={false}
        domStorageEnabled={false}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
        onLoad={() => events.onLoad((message) => webView.current?.postMessage(message))}
        onMessage={({ nativeEvent }) => events.onMessage(nativeEvent.data)}
        onError={events.onTerminate}
        onRenderProcessGone={events.onTerminate}
        onContentProcessDidTerminate={events.onTerminate}
      />
    </View>
  );
}

/** Hosts the phone's PDF rasterizer. It renders nothing until a PDF is opened. */
export function PdfWebView(): ReactElement | null {
  const { page } = useStore(mountedPdfPage);
  return page && <HiddenPage key={page.key} html={page.html} events={page.events} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
