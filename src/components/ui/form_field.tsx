import type { ReactElement, ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  get,
  useController,
  useFormState,
  useWatch,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { lengthNearLimit } from "@/core/text/length";
import { describeProblem } from "@/i18n/formats";

import { Counter } from "./counter";
import { Input, type InputProps } from "./input";
import { Notice } from "./notice";
import { Column } from "./stacks";
import { Text } from "./text";

export interface FieldPlace<Fields extends FieldValues, Values> {
  control: Control<Fields, unknown, Values>;
  name: FieldPathByValue<Fields, string>;
}

export function FieldProblem<Fields extends FieldValues, Values>({
  control,
  name,
}: FieldPlace<Fields, Values>): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name });
  const error: { message?: string } | undefined = get(errors, name);
  const message = describeProblem(error?.message, t);
  return message ? <Notice message={message} /> : null;
}

/** Gives the input back exactly what it reported, so nothing is ever written while typing. */
export function FormInput<Fields extends FieldValues, Values>({
  control,
  name,
  ...props
}: FieldPlace<Fields, Values> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      invalid={fieldState.invalid}
      {...props}
    />
  );
}

export function FieldCounter<Fields extends FieldValues, Values>({
  control,
  name,
  limit,
}: FieldPlace<Fields, Values> & { limit: number }): ReactElement {
  const length = useWatch({
    control,
    name,
    compute: (text: string) => lengthNearLimit(text, limit),
  });
  return <Counter length={length} limit={limit} />;
}

export function Labelled({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={4}>
      <Text variant="callout" color="muted" bold aria-hidden>
        {label}
      </Text>
      {children}
    </Column>
  );
}

export function FormField<Fields extends FieldValues, Values>({
  limit,
  children,
  ...props
}: FieldPlace<Fields, Values> & InputProps & { limit?: number }): ReactElement {
  const { control, name, label } = props;
  return (
    <Labelled label={label}>
      <FormInput {...props} />
      {limit !== undefined && <FieldCounter control={control} name={name} limit={limit} />}
      <FieldProblem control={control} name={name} />
      {children}
    </Labelled>
  );
}
