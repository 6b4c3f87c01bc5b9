// Scenes that no emergency needs. On the web they, and the libraries that only they use, are a file of their own.
export { default as Account } from "~/scenes/Account";
export { default as Advice } from "~/scenes/Advice";
export { default as Article } from "~/scenes/Article";
export { default as Claim } from "~/scenes/Claim";
export { default as ClaimForm } from "~/scenes/ClaimForm";
export { default as Claims } from "~/scenes/Claims";
export { default as Settings } from "~/scenes/Settings";
export { default as Share } from "~/scenes/Share";
export { default as Weather } from "~/scenes/Weather";
