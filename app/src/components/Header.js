import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors, useWording } from "@/context/AppearanceContext";
import { COLUMN, GUTTER } from "@/theme/sizes";
import { Button, IconButton } from "./Button";
import { Fill, Row } from "./Stack";
import { Text } from "./Text";

/** The teal band. `children` go below its title. */
export function Header({ title, onBack, actions, children }) {
  const { t } = useWording();
  const band = { paddingTop: useSafeAreaInsets().top, backgroundColor: useColors().band };

  return (
    <View role="banner" style={band}>
      <Row gap={4} style={[COLUMN, { minHeight: 60, paddingVertical: 8, paddingLeft: onBack ? 4 : GUTTER, paddingRight: 12 }]}>
        {onBack ? <IconButton icon="arrow-left" color="onBand" label={t("common.back")} onPress={onBack} /> : null}
        <Fill>
          <Text variant={onBack ? "section" : "title"} aria-level={1} color="onBand" numberOfLines={2}>
            {title}
          </Text>
        </Fill>
        {actions}
      </Row>
      {children ? <View style={[COLUMN, { paddingHorizontal: GUTTER, paddingBottom: GUTTER }]}>{children}</View> : null}
    </View>
  );
}

/** A pill in the header. With `iconOnly` its label is for screen readers alone. */
export function HeaderAction({ iconOnly, ...button }) {
  return iconOnly ? (
    <IconButton color="onBand" {...button} />
  ) : (
    <Button compact kind="outlined" tone="onBand" style={{ maxWidth: "55%" }} {...button} />
  );
}
