import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { api, download, useAction, useResource } from "../../api/index.js";
import {
  Button,
  Dialog,
  ErrorNotice,
  Loaded,
  Notice,
  Panel,
} from "../../parts/index.js";

function BlobImage({ blob, alt }) {
  const show = useCallback(
    (image) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <img ref={show} alt={alt} />;
}

// Photos need the operator's token, which an image's address cannot carry.
const usePhoto = (path, size) =>
  useResource(
    path,
    { size },
    {
      queryFn: () => api("GET", path, { query: { size }, blob: true }),
      staleTime: Infinity,
    },
  );

function Enlarged({ path, name, fileName, onClose }) {
  const { t } = useTranslation("customers");
  const save = useAction(() => download(path, fileName));
  return (
    <Dialog title={name} onClose={onClose} wide>
      <div className="claim-photo">
        <Loaded query={usePhoto(path, "image")}>
          {(blob) => <BlobImage blob={blob} alt={name} />}
        </Loaded>
      </div>
      <ErrorNotice error={save.error} />
      <div className="row end">
        <Button busy={save.isPending} onClick={() => save.mutate()}>
          {t("claims.download")}
        </Button>
      </div>
    </Dialog>
  );
}

function Thumbnail(photo) {
  const [open, setOpen] = useState(false);
  return (
    <li>
      <Loaded query={usePhoto(photo.path, "thumbnail")}>
        {(blob) => (
          <button type="button" onClick={() => setOpen(true)}>
            <BlobImage blob={blob} alt={photo.name} />
          </button>
        )}
      </Loaded>
      {open && <Enlarged {...photo} onClose={() => setOpen(false)} />}
    </li>
  );
}

/** A claim's photos, each of which opens at full size. */
export function Photos({
  claim: { id, reference, photoIds, awaitedPhotoIds },
}) {
  const count = awaitedPhotoIds.length;
  const { t } = useTranslation("customers");
  return (
    <Panel title={t("claims.photos")}>
      {count > 0 && (
        <Notice tone="warning">{t("claims.awaited", { count })}</Notice>
      )}
      {photoIds.length > 0 && (
        <ul className="claim-photos">
          {photoIds.map((photoId, index) => (
            <Thumbnail
              key={photoId}
              path={`/claims/${id}/photos/${photoId}`}
              name={t("claims.photo", { number: index + 1 })}
              fileName={`${reference.replace(" ", "")}-${index + 1}.jpg`}
            />
          ))}
        </ul>
      )}
      {photoIds.length + count === 0 && (
        <p className="muted">{t("claims.noPhotos")}</p>
      )}
    </Panel>
  );
}
