import { Platform } from 'react-native';
import type { NativeComponents } from '../types/nativeComponents';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { WebViewPreview } from './WebViewPreview';

export function createNativeComponents(): NativeComponents {
  const isAndroid = Platform.OS === 'android';
  return {
    DateTimePicker: isAndroid ? AndroidDateTimePicker : IosDateTimePicker,
    dateTimePickerPresentation: isAndroid ? 'dialog' : 'inline',
    HtmlPreview: WebViewPreview,
  };
}
