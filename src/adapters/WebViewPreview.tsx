import type { ReactNode } from 'react';
import type { HtmlPreviewProps } from '../types/nativeComponents';

export function WebViewPreview(_props: HtmlPreviewProps): ReactNode {
  return null;
}
