import type { DatePickerProps } from '../../src/shared/device/DeviceServices';
import { colors, radius, spacing, typography } from '../../src/shared/theme';

const style = {
  padding: spacing.md,
  borderRadius: radius.input,
  border: `1px solid ${colors.primary}`,
  fontFamily: typography.body.fontFamily,
  fontSize: spacing.lg,
};

export function BrowserDatePicker({ label, value, maximumDate, onPick }: DatePickerProps) {
  return (
    <input
      type="date"
      autoFocus
      aria-label={label}
      defaultValue={value}
      min="1900-01-01"
      max={maximumDate}
      // While a year is being typed, the value is out of range.
      onChange={({ target }) => target.value && target.validity.valid && onPick(target.value)}
      style={style}
    />
  );
}
