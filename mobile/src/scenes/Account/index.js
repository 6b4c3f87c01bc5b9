import Screen from "~/containers/Screen";
import { isSignedIn, useAccount } from "~/stores/account";
import { useStorageLoaded } from "~/stores/persistence";

import Profile from "./Profile";
import SignIn from "./SignIn";

export default function Account() {
  const account = useAccount();
  if (!useStorageLoaded()) return <Screen />;
  return isSignedIn(account) ? (
    <Profile {...account} />
  ) : (
    <SignIn key={account.user?.id} expiredEmail={account.user?.email} />
  );
}
