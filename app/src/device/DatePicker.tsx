import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { dateFieldBox, type DatePickerProps } from './datePickerProps';

const localNoon = (day: string) => new Date(`${day}T12:00:00`);

const dayOf = (date: Date) =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');

/** A field that opens the system's calendar: a dialog on Android, and in place on iOS. */
export const DatePicker = ({
  label,
  value,
  onChange,
  color,
}: DatePickerProps) => {
  const [shownDate, setShownDate] = useState<Date | null>(null);
  const text = value
    ? localNoon(value).toLocaleDateString(undefined, { dateStyle: 'medium' })
    : 'Any date';

  const pick = (_: unknown, date: Date) => {
    setShownDate(null);
    onChange(dayOf(date));
  };

  const toggle = () => {
    const date = value ? localNoon(value) : new Date();
    // As a component, Android's dialog would jump back to `value` on every render.
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({ value: date, onValueChange: pick });
    if (shownDate) return setShownDate(null);
    setShownDate(date);
    // The iOS calendar reports no tap on the day that it opens with.
    onChange(dayOf(date));
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={toggle}
        style={({ pressed }) => [
          styles.field,
          { borderColor: color, opacity: pressed ? 0.6 : 1 },
        ]}
      >
        <Text style={[styles.text, { color }]}>{text}</Text>
      </Pressable>
      {shownDate && (
        <DateTimePicker
          display="inline"
          value={shownDate}
          onValueChange={pick}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: { ...dateFieldBox, justifyContent: 'center' },
  text: { fontSize: 16 },
});
