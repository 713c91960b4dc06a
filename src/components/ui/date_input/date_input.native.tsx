import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/ui/buttons";
import { Row } from "@/components/ui/stacks";
import { localDay, noonOf } from "@/core/time";
import { formatDate } from "@/i18n/formats";
import { useLanguage } from "@/i18n/i18n";
import { TOUCH_TARGET } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";

import type { DateInputProps } from "./date_input";

export function DateInput({ label, value, onChange, testID }: DateInputProps): ReactElement {
  const language = useLanguage();
  const { accent } = usePalette();
  const picker = {
    mode: "date",
    value: noonOf(value),
    onValueChange: (_event: unknown, date: Date) => onChange(localDay(date)),
  } as const;
  const day = formatDate(picker.value, "day", language);
  return (
    <Row minHeight={TOUCH_TARGET}>
      {Platform.OS === "ios" ? (
        <DateTimePicker
          {...picker}
          display="compact"
          locale={language}
          accentColor={accent}
          accessibilityLabel={label}
          testID={testID}
        />
      ) : (
        <Button
          look="secondary"
          icon="calendar"
          label={day}
          aria-label={`${label}, ${day}`}
          testID={testID}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </Row>
  );
}
