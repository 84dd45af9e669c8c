import { LIMITS } from '@countdown/core';
import { type CSSProperties, type ReactNode, type SyntheticEvent, useState } from 'react';
import FieldFrame from '../components/FieldFrame';
import { colors, size, type } from '../lib/theme';
import type { DateFieldProps } from './dateFieldProps';

/** A browser reports 30 February, or half a date, as empty, which would pass for no birth date. */
const UNREADABLE = 'unreadable';

const YEARS = { min: `${LIMITS.firstYear}-01-01`, max: `${LIMITS.lastYear}-12-31` };

/** The browser's own inputs, whose values are already text with no zone. */
export default function DateField({
  kind,
  value,
  onChange,
  label,
  hint,
  error,
}: DateFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const inputType = kind === 'time' ? 'time' : 'date';
  const unreadable = value === UNREADABLE;
  const read = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void => {
    const typed = input.validity.badInput ? UNREADABLE : input.value;
    if (typed !== value) {
      onChange(typed);
    }
  };
  return (
    <FieldFrame
      {...{ label, hint, focused }}
      error={error && unreadable ? `Enter a whole ${inputType} that exists.` : error}>
      <input
        type={inputType}
        {...(inputType === 'date' && YEARS)}
        aria-label={label}
        aria-invalid={!!error}
        value={unreadable ? '' : value}
        onChange={read}
        onKeyUp={read}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          read(event);
        }}
        style={{ ...inputStyle, color: value ? colors.text : colors.quiet }}
      />
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: size.control - 2,
  padding: 0,
  border: 0,
  // The frame shows focus.
  outline: 0,
  background: 'none',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: type.body.fontSize,
};
