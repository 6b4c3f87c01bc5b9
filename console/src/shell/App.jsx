import { QueryClientProvider } from "@tanstack/react-query";
import { useLayoutEffect } from "react";
import { Router } from "wouter";

import { queryClient } from "../api/queries.js";
import { useSession } from "../api/session.js";
import { usePreferences } from "../preferences.js";
import { Desk } from "./Desk.jsx";
import { SignIn } from "./SignIn.jsx";

export function App() {
  const token = useSession((session) => session.token);
  const dark = usePreferences((preferences) => preferences.dark);
  useLayoutEffect(() => {
    document.documentElement.dataset.theme = dark ? "dark" : "light";
  }, [dark]);

  return (
    <QueryClientProvider client={queryClient}>
      <Router base="/console">
        {token ? <Desk token={token} /> : <SignIn />}
      </Router>
    </QueryClientProvider>
  );
}
