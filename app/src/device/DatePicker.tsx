import DateTimePicker from '@react-native-community/datetimepicker';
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

  const toggle = () => {
    if (shownDate) return setShownDate(null);
    const date = value ? localNoon(value) : new Date();
    setShownDate(date);
    // The iOS calendar reports no tap on the day that it opens with.
    if (Platform.OS === 'ios') onChange(dayOf(date));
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
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={shownDate}
          onDismiss={() => setShownDate(null)}
          onValueChange={(_, date) => {
            setShownDate(null);
            onChange(dayOf(date));
          }}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: { ...dateFieldBox, justifyContent: 'center' },
  text: { fontSize: 16 },
});
