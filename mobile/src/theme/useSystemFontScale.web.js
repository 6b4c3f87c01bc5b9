import { useState } from "react";

const readScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The browser's own text size: 1 is normal, 2 is 200%. */
export default function useSystemFontScale() {
  return useState(readScale)[0];
}
