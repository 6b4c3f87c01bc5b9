import { memo } from "react";
import { useTranslation } from "react-i18next";

import {
  formatAge,
  formatBearing,
  formatLength,
  unbroken,
} from "#core/format/index.js";
import { helmOrder } from "#core/mob/guidance.js";
import { situation, TURN_WARNING_S, wayToStop } from "#core/mob/voice.js";
import Button from "~/components/Button";
import Text from "~/components/Text";
import useGoTo from "~/hooks/useGoTo";
import { confirmStopped, nextStep } from "~/stores/mob";

import Instruction from "./Instruction";

// From then on the helm is reminded that the mark is not the person.
const DRIFTING_AFTER_MS = 120_000;
const TURNING_S = 4;

const useWords = () => useTranslation("mob", { keyPrefix: "step" });

const FirstStep = memo(function FirstStep({
  step,
  icon,
  detail = "detail",
  ...button
}) {
  const { t } = useWords();
  return (
    <Instruction
      step={step}
      tone="danger"
      icon={icon}
      title={t(`${step}.title`)}
      detail={t(`${step}.${detail}`)}
    >
      <Button
        testID="mob-step-done"
        size="large"
        label={t(`${step}.done`)}
        {...button}
      />
    </Instruction>
  );
});

const Throw = () => (
  <FirstStep step="throw" icon="lifebuoy" onPress={nextStep} />
);

const Stop = ({ event }) => (
  <FirstStep
    step="stop"
    icon="stop-circle-outline"
    detail={wayToStop(event.boatType)}
    onPress={confirmStopped}
  />
);

const Call = ({ onCall }) => (
  <FirstStep
    step="call"
    icon="radio-handheld"
    testID="mob-step-call-now"
    tone="danger"
    onPress={onCall}
  />
);

/** "They have drifted for 5 min…", or null in the first minutes. */
function useDrifting({ event, last, doubt }) {
  const { t, i18n } = useWords();
  const options = { language: i18n.language };
  const unseenMs = event.elapsedMs - last.elapsedMs;
  if (!doubt || unseenMs < DRIFTING_AFTER_MS) return null;
  return t("drifting", {
    age: unbroken(formatAge(unseenMs, options)),
    length: unbroken(
      formatLength(Number(doubt.radiusM.toPrecision(2)), options),
    ),
  });
}

function Return(guidance) {
  const { t } = useWords();
  const { way } = guidance;
  const drifting = useDrifting(guidance);
  const order = way?.turnDeg != null && helmOrder(way.turnDeg);
  const canSteer = situation(way) === "good" && way.bearingDeg !== null;
  const withoutTurn = canSteer
    ? t("steer", { heading: formatBearing(way.bearingDeg) })
    : t("return.bySight");
  return (
    <Instruction
      step="return"
      icon={canSteer ? "compass-outline" : "eye"}
      turnDeg={order ? way.turnDeg : null}
      title={order ? t(`helm.${order.side}`, order) : withoutTurn}
      titleTestID={order ? "mob-turn" : undefined}
      detail={drifting ?? t("return.detail")}
    />
  );
}

function Look(guidance) {
  const { t } = useWords();
  return (
    <Instruction
      step="look"
      tone="warning"
      icon="eye"
      title={t("look.title")}
      detail={useDrifting(guidance) ?? t("look.detail")}
    />
  );
}

function Near({ way }) {
  const { t } = useWords();
  return (
    <Instruction
      step="near"
      tone="warning"
      icon="fan-off"
      turnDeg={way.turnDeg}
      title={t("near.title")}
      detail={t("near.detail")}
    />
  );
}

function Recover() {
  const { t } = useWords();
  const goTo = useGoTo();
  return (
    <Instruction
      step="recover"
      icon="fan-off"
      title={t("recover.title")}
      detail={t("recover.detail")}
    >
      <Button
        testID="mob-lift"
        outlined
        label={t("recover.advice")}
        onPress={() => goTo("MobRecovery")}
      />
    </Instruction>
  );
}

/** "Steer 090°", in which the heading can be read alone. */
function Heading({ degrees }) {
  const { t } = useWords();
  return (
    <>
      {t("steerWord")}{" "}
      <Text
        testID="mob-search-leg"
        size={44}
        weight="bold"
        maxScale={1}
        tone="primary"
      >
        {formatBearing(degrees)}
      </Text>
    </>
  );
}

function Start({ way }) {
  const { t } = useWords();
  const canSteer = way?.bearingDeg != null;
  return (
    <Instruction
      step="start"
      icon="map-search"
      turnDeg={way?.turnDeg}
      arrowSize={84}
      title={canSteer ? <Heading degrees={way.bearingDeg} /> : t("look.title")}
      detail={t(canSteer ? "start.detail" : "start.noGps")}
    />
  );
}

function legState({ number, secondsRun, secondsLeft, waiting, byGps }) {
  if (waiting) return "waiting";
  if (number > 1 && secondsRun < TURNING_S) return "turning";
  if (secondsLeft <= TURN_WARNING_S) return "ready";
  return byGps ? "byGps" : "byCompass";
}

function Leg({ leg }) {
  const { t } = useWords();
  const state = legState(leg);
  return (
    <Instruction
      step="leg"
      icon={state === "turning" ? "arrow-right-bold" : "compass-outline"}
      turnDeg={leg.turnDeg}
      arrowSize={64}
      title={<Heading degrees={leg.headingDeg} />}
      detail={t(`leg.${state}`, {
        seconds: Math.max(1, Math.round(leg.secondsLeft)),
        next: formatBearing(leg.nextDeg),
      })}
    />
  );
}

const STEPS = {
  throw: Throw,
  stop: Stop,
  call: Call,
  return: Return,
  near: Near,
  look: Look,
  recover: Recover,
  start: Start,
  leg: Leg,
};

export default function Step({ guidance, ...props }) {
  const Shown = STEPS[guidance.step];
  return <Shown {...guidance} {...props} />;
}
