import type { ReactNode } from 'react';
import type { HtmlPreviewProps } from '../../src/types/nativeComponents';

export function BrowserHtmlPreview(_props: HtmlPreviewProps): ReactNode {
  return null;
}
