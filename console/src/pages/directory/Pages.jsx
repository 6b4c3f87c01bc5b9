import { useResource } from "../../api/index.js";
import { Loaded } from "../../parts/index.js";
import CentreEditor from "./CentreEditor.jsx";
import { CentreList } from "./CentreList.jsx";
import ContactEditor from "./ContactEditor.jsx";
import { ContactList } from "./ContactList.jsx";
import { CENTRES, CONTACTS } from "./paths.js";

export function Contacts({ id }) {
  return (
    <Loaded query={useResource(CONTACTS)}>
      {(directory) =>
        id ? (
          <ContactEditor key={id} id={id} directory={directory} />
        ) : (
          <ContactList directory={directory} />
        )
      }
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

            {centre && <CentreEditor key={id} centre={centre} />}
          </>
        );
      }}
    </Loaded>
  );
}
