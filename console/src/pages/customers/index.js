import { mdiFileDocumentEditOutline, mdiShieldCheckOutline } from "@mdi/js";

import { loadedApart } from "../../parts/index.js";
import "./customers.css";
import en from "./en.json";
import fr from "./fr.json";

export default {
  name: "customers",
  strings: { en, fr },
  pages: [
    {
      path: "/claims",
      title: "claims.title",
      icon: mdiFileDocumentEditOutline,
      Component: loadedApart(import("./Claims.jsx"), "Claims"),
    },
    {
      path: "/policies",
      title: "policies.title",
      icon: mdiShieldCheckOutline,
      Component: loadedApart(import("./Policies.jsx"), "Policies"),
    },
  ],
  live: {
    "claim.changed": ["/operator/claims"],
    "policy.changed": ["/operator/policies", "/operator/register"],
  },
};
