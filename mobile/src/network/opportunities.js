export * from "./whenToSync";
