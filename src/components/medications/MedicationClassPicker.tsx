import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { MEDICATION_CLASSES, type MedicationClass } from '../../types/medication';
import { Field } from '../common/Field';
import { getInputStyle } from '../common/inputStyle';

interface MedicationClassPickerProps {
  /** Defaults to "Class". */
  label?: string;
  /** Null until the user chooses: a preselected class would distort the overuse counts. */
  value: MedicationClass | null;
  error?: string;
  onChange(value: MedicationClass): void;
}

export function MedicationClassPicker({
  label,
  value,
  error,
  onChange,
}: MedicationClassPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldLabel = label ?? t('medicationSearch.class');

  return (
    <Field label={fieldLabel} error={error}>
      <View style={[getInputStyle(colors, Boolean(error)), styles.box]}>
        <Picker<MedicationClass | ''>
          accessibilityLabel={fieldLabel}
          selectedValue={value ?? ''}
          onValueChange={(selectedValue) => selectedValue !== '' && onChange(selectedValue)}
          dropdownIconColor={colors.text}
          itemStyle={[styles.item, { color: colors.text }]}
          style={[
            styles.picker,
            styles.item,
            { color: colors.text, backgroundColor: colors.surface },
          ]}
        >
          {value === null && <Picker.Item value="" label={t('medicationSearch.chooseClass')} />}
          {MEDICATION_CLASSES.map((medicationClass) => (
            <Picker.Item
              key={medicationClass}
              value={medicationClass}
              label={t(`catalog.medicationClasses.${medicationClass}`)}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 0, justifyContent: 'center' },
  picker: { minHeight: MIN_TOUCH_TARGET, borderWidth: 0 },
  item: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: TEXT_STYLES.body.fontSize },
});
