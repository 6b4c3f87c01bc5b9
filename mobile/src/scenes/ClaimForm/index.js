import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import Screen from "~/containers/Screen";
import { useAccount } from "~/stores/account";
import { useClaimDrafts } from "~/stores/claimDrafts";
import { useClaims } from "~/stores/claims";

import Form from "./Form";

export default function ClaimForm({ navigation, route: { params } }) {
  const { id } = params;
  const focused = useIsFocused();
  const draftsLoaded = useClaimDrafts((state) => state.loaded);
  const accountLoaded = useAccount((state) => state.loaded);
  const wipes = useClaimDrafts((state) => state.wipes);
  const submitted = useClaims(({ claims }) =>
    claims.some((claim) => claim.id === id),
  );

  useEffect(() => {
    if (submitted && focused) navigation.replace("Claim", { id });
  }, [submitted, focused, navigation, id]);

  if (!draftsLoaded || !accountLoaded || submitted) return <Screen />;
  return <Form key={`${id} ${wipes}`} id={id} />;
}
