// The page declares these fonts (scripts/web/fonts.js). Words show in the fallback until theirs arrives.
export const FONTS = {
  regular: "app-regular, sans-serif",
  semibold: "app-semibold, sans-serif",
  bold: "app-bold, sans-serif",
  icons: "app-icons, sans-serif",
};
