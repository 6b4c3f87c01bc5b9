import { Suspense, lazy } from "react";

import { useResource } from "../../api/index.js";
import { Loaded } from "../../parts/index.js";
import { CentreList } from "./CentreList.jsx";
import { ContactList } from "./ContactList.jsx";
import { CENTRES, CONTACTS } from "./paths.js";

// The editors bring every country's numbering plan, which the queue should not wait for. They are
// fetched at once all the same: later the link may be down, or an upgrade may have replaced them.
const whenLoaded = (loading) => lazy(() => loading);
const ContactEditor = whenLoaded(import("./ContactEditor.jsx"));
const CentreEditor = whenLoaded(import("./CentreEditor.jsx"));

export function Contacts({ id }) {
  return (
    <Loaded query={useResource(CONTACTS)}>
      {(directory) => (
        <Suspense>
          {id ? (
            <ContactEditor key={id} id={id} directory={directory} />
          ) : (
            <ContactList directory={directory} />
          )}
        </Suspense>
      )}
    </Loaded>
  );
}

export function Centres({ id }) {
  return (
    <Loaded query={useResource(CENTRES)}>
      {({ items }) => {
        const centre = items.find((item) => item.id === id);
        return (
          <>
            <CentreList centres={items} />
            <Suspense>
              {centre && <CentreEditor key={id} centre={centre} />}
            </Suspense>
          </>
        );
      }}
    </Loaded>
  );
}
