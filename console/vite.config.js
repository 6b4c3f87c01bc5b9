import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/console/",
  plugins: [react()],
  resolve: { alias: { "#core": `${import.meta.dirname}/../core` } },
  build: {
    // The server's content security policy allows no data: fonts.
    assetsInlineLimit: 0,
    // Pages are not split, so that an operator who is cut off never waits for their code.
    chunkSizeWarningLimit: 1500,
  },
});
