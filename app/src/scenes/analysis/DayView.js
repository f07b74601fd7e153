import { useNavigation } from "@react-navigation/native";
import { Loaded } from "@/components/Loaded";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { useServices } from "@/context/ServicesContext";
import { useStored } from "@/hooks/useStored";
import { DayChart } from "./DayChart";
import { Figures } from "./Figures";
import { MoodList } from "./MoodList";
import { NoData } from "./NoData";
import { sessionSpan, SessionTags } from "./SessionTags";

function SessionList({ sessions }) {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  if (sessions.length === 0) return null;

  return (
    <RowGroup title={t("analysis.sessions")}>
      {sessions.map((session) => (
        <LinkRow
          key={session.id}
          icon="pulse"
          title={sessionSpan(wording, session)}
          description={`${format.duration(session.recordedMinutes)} · ${t("analysis.meanStress")} ${format.number(session.meanStress)}`}
          onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
          details={
            <Stack gap={6} style={{ marginTop: 4 }}>
              {session.note ? (
                <Text variant="secondary" color="onSurface" numberOfLines={2}>
                  {session.note}
                </Text>
              ) : null}
              <SessionTags session={session} />
            </Stack>
          }
        />
      ))}
    </RowGroup>
  );
}

export function DayView({ date }) {
  const { t } = useWording();
  const { journal } = useServices();
  const query = useStored(["sessions", "mood"], ["day", date], () => journal.day(date));

  return (
    <Loaded query={query}>
      {(day) =>
        day.sessions.length + day.moods.length === 0 ? (
          <NoData />
        ) : (
          <>
            <Figures {...day} />
            <DayChart day={day} />
            <SessionList sessions={day.sessions} />
            <MoodList moods={day.moods} />
            <Text variant="caption">{t("charts.disclaimer")}</Text>
          </>
        )
      }
    </Loaded>
  );
}
