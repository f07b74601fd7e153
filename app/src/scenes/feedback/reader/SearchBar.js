import { View } from "react-native";
import { MAX_QUERY_CHARS } from "@els/core/feedback/limits";
import { IconButton } from "@/components/Button";
import { Fill, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useWording } from "@/context/AppearanceContext";
import { COLUMN, GUTTER } from "@/theme/sizes";

export function SearchBar({ search, autoFocus }) {
  const { t } = useWording();
  const { query, setQuery, terms, hits, number, step } = search;
  const found = hits.length > 0;
  const counted = number ? t("reader.search.hit", { number, total: hits.length }) : t("reader.search.hits", { count: hits.length });

  return (
    <View role="search" style={[COLUMN, { gap: 4, paddingVertical: 8, paddingLeft: GUTTER, paddingRight: 4 }]}>
      <Row gap={0}>
        <Fill style={{ marginRight: 4 }}>
          <TextField
            hideLabel
            label={t("reader.search.field")}
            placeholder={t("reader.search.field")}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => step(1)}
            maxLength={MAX_QUERY_CHARS}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            blurOnSubmit={false}
          />
        </Fill>
        <IconButton icon="chevron-up" label={t("reader.search.previous")} disabled={!found} onPress={() => step(-1)} />
        <IconButton icon="chevron-down" label={t("reader.search.next")} disabled={!found} onPress={() => step(1)} />
      </Row>
      <Text role="status" aria-live="polite" variant="caption">
        {found ? counted : t(terms.length > 0 ? "reader.search.none" : "reader.search.idle")}
      </Text>
    </View>
  );
}
