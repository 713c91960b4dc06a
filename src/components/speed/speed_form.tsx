import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { lightHaptic } from "@/api/haptics";
import { newId } from "@/api/ids";
import { Button } from "@/components/ui/buttons";
import { DateField } from "@/components/ui/date_field";
import { FormField } from "@/components/ui/form_field";
import { Card, Column, Row } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import { LIMITS } from "@/core/limits";
import { MPH, logSpeed, metresPerSecond, speedForm } from "@/core/speed/speed_form";
import { readTypedNumber } from "@/core/text/typed_number";
import { useToday } from "@/hooks/use_today";
import { formatFigure } from "@/i18n/formats";
import { commit, currentNotebook } from "@/stores/notebook/notebook_store";
import { toastWhenSaved } from "@/stores/ui/toast_store";

export function SpeedForm({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, handleSubmit, reset, setValue } = useForm({
    defaultValues: { mph: "", date: today, note: "" },
    resolver: zodResolver(speedForm),
  });
  useEffect(() => setValue("date", today), [setValue, today]);
  const mph = readTypedNumber(useWatch({ control, name: "mph" }), MPH);

  const save = handleSubmit((values) => {
    void commit(logSpeed(currentNotebook(), newId(), clubId, values));
    lightHaptic();
    toastWhenSaved(t("common.saved"));
    Keyboard.dismiss();
    reset({ mph: "", date: values.date, note: "" });
  });
  return (
    <Card padding={14} gap={10}>
      <FormField
        control={control}
        name="mph"
        variant="title"
        label={t("speed.mph")}
        testID="speed-mph"
        inputMode="decimal"
      >
        <Text variant="callout" color="muted">
          {mph === null
            ? t("speed.metresHint")
            : t("speed.metres", {
                mph: formatFigure(mph, 1),
                metres: formatFigure(metresPerSecond(mph), 1),
              })}
        </Text>
      </FormField>
      <Row gap={10} flexWrap="wrap" alignItems="flex-start">
        <Column flexGrow={1} flexShrink={1}>
          <DateField control={control} name="date" testID="speed-date" />
        </Column>
        <Column flexGrow={1} flexBasis={130}>
          <FormField
            control={control}
            name="note"
            label={t("speed.note")}
            limit={LIMITS.speedNote}
            testID="speed-note"
          />
        </Column>
      </Row>
      <Button label={t("common.save")} testID="speed-save" onPress={() => void save()} />
    </Card>
  );
}
