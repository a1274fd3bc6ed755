import type { DatePickerProps } from '../../src/shared/device/DeviceServices';
import { colors, radius, spacing, typography } from '../../src/shared/theme';

const style = {
  padding: spacing.md,
  borderRadius: radius.input,
  border: `1px solid ${colors.primary}`,
  fontFamily: typography.body.fontFamily,
  fontSize: spacing.lg,
};

export function BrowserDatePicker(props: DatePickerProps) {
  const { label, value, maximumDate, onPick, onClose } = props;
  return (
    <input
      type="date"
      autoFocus
      aria-label={label}
      defaultValue={value}
      min="1900-01-01"
      max={maximumDate}
      onChange={({ target }) => {
        // While a year is being typed, the value is out of range.
        if (!target.value || !target.validity.valid) return;
        onPick(target.value);
        onClose();
      }}
      style={style}
    />
  );
}
