import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../types/nativeComponents';

/** An Android WebView cannot show a PDF, so both platforms preview the HTML that is printed. */
export function WebViewPreview({ html, label, onError }: HtmlPreviewProps): ReactNode {
  const reportProcessExit = (): void => onError(new Error('the WebView renderer process exited'));

  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      // The library requires this value with `source.html`. The report holds no link.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      textZoom={100}
      onError={({ nativeEvent }) => onError(new Error(nativeEvent.description))}
      onContentProcessDidTerminate={reportProcessExit}
      onRenderProcessGone={reportProcessExit}
    />
  );
}
