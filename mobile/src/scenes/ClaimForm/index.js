import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import Screen from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import { useClaimDrafts } from "~/stores/claimDrafts";
import { useClaims } from "~/stores/claims";
import { useStorageLoaded } from "~/stores/persistence";

import Form from "./Form";

export default function ClaimForm({ navigation, route: { params } }) {
  const { id } = params;
  const goTo = useGoTo();
  const focused = useIsFocused();
  const loaded = useStorageLoaded();
  const deleted = useClaimDrafts(({ ended }) => ended[id] === "deleted");
  const submitted = useClaims(({ claims }) =>
    claims.some((claim) => claim.id === id),
  );

  useEffect(() => {
    if (focused && submitted) navigation.replace("Claim", { id });
    else if (focused && deleted) goTo("Claims");
  }, [submitted, deleted, focused, navigation, goTo, id]);

  return loaded && !submitted && !deleted ? (
    <Form key={id} id={id} />
  ) : (
    <Screen />
  );
}
