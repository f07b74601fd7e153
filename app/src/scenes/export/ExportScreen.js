import dayjs from "dayjs";
import { useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { DateTimeField } from "@/components/DateTimeField";
import { Field } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { RowGroup, SwitchRow } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Segmented } from "@/components/Segmented";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { addDays, dateOf } from "@/entities/calendar";
import { useStore } from "@/hooks/useStore";
import { ExportedFiles } from "./ExportedFiles";

const FORMATS = ["csv", "json"].map((value) => ({ value, label: value.toUpperCase() }));

function Progress() {
  const { t } = useWording();
  return <Text center>{t("export.progress", useStore(useServices().exporter.progress))}</Text>;
}

export function ExportScreen() {
  const { t } = useWording();
  const { clock, exporter } = useServices();
  const { status, outputs } = useStore(exporter);
  const [request, setRequest] = useState(() => {
    const today = dateOf(clock.now());
    return { firstDate: addDays(today, -6), lastDate: today, format: "csv", include: { samples: true, mood: true, sessions: true } };
  });
  // A changed choice or leaving the screen ends the export.
  useEffect(() => exporter.cancel, [exporter, request]);

  const change = (changes) => setRequest({ ...request, ...changes });
  const dateField = (name) => ({
    label: t(`export.${name}`),
    value: dayjs(request[name]).valueOf(),
    onChange: (ts) => change({ [name]: dateOf(ts) }),
  });
  const isReversed = request.lastDate < request.firstDate;
  const canStart = !isReversed && Object.values(request.include).includes(true);

  if (status === "done" && outputs.length > 0) {
    return (
      <Screen title={t("export.title")} footer={<Button kind="outlined" label={t("export.again")} onPress={exporter.cancel} />}>
        <ExportedFiles outputs={outputs} />
      </Screen>
    );
  }

  const footer = (
    <>
      {status === "running" && <Progress />}
      {status === "failed" && <Notice tone="error" text={t("export.failed")} />}
      {status === "done" && <Notice text={t("export.empty")} />}
      {status === "running" ? (
        <Button kind="outlined" label={t("common.cancel")} onPress={exporter.cancel} />
      ) : (
        <Button label={t("export.start")} disabled={!canStart} onPress={() => exporter.start(request)} />
      )}
    </>
  );

  return (
    <Screen title={t("export.title")} footer={footer}>
      <DateTimeField dateOnly {...dateField("firstDate")} />
      <DateTimeField dateOnly {...dateField("lastDate")} error={isReversed ? t("export.reversed") : undefined} />
      <Field label={t("export.format")} hint={t(`export.formatHints.${request.format}`)}>
        <Segmented label={t("export.format")} options={FORMATS} value={request.format} onChange={(format) => change({ format })} />
      </Field>
      <RowGroup title={t("export.include")}>
        {Object.entries(request.include).map(([table, value]) => (
          <SwitchRow
            key={table}
            title={t(`export.tables.${table}`)}
            value={value}
            onChange={(on) => change({ include: { ...request.include, [table]: on } })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
