import { findClaimsService } from "#core/directory/contacts.js";
import ContactDetails from "~/containers/ContactDetails";
import Screen from "~/containers/Screen";
import { useContacts } from "~/stores/directory";

export default function ClaimsService() {
  const { contacts, loading } = useContacts();
  return (
    <Screen testID="claims-service-screen">
      <ContactDetails contact={findClaimsService(contacts)} loading={loading} />
    </Screen>
  );
}
