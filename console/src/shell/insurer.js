/** The insurer's profile, which the server writes into the page. */
export const insurer = JSON.parse(
  document.getElementById("insurer").textContent,
);
