import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";
import { useServices } from "@/context/ServicesContext";
import { alignStress, recordingSpanOf } from "@/entities/lectureStress";
import { useStored } from "@/hooks/useStored";

/** `stress` is the student's own recording along a lecture (see alignStress), or null. Only the phone's journal is read. */
export function useMyStress({ item, role, passages, line, shiftMs }) {
  const { environment, journal } = useServices();
  const applies = environment.canRecord && role === "student" && line.timed && item.startsAt !== null;
  const startTs = Date.parse(item.startsAt);
  const { from, to, columns } = recordingSpanOf(line, startTs);
  const read = () => journal.stressBetween(from, to, columns);
  const { data, isLoading } = useStored(["sessions", "mood"], ["stressBetween", from, to], read, {
    enabled: applies,
    placeholderData: keepPreviousData,
  });

  const stress = useMemo(() => {
    if (!applies || !data) return null;
    const aligned = alignStress(passages, line, data, startTs + shiftMs);
    // Shifted past the recording it stays, or there would be no way to shift back.
    return aligned.curve.length > 0 || (shiftMs !== 0 && data.curve.length > 0) ? aligned : null;
  }, [applies, data, passages, line, startTs, shiftMs]);
  return { stress, isPending: isLoading, lacksRecording: applies && !stress };
}
