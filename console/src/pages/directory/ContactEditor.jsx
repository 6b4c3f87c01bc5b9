import { mdiTrashCanOutline } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "wouter";

import { DESK_ID } from "#core/directory/contacts.js";

import { api, useAction } from "../../api/index.js";
import {
  Button,
  Dialog,
  Empty,
  ErrorNotice,
  Notice,
  Page,
} from "../../parts/index.js";
import { Conflict, History } from "./Changes.jsx";
import { ContactFields } from "./ContactFields.jsx";
import { BLANK_CONTACT, contactOf, valuesOf } from "./contactValues.js";
import { CONTACTS, NEW } from "./paths.js";
import { Preview } from "./Preview.jsx";
import { useRecordForm } from "./useRecordForm.js";
import { useSaveContact } from "./useSaveContact.js";

function RemoveDialog({ contact, revision, directory, onRemoved, onClose }) {
  const { t, i18n } = useTranslation("directory");
  const name = ({ title }) => title[i18n.language];
  const dependants = directory.items.filter(
    ({ alternativeId }) => alternativeId === contact.id,
  );
  const remove = useAction(
    () => api("DELETE", `${CONTACTS}/${contact.id}`, { query: { revision } }),
    {
      refreshes: [CONTACTS],
      onSuccess: onRemoved,
    },
  );
  return (
    <Dialog
      title={t("remove.title", { name: name(contact) })}
      onClose={onClose}
    >
      <p>{t("remove.text")}</p>
      {contact.claimsService && (
        <Notice tone="warning">{t("remove.claimsService")}</Notice>
      )}
      {dependants.length > 0 && (
        <Notice tone="warning">
          {t("remove.dependants", { names: dependants.map(name).join(", ") })}
        </Notice>
      )}
      <ErrorNotice error={remove.error} ns="directory" />
      <div className="row end">
        <Button onClick={onClose}>{t("cancel")}</Button>
        <Button
          variant="primary"
          busy={remove.isPending}
          onClick={() => remove.mutate()}
        >
          {t("remove.confirm")}
        </Button>
      </div>
    </Dialog>
  );
}

function Form({ saved, removed, directory }) {
  const { t, i18n } = useTranslation("directory");
  const [removing, setRemoving] = useState(false);
  const { id } = saved;
  const stored = Boolean(id) && !removed;
  // A new contact gets its id when it is saved.
  const clean = (values) => contactOf(values, id ?? "new", directory);
  const editing = useRecordForm({
    subject: `contact:${id ?? NEW}`,
    latest: saved,
    toValues: (contact) => valuesOf(contact, directory.country),
    check: (values) => clean(values).problems,
  });
  const { form, revision } = editing;
  const { contact, problems } = clean(editing.values);

  const leave = (query = "") => editing.leave(`/contacts${query}`);
  const save = useSaveContact(() => leave("?done=saved"));
  const refusal = save.error?.body.problems?.[0].message[i18n.language];
  const unsound = form.formState.isSubmitted && problems.length > 0;

  return (
    <Page
      title={id ? saved.title[i18n.language] : t("editor.new")}
      actions={
        stored &&
        id !== DESK_ID && (
          <Button icon={mdiTrashCanOutline} onClick={() => setRemoving(true)}>
            {t("remove.open")}
          </Button>
        )
      }
    >
      <div className="directory-editor">
        <form
          className="stack"
          noValidate
          onSubmit={form.handleSubmit(() =>
            save.mutate({ contact, id, revision: stored && revision }),
          )}
        >
          {editing.restored && <Notice>{t("editor.restored")}</Notice>}
          <ContactFields
            editing={editing}
            problems={problems}
            saved={saved}
            directory={directory}
          />
          <div className="directory-save stack">
            {removed && (
              <Notice tone="warning">{t("editor.removedMeanwhile")}</Notice>
            )}
            {!save.isPending && (
              <Conflict editing={editing} latest={saved} onJoin={save.reset} />
            )}
            {unsound || refusal ? (
              <Notice tone="error">
                {unsound ? t("editor.unsound") : refusal}
              </Notice>
            ) : (
              <ErrorNotice error={save.error} ns="directory" />
            )}
            <div className="row end">
              <Button
                onClick={() =>
                  (!editing.dirty || confirm(t("discard"))) && leave()
                }
              >
                {t("cancel")}
              </Button>
              <Button variant="primary" type="submit" busy={save.isPending}>
                {t("save")}
              </Button>
            </div>
          </div>
        </form>
        <div className="directory-aside stack">
          <Preview
            contact={contact}
            problems={problems}
            directory={directory}
          />
          {id && <History subject={`contact:${id}`} />}
        </div>
      </div>
      {removing && (
        <RemoveDialog
          contact={saved}
          revision={revision}
          directory={directory}
          onRemoved={() => leave(`?removed=${id}`)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Page>
  );
}

export default function ContactEditor({ id, directory }) {
  const { t } = useTranslation("directory");
  const latest =
    id === NEW
      ? BLANK_CONTACT
      : directory.items.find((contact) => contact.id === id);
  // If someone removes the contact meanwhile, the form stays, with what was typed in it.
  const [opened] = useState(latest);
  if (latest ?? opened)
    return (
      <Form saved={latest ?? opened} removed={!latest} directory={directory} />
    );
  return (
    <Page title={t("contacts.title")}>
      <Empty title={t("errors.404")}>
        <Link href="/contacts">{t("editor.back")}</Link>
      </Empty>
    </Page>
  );
}
