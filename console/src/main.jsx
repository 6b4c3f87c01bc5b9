import "@fontsource-variable/open-sans";
import "./styles/theme.css";
import "./styles/base.css";
import "./styles/parts.css";
import "./styles/shell.css";

import { StrictMode } from "react";
import { createRoot } from "react-dom/client";

import { startI18n } from "./i18n/index.js";
import { App } from "./shell/App.jsx";
import { applyBrand } from "./shell/insurer.js";
import { subjects } from "./shell/subjects.js";
import { ignoreStrayClicks } from "./steadyClicks.js";

applyBrand();
startI18n(subjects);
ignoreStrayClicks();

createRoot(document.getElementById("root")).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
