import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { toggleNight } from "~/stores/settings";
import { SPACE, useAppTheme } from "~/theme";

function Header({ title, tone, home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, tones, name } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  const color = tones[tone]?.onFill ?? colors.onHeader;
  const night = name === "night";
  const goBack = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace("Map");

  return (
    <View
      style={{
        backgroundColor: tones[tone]?.fill ?? colors.header,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View style={[styles.bar, home && styles.home]}>
        {!home && (
          <IconButton
            testID="header-back"
            icon="arrow-left"
            label={t("back")}
            color={color}
            onPress={goBack}
          />
        )}
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          maxScale={1.15}
          numberOfLines={2}
          color={color}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          testID="header-night"
          icon={night ? "white-balance-sunny" : "weather-night"}
          label={t(night ? "leaveNight" : "enterNight")}
          color={color}
          onPress={toggleNight}
        />
        {home && (
          <IconButton
            testID="map-menu"
            icon="menu"
            label={t("menu.title")}
            color={color}
            onPress={() => navigation.navigate("Menu")}
          />
        )}
      </View>
    </View>
  );
}

export default memo(Header);

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: SPACE.xs,
  },
  home: { paddingLeft: SPACE.m },
  title: { flex: 1, paddingVertical: SPACE.xs },
});
