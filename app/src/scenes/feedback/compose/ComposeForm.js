import { useCallback, useRef, useState } from "react";
import { Button } from "@/components/Button";
import { ColumnList } from "@/components/ColumnList";
import { HeaderAction } from "@/components/Header";
import { Notice } from "@/components/Notice";
import { OfflineNotice } from "@/components/OfflineNotice";
import { Screen } from "@/components/Screen";
import { UndoBar } from "@/components/UndoBar";
import { useWording } from "@/context/AppearanceContext";
import { usePrompts } from "@/context/PromptContext";
import { useServices } from "@/context/ServicesContext";
import { withCorrection, withoutPassage } from "@/entities/passageEdits";
import { useAction } from "@/hooks/useAction";
import { useFeedback } from "@/hooks/useFeedback";
import { useTicking } from "@/hooks/useTicking";
import { ImportSection } from "./ImportSection";
import { PassageCard } from "./PassageCard";
import { PassageSheet } from "./PassageSheet";
import { PreviewTools } from "./PreviewTools";
import { SubmissionBrief } from "./SubmissionBrief";
import { TextFields } from "./TextFields";
import { DueLine } from "./TimeFields";
import { useComposition } from "./useComposition";
import { useFoundPassages } from "./useFoundPassages";
import { useImport } from "./useImport";
import { useReveal } from "./useReveal";
import { useSending } from "./useSending";

const NONE = [];

/** The passages that the item has, or undefined while they aren't on the phone. An older copy would undo a later correction. */
function usePostedPassages(courseId, item) {
  const hasSome = item?.passageCount > 0;
  const query = useFeedback("passages", [courseId, item?.id], { enabled: hasSome, structuralSharing: false });
  return { query, passages: !hasSome ? NONE : query.data?.outdated ? undefined : query.data?.passages };
}

export function ComposeForm({ title, place, item, keys, draft }) {
  const { courseId, kind } = place;
  const { t } = useWording();
  const { confirm } = usePrompts();
  const now = useTicking(useServices().clock.now, 5000);
  const list = useRef(null);
  const [correcting, setCorrecting] = useState(null);

  const composition = useComposition({ place, keys, item, draft });
  const posted = usePostedPassages(courseId, item);
  const passages = composition.passages ?? posted.passages;
  const finder = useFoundPassages(passages ?? NONE);
  const reveal = useReveal(list);
  const importer = useImport(composition, passages, () => {
    finder.setQuery("");
    reveal.request();
  });

  function onProblems({ passages: atFault }) {
    if (atFault?.index === undefined) list.current.scrollToOffset({ offset: 0 });
    else setCorrecting(passages[atFault.index]);
  }
  const sending = useSending({ place, item, keys, composition, passages, importing: Boolean(importer.busy), now, onProblems });

  const [discard] = useAction(async () => {
    const question = { title: t("compose.discard.title"), body: t("compose.discard.body"), confirmLabel: t("common.discard.confirm") };
    if (await confirm({ ...question, destructive: true })) await composition.discard();
  });

  const header = (
    <>
      <OfflineNotice />
      {sending.asNew && <Notice tone="warning" text={t("compose.editClosed")} />}
      {kind === "submission" && <SubmissionBrief place={place} edited={sending.isEdit ? item : null} now={now} />}
      <TextFields kind={kind} composition={composition} importer={importer} sending={sending} now={now} hasPassages={passages?.length > 0} />
      {kind !== "assignment" && <ImportSection kind={kind} composition={composition} importer={importer} passages={passages} query={posted.query} />}
      {passages?.length > 0 && (
        <PreviewTools
          key={reveal.key}
          onLayout={reveal.onLayout}
          passages={passages}
          finder={finder}
          problem={sending.problems.passages}
          onChange={composition.setPassages}
        />
      )}
    </>
  );

  const sendLabel = sending.isEdit ? "common.save" : kind === "submission" ? "compose.submit" : "compose.post";
  const footer = (
    <>
      {composition.unsaved && <Notice tone="error" text={t("compose.draftFailed")} />}
      {composition.lastStep && <UndoBar text={t(`compose.steps.${composition.lastStep.what}`)} onUndo={composition.undo} />}
      {kind === "assignment" && <DueLine fields={composition.fields} />}
      <Button label={t(sendLabel)} busy={sending.busy} disabled={!sending.ready} onPress={sending.send} />
    </>
  );

  // Stable while the passages are, so that typing in the form draws no card again.
  const { setPassages } = composition;
  const remove = useCallback((passage) => setPassages("removed", withoutPassage(passages, passage.id)), [setPassages, passages]);
  const correct = (change) => setPassages("corrected", withCorrection(passages, correcting.id, change));
  const actions = composition.touched && <HeaderAction iconOnly icon="trash-can-outline" label={t("compose.discard.action")} onPress={discard} />;

  return (
    <Screen title={title} scroll={false} actions={actions} footer={footer}>
      <ColumnList
        ref={list}
        header={header}
        data={finder.found}
        initialNumToRender={4}
        keyExtractor={({ passage }) => passage.id}
        renderItem={({ item: found }) => <PassageCard {...found} terms={finder.terms} onCorrect={setCorrecting} onRemove={remove} />}
      />
      {correcting && <PassageSheet passage={correcting} onSave={correct} onClose={() => setCorrecting(null)} />}
    </Screen>
  );
}
