import { useColorScheme } from 'react-native';
import { dateFieldBox, type DatePickerProps } from './datePickerProps';

export const DatePicker = ({
  label,
  value,
  onChange,
  color,
}: DatePickerProps) => (
  <input
    type="date"
    aria-label={label}
    value={value ?? ''}
    onChange={({ target }) => onChange(target.value || null)}
    style={{
      ...dateFieldBox,
      boxSizing: 'border-box',
      borderStyle: 'solid',
      borderColor: color,
      color,
      colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light',
      background: 'none',
      font: '16px system-ui, sans-serif',
    }}
  />
);
