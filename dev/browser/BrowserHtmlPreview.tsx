import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import type { HtmlPreviewProps } from '../../src/types/nativeComponents';

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="width=(\d+)"/;

/** An iframe ignores the document's viewport tag, so this scales it to fit as a WebView does. */
export function BrowserHtmlPreview({ html, label }: HtmlPreviewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const viewportWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1]);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {layout !== null && layout.width > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          sandbox=""
          style={{
            position: 'absolute',
            width: viewportWidth,
            height: (layout.height * viewportWidth) / layout.width,
            border: 0,
            transform: `scale(${layout.width / viewportWidth})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
