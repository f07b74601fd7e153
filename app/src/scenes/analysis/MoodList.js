import { useNavigation } from "@react-navigation/native";
import { MoodFace } from "@/components/MoodFace";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Text } from "@/components/Text";
import { useWording } from "@/context/AppearanceContext";
import { SyncTag } from "./SyncTag";

export function MoodList({ moods }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  if (moods.length === 0) return null;

  return (
    <RowGroup title={t("analysis.moods")}>
      {moods.map((mood) => (
        <LinkRow
          key={mood.id}
          leading={<MoodFace valence={mood.valence} />}
          title={`${format.time(mood.ts)} · ${t(`mood.valence.levels.${mood.valence}`)}`}
          description={[`arousal.levels.${mood.arousal}`, `activityNames.${mood.activity}`, `placeNames.${mood.place}`]
            .map((key) => t(`mood.${key}`))
            .join(" · ")}
          onPress={() => navigation.navigate("MoodEntry", { moodId: mood.id })}
          details={
            <>
              {mood.note ? (
                <Text variant="secondary" color="onSurface">
                  {mood.note}
                </Text>
              ) : null}
              <SyncTag state={mood.syncState} style={{ alignSelf: "flex-start", marginTop: 4 }} />
            </>
          }
        />
      ))}
    </RowGroup>
  );
}
