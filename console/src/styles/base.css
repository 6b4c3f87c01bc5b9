* {
  box-sizing: border-box;
  margin: 0;
}

body {
  font:
    0.875rem/1.45 "Open Sans Variable",
    system-ui,
    sans-serif;
  color: var(--text);
  background: var(--ground);
  overflow-wrap: break-word;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.25;
}
h2 {
  font-size: 1rem;
}
h3 {
  font-size: 0.875rem;
}
strong {
  font-weight: 650;
}
time {
  white-space: nowrap;
}
a {
  color: var(--primary);
  text-underline-offset: 0.15em;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
button {
  cursor: pointer;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
  margin-bottom: 0.25rem;
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--focus, var(--primary));
  outline-offset: 2px;
}
[tabindex="-1"]:focus-visible {
  outline: none;
}
/* A row that has left its list, and keeps its place while the pointer is near. */
[inert] {
  opacity: 0.4;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.row.end {
  justify-content: flex-end;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  align-items: start;
  gap: 0.75rem;
}
.muted {
  color: var(--muted);
}
/* Text as someone typed it. */
.typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
/* For screen readers alone. */
.spoken-only {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  white-space: nowrap;
  clip-path: inset(50%);
}
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 0.5rem 0.75rem;
}
