import Screen from "~/containers/Screen";
import { isSignedIn, useAccount } from "~/stores/account";

import Profile from "./Profile";
import SignIn from "./SignIn";

export default function Account() {
  const account = useAccount();
  if (!account.loaded) return <Screen />;
  return isSignedIn(account) ? (
    <Profile {...account} />
  ) : (
    <SignIn key={account.user?.id} expiredEmail={account.user?.email} />
  );
}
