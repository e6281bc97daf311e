/** Dates are calendar days, such as 2027-01-06. */
export interface DatePickerProps {
  label: string;
  value: string | null;
  onChange: (date: string | null) => void;
  /** For the text and the border. */
  color: string;
}

export const dateFieldBox = {
  minHeight: 48,
  borderWidth: 1,
  borderRadius: 6,
  paddingLeft: 12,
  paddingRight: 12,
} as const;
