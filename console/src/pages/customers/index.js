import { mdiFileDocumentEditOutline, mdiShieldCheckOutline } from "@mdi/js";

import { Claims } from "./Claims.jsx";
import "./customers.css";
import en from "./en.json";
import fr from "./fr.json";
import { Policies } from "./Policies.jsx";

export default {
  name: "customers",
  strings: { en, fr },
  pages: [
    {
      path: "/claims",
      title: "claims.title",
      icon: mdiFileDocumentEditOutline,
      Component: Claims,
    },
    {
      path: "/policies",
      title: "policies.title",
      icon: mdiShieldCheckOutline,
      Component: Policies,
    },
  ],
  live: {
    "claim.changed": ["/operator/claims"],
    "policy.changed": ["/operator/policies", "/operator/register"],
  },
};
