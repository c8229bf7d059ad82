import { fromPickerDate, toPickerDates } from '../../adapters/dateTimePicker/pickerDates';

describe('picker dates', () => {
  it.each([
    { mode: 'date', value: '2026-03-29' },
    { mode: 'time', value: '02:30' },
  ])('converts the $mode $value to the picker and back', (props) => {
    expect(fromPickerDate(toPickerDates(props).value, props)).toBe(props.value);
  });

  it('limits a picked date to maximumDate', () => {
    const props = { mode: 'date', maximumDate: '2026-06-30' };

    expect(fromPickerDate(new Date('2026-07-01T12:00:00Z'), props)).toBe('2026-06-30');
  });
});
