import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay, format, parseISO } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { colors } from '../../theme';
import { CALENDAR_DATE_FORMAT } from '../../utils/dates';
import type { DatePickerProps } from '../DeviceServices';

/** The picker shows the phone's own timezone, so dates go in and come out in that one. */
function getPickerProps({ value, maximumDate, onPick }: DatePickerProps) {
  return {
    mode: 'date' as const,
    // Noon, because some zones skip midnight when daylight saving time begins.
    value: parseISO(`${value}T12:00`),
    maximumDate: endOfDay(parseISO(`${maximumDate}T12:00`)),
    onValueChange: (_event: unknown, date: Date) => onPick(format(date, CALENDAR_DATE_FORMAT)),
  };
}

function AndroidDateDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    const pickerProps = getPickerProps(props);
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange(event, date) {
        pickerProps.onValueChange(event, date);
        props.onClose();
      },
      onDismiss: props.onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** Never closes itself: iOS reports a turn of the month or year wheel as it does a tap on a day. */
function IosCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      display="inline"
      themeVariant="light"
      accentColor={colors.primary}
      accessibilityLabel={props.label}
    />
  );
}

export const ExpoDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;
