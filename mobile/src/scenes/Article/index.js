import { useTranslation } from "react-i18next";
import Markdown from "react-native-markdown-display";

import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import { useArticles } from "~/stores/advice";
import { FONTS, RADIUS, SPACE, themedStyles } from "~/theme";

const isIn = (parents, type) => parents.some((parent) => parent.type === type);
const weightIn = (parents) => (isIn(parents, "strong") ? "bold" : undefined);

// All words go through our Text, for the theme's font, colour and text size.
const RULES = {
  text: (node, _children, parents) => (
    <Text
      key={node.key}
      variant={isIn(parents, "heading2") ? "heading" : "body"}
      weight={weightIn(parents)}
    >
      {node.content}
    </Text>
  ),
  textgroup: (node, children, parents) =>
    isIn(parents, "heading2") ? (
      <Text key={node.key} variant="heading" role="heading" aria-level={3}>
        {children}
      </Text>
    ) : (
      <Text key={node.key}>{children}</Text>
    ),
};

export default function Article({ route: { params } }) {
  const { t, i18n } = useTranslation("customers");
  const styles = useStyles();
  const article = useArticles().find(({ id }) => id === params.id);

  return (
    <Screen testID="article">
      {article ? (
        <Card>
          <Text variant="title" role="heading" aria-level={2}>
            {article.titles[i18n.language]}
          </Text>
          <Markdown style={styles} rules={RULES}>
            {article.bodies[i18n.language]}
          </Markdown>
        </Card>
      ) : (
        <EmptyState icon="file-question-outline" title={t("advice.missing")} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, tones }) => {
  const marker = {
    marginLeft: 0,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 22,
  };
  return {
    heading2: { marginTop: SPACE.l, marginBottom: SPACE.xs },
    paragraph: { marginTop: SPACE.xs, marginBottom: SPACE.s },
    list_item: { marginVertical: SPACE.xs },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    strong: { fontWeight: "normal" },
    blockquote: {
      marginLeft: 0,
      marginTop: SPACE.m,
      paddingHorizontal: SPACE.m,
      borderRadius: RADIUS / 2,
      borderColor: tones.warning.edge,
      backgroundColor: tones.warning.soft,
    },
  };
});
