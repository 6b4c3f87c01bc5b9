import ContactDetails from "~/containers/ContactDetails";
import Screen from "~/containers/Screen";
import { useContacts } from "~/stores/directory";

export default function Contact({ route }) {
  const { contacts, loading } = useContacts();
  const contact = contacts.find(({ id }) => id === route.params?.id);
  return (
    <Screen testID="contact-screen">
      <ContactDetails contact={contact} loading={loading} />
    </Screen>
  );
}
