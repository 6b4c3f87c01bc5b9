import { mdiCheckAll, mdiClockOutline, mdiSend } from "@mdi/js";
import { useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { MAX_MESSAGE_LENGTH } from "#core/assistance/schemas.js";

import {
  Button,
  ErrorNotice,
  Field,
  Icon,
  Panel,
  Time,
} from "../../../parts/index.js";
import { KEYS } from "../shortcuts.js";
import { dotted, shortName } from "../words.js";
import { useComposer } from "./useComposer.js";

/** The question that a reply answers, if the desk has written again since. */
function overtakenQuestion({ id, answers }, messages) {
  const earlier = messages.slice(
    0,
    messages.findIndex((each) => each.id === id),
  );
  const latest = earlier.findLast(({ from }) => from === "desk");
  return latest?.id !== answers && earlier.find((each) => each.id === answers);
}

function Message({ message, question }) {
  const { t } = useTranslation("queue");
  const { from, by, text, quick, at, deliveredAt } = message;
  return (
    <li data-from={from} data-quick={quick} data-testid="entry-message">
      {question && (
        <p className="message-facts">
          {t("messages.answers", { question: question.text })}
        </p>
      )}
      <p className="typed">
        {dotted(quick && t(`messages.quick.${quick}`), text)}
      </p>
      <p className="message-facts">
        {from === "desk" ? shortName(by ?? "") : t("messages.boater")} ·{" "}
        <Time value={at} />
        {from === "desk" && (
          <span data-delivered={Boolean(deliveredAt)}>
            <Icon path={deliveredAt ? mdiCheckAll : mdiClockOutline} />
            {t(deliveredAt ? "messages.delivered" : "messages.undelivered")}
          </span>
        )}
      </p>
    </li>
  );
}

function Thread({ messages }) {
  const { t } = useTranslation("queue");
  const box = useRef(null);
  useLayoutEffect(() => {
    box.current.scrollTop = box.current.scrollHeight;
  }, [messages.length]);
  return (
    // Focusable, so that a keyboard can scroll a long thread.
    <div
      ref={box}
      className="thread"
      role="log"
      aria-label={t("messages.thread")}
      tabIndex={0}
    >
      <ol>
        {messages.map((message) => (
          <Message
            key={message.id}
            message={message}
            question={overtakenQuestion(message, messages)}
          />
        ))}
      </ol>
    </div>
  );
}

/** Named in the operator's language, and written in the boater's. */
function Phrases({ language, onChoose }) {
  const { t } = useTranslation("queue");
  const phrases = t("phrases", { returnObjects: true });
  return (
    <div className="phrases" role="group" aria-label={t("messages.phrases")}>
      {Object.entries(phrases).map(([name, { label, text }]) => (
        <button
          key={name}
          type="button"
          title={text}
          onClick={() => onChoose(t(`phrases.${name}.text`, { lng: language }))}
        >
          {label}
        </button>
      ))}
    </div>
  );
}

/** What the desk and the boater have written to each other. */
export function MessagesPanel({ detail }) {
  const { t, i18n } = useTranslation("queue");
  const { messages, reachable, closedAt, revision } = detail;
  const composer = useComposer(detail, "messages", "text", { revision });
  const input = useRef(null);
  const canWrite = reachable && !closedAt;
  const language = detail.language ?? i18n.language;
  if (closedAt && messages.length === 0 && !composer.text) return null;

  function addPhrase(phrase) {
    const text = `${composer.text.trim()} ${phrase}`.trimStart();
    composer.setText(text);
    input.current.focus();
  }
  const isTooLong = composer.text.trim().length > MAX_MESSAGE_LENGTH;

  return (
    <Panel title={t("messages.title")} className="messages">
      {messages.length > 0 && <Thread messages={messages} />}
      {!canWrite && (
        <p className="muted">
          {t(closedAt ? "messages.closed" : "messages.unreachable")}
        </p>
      )}
      {(canWrite || composer.text) && (
        <form className="composer" onSubmit={composer.submit}>
          <Field
            {...composer.field}
            ref={input}
            label={t(`messages.write.${detail.language ?? "unknown"}`)}
            lang={language}
            aria-keyshortcuts={KEYS.message}
            error={
              isTooLong && t("messages.tooLong", { most: MAX_MESSAGE_LENGTH })
            }
          />
          <Button
            type="submit"
            variant="primary"
            icon={mdiSend}
            busy={composer.isPending || isTooLong || !canWrite}
          >
            {t("messages.send")}
          </Button>
          <ErrorNotice error={composer.error} ns="queue" />
          {canWrite && <Phrases language={language} onChoose={addPhrase} />}
        </form>
      )}
    </Panel>
  );
}
