import { mdiFileDelimitedOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";

import { Icon } from "./Button.jsx";
import { Field } from "./Field.jsx";

// The browser's own control is laid over this one unseen, so clicks, keys and drops are its own.
function Chooser({ file, onChoose, ...rest }) {
  const { t } = useTranslation();
  function choose({ target }) {
    const [chosen] = target.files;
    // Emptied, or a mended file of the same name would raise no change.
    target.value = "";
    if (chosen) onChoose(chosen);
  }
  return (
    <div className="file-chooser">
      <input
        type="file"
        accept=".csv,.tsv,.txt,text/csv"
        title=""
        onChange={choose}
        {...rest}
      />
      <Icon path={mdiFileDelimitedOutline} />
      <span role="status">{file && <strong>{file.name}</strong>}</span>
      <span className="file-action">
        {t(file ? "file.another" : "file.choose")}
      </span>
    </div>
  );
}

/** Takes a CSV file, chosen or dropped, and shows the name of `file`. */
export function FileField(props) {
  const { t } = useTranslation();
  return <Field as={Chooser} label={t("file.label")} {...props} />;
}
