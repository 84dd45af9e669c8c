import type { FieldLabels } from '../components/FieldFrame';

export interface DateFieldProps extends FieldLabels {
  /** A birthday is a date that is usually years back, and may be left empty. */
  kind: 'date' | 'birthday' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty until chosen. */
  value: string;
  onChange: (value: string) => void;
  /** Where the phone's picker opens while the value is empty. Today, unless given. */
  opensAt?: string;
}
