import { useCaseAction } from "../cases.js";
import { newId, useDraft } from "../drafts.js";
import { apiPath } from "../paths.js";
import { idsOf } from "./useCase.js";

/**
 * A text that is written and then posted to one `part` of a case, in the body's `field`.
 * The draft remembers the id that it was sent under, so sending it again after a lost reply stores it once.
 */
export function useComposer(detail, part, field, more) {
  const [draft, changeDraft] = useDraft(part, idsOf(detail));
  const text = draft?.text ?? "";
  const setText = (typed) =>
    changeDraft((present) => typed && { ...present, text: typed });

  // What was typed while the text was on its way stays.
  const dropSent = (sent) =>
    changeDraft((present) => {
      const rest = present?.text.replace(sent, "").trimStart();
      return rest && { text: rest };
    });

  const post = useCaseAction("POST", apiPath(detail, part), {
    onSuccess: (_row, body) => dropSent(body[field]),
  });

  function submit(event) {
    event.preventDefault();
    const words = text.trim();
    if (!words || post.isPending) return;
    const id = draft.sent?.words === words ? draft.sent.id : newId();
    changeDraft({ text, sent: { id, words } });
    post.mutate({ id, [field]: words, ...more });
  }

  return {
    text,
    setText,
    submit,
    isPending: post.isPending,
    error: post.error,
    field: {
      as: "textarea",
      rows: 2,
      value: text,
      onChange: ({ target }) => setText(target.value),
      onKeyDown(event) {
        const isSendKey =
          event.key === "Enter" && (event.ctrlKey || event.metaKey);
        if (isSendKey) submit(event);
      },
    },
  };
}
