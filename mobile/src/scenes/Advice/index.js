import { useTranslation } from "react-i18next";

import { ADVICE_GROUPS } from "#core/advice/index.js";
import Row from "~/components/Row";
import Section from "~/components/Section";
import Screen from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import { useArticles } from "~/stores/advice";

const ICONS = { damage: "clipboard-check-outline", gale: "weather-windy" };

/** The articles by group. The `group` asked for comes first. */
export default function Advice({ route: { params } }) {
  const { t, i18n } = useTranslation("customers");
  const goTo = useGoTo();
  const articles = useArticles();
  const isAsked = (group) => Number(group === params?.group);
  const groups = [...ADVICE_GROUPS].sort((a, b) => isAsked(b) - isAsked(a));

  return (
    <Screen>
      {groups.map((group) => (
        <Section key={group} title={t(`advice.${group}`)}>
          {articles
            .filter((article) => article.group === group)
            .map(({ id, titles }) => (
              <Row
                key={id}
                testID={`advice-${id}`}
                icon={ICONS[group]}
                title={titles[i18n.language]}
                onPress={() => goTo("Article", { id })}
              />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
