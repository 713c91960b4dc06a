import type { ReactElement } from "react";

export interface DateInputProps {
  label: string;
  /** A local calendar day, as YYYY-MM-DD. */
  value: string;
  onChange(day: string): void;
  testID: string;
}

/** The platform's own date picker. */
export function DateInput(props: DateInputProps): ReactElement;
