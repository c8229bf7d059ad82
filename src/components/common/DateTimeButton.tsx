import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { DateTimePickerProps } from '../../types/nativeComponents';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { getInputStyle } from './inputStyle';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface DateTimeButtonProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'label' | 'maximumDate' | 'onChange'
> {
  hasError?: boolean;
}

/** Shows a date or a time of day, and opens the platform's picker for it. */
export function DateTimeButton({
  mode,
  value,
  label,
  maximumDate,
  hasError,
  onChange,
}: DateTimeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { language } = useSettings();
  const { components, device } = useDependencies();
  const { formatDate, formatTimeOfDay } = useFormatter();
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const formattedValue = mode === 'date' ? formatDate(value) : formatTimeOfDay(value);

  function closePicker(): void {
    setPickerValue(null);
  }

  function confirmValue(pickedValue: string): void {
    closePicker();
    if (pickedValue !== value) {
      onChange(pickedValue);
    }
  }

  function renderPicker(currentValue: string): ReactNode {
    const isDialog = components.dateTimePickerPresentation === 'dialog';
    const picker = (
      <components.DateTimePicker
        mode={mode}
        label={label}
        value={currentValue}
        maximumDate={maximumDate}
        language={language}
        uses24HourClock={device.getLocale().uses24HourClock}
        colorScheme={colorScheme}
        onChange={isDialog ? confirmValue : setPickerValue}
        onDismiss={closePicker}
      />
    );
    return isDialog ? (
      picker
    ) : (
      <Dialog title={label} onClose={closePicker}>
        {picker}
        <Button label={t('common.done')} onPress={() => confirmValue(currentValue)} />
      </Dialog>
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('format.labelValue', { label, value: formattedValue })}
        onPress={() => setPickerValue(value)}
        style={[getInputStyle(colors, hasError), styles.button]}
      >
        <Row>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} />
          <AppText>{formattedValue}</AppText>
        </Row>
      </Touchable>
      {pickerValue !== null && renderPicker(pickerValue)}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
