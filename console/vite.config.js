import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/console/",
  plugins: [react()],
  resolve: { alias: { "#core": `${import.meta.dirname}/../core` } },
  build: {
    // The server's content security policy allows no data: fonts.
    assetsInlineLimit: 0,
    // The queue and a case come in one file. The rest follows through `loadedApart`.
    chunkSizeWarningLimit: 750,
  },
});
