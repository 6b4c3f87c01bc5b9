/** Shown for anything unknown, so that it is never taken for zero. */
export const UNKNOWN = "—";

export const pad = (value, width) => String(value).padStart(width, "0");

/** A number with fixed decimals and the language's decimal separator. */
export function formatDecimal(value, decimals, language = "en") {
  const text = value.toFixed(decimals);
  return language === "fr" ? text.replace(".", ",") : text;
}
