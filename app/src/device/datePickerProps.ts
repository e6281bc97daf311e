import { radius, TOUCH_TARGET } from '../theme/metrics';

/** Dates are calendar days, such as 2027-01-06. */
export interface DatePickerProps {
  label: string;
  value: string | null;
  onChange: (date: string | null) => void;
  /** For the text and the border. */
  color: string;
}

export const dateFieldBox = {
  minHeight: TOUCH_TARGET,
  borderWidth: 1,
  borderRadius: radius.control,
  paddingLeft: 12,
  paddingRight: 12,
} as const;
