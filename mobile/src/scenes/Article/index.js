import { useTranslation } from "react-i18next";
import Markdown from "react-native-markdown-display";

import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import { useArticles } from "~/stores/advice";
import { FONTS, RADIUS, SPACE, themedStyles } from "~/theme";

const HEADINGS = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);

const findIn = (parents, types) =>
  parents.find((parent) => types.includes(parent.type));

// The article's title is the screen's second level, so `#` and `##` both come just under it.
function headingIn(parents) {
  const heading = findIn(parents, HEADINGS);
  if (!heading) return null;
  const depth = Math.max(HEADINGS.indexOf(heading.type), 1);
  return {
    variant: depth === 1 ? "heading" : "strong",
    level: Math.min(depth + 2, 6),
  };
}

const words = (node, _children, parents) => (
  <Text
    key={node.key}
    variant={headingIn(parents)?.variant}
    weight={findIn(parents, ["strong", "th"]) && "bold"}
  >
    {node.content}
  </Text>
);

const codeBlock = (node, _children, _parents, styles) => (
  <Text key={node.key} style={styles.code}>
    {node.content.trimEnd()}
  </Text>
);

// All words go through our Text, for the theme's font, colour and text size.
const RULES = {
  text: words,
  code_inline: words,
  code_block: codeBlock,
  fence: codeBlock,
  textgroup(node, children, parents) {
    const heading = headingIn(parents);
    return heading ? (
      <Text
        key={node.key}
        variant={heading.variant}
        role="heading"
        aria-level={heading.level}
      >
        {children}
      </Text>
    ) : (
      <Text key={node.key}>{children}</Text>
    );
  },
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
  const heading = { marginTop: SPACE.l, marginBottom: SPACE.xs };
  return {
    ...Object.fromEntries(HEADINGS.map((type) => [type, heading])),
    paragraph: { marginTop: SPACE.xs, marginBottom: SPACE.s },
    list_item: { marginVertical: SPACE.xs },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    strong: { fontWeight: "normal" },
    code: {
      marginVertical: SPACE.xs,
      padding: SPACE.m,
      borderRadius: RADIUS / 2,
      backgroundColor: tones.neutral.soft,
    },
    hr: { marginVertical: SPACE.m, backgroundColor: colors.outline },
    table: { marginVertical: SPACE.s, borderColor: colors.outline },
    tr: { borderColor: colors.outline },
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
