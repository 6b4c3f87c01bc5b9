.icon {
  flex: none;
  width: 1.35em;
  height: 1.35em;
  fill: currentColor;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.4rem;
  min-height: 2.25rem;
  padding: 0.25rem 0.85rem;
  font-weight: 600;
  text-decoration: none;
  color: var(--primary);
  background: var(--surface);
  border: 1px solid var(--outline);
  border-radius: var(--radius);
  &.primary {
    color: var(--on-primary);
    background: var(--primary);
    border-color: transparent;
  }
  &.emergency {
    color: var(--on-emergency);
    background: var(--emergency);
    border-color: transparent;
  }
  &.quiet {
    padding-inline: 0.5rem;
    background: none;
    border-color: transparent;
  }
  &:hover {
    box-shadow: inset 0 0 0 10rem
      color-mix(in srgb, currentColor 9%, transparent);
  }
  &:active {
    box-shadow: inset 0 0 0 10rem
      color-mix(in srgb, currentColor 20%, transparent);
  }
  &:disabled,
  &[aria-disabled] {
    opacity: 0.6;
    cursor: default;
    box-shadow: none;
  }
}

.chip {
  display: inline-block;
  padding: 0.1rem 0.45rem;
  font-size: 0.75rem;
  font-weight: 650;
  white-space: nowrap;
  border-radius: 4px;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  border-bottom: 1px solid var(--line);
  button {
    min-height: 2.25rem;
    padding: 0 0.85rem;
    font-weight: 600;
    color: var(--muted);
    background: none;
    border: 0;
    outline-offset: -2px;
  }
  .count {
    font-weight: 400;
  }
  button:hover {
    color: var(--text);
  }
  [aria-pressed="true"] {
    color: var(--primary);
    box-shadow: inset 0 -3px var(--primary);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
  min-width: 0;
  label {
    font-weight: 600;
  }
}
.field :is(input, select, textarea),
.search input {
  width: 100%;
  min-height: 2.25rem;
  padding: 0.4rem 0.6rem;
  background: var(--surface);
  border: 1px solid var(--outline);
  border-radius: var(--radius);
  outline-offset: -1px;
  resize: vertical;
  &::placeholder {
    color: var(--muted);
  }
  &[aria-invalid="true"] {
    border-color: var(--error);
  }
}
.field-help {
  font-size: 0.8125rem;
  &:empty {
    display: none;
  }
}
.field-error {
  font-weight: 600;
  color: var(--error);
}
.checkbox {
  display: inline-flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2rem;
  input {
    flex: none;
    width: 1.1rem;
    height: 1.1rem;
    accent-color: var(--primary);
  }
}
.file-chooser {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0.25rem 0.5rem;
  padding: 1.1rem 1rem;
  text-align: center;
  overflow-wrap: anywhere;
  border: 1px dashed var(--outline);
  border-radius: var(--radius);
  input {
    position: absolute;
    inset: 0;
    height: 100%;
    font-size: 0;
    opacity: 0;
    cursor: pointer;
  }
  &:hover {
    background: var(--hover);
  }
  &:has(:focus-visible) {
    outline: 2px solid var(--primary);
  }
  .icon,
  .file-action {
    font-weight: 600;
    color: var(--primary);
  }
}
.search {
  position: relative;
  min-width: min(18rem, 100%);
  .icon {
    position: absolute;
    inset: 0 auto 0 0.55rem;
    margin-block: auto;
    color: var(--muted);
  }
  input {
    padding-left: 2rem;
  }
}

.page {
  max-width: 80rem;
  padding: 1.25rem;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 1rem;
}
.panel,
.table,
.dialog {
  background: var(--surface);
  border: 1px solid var(--line);
  border-radius: var(--radius);
}
.panel {
  padding: 1rem;
}

.facts > div {
  display: grid;
  grid-template-columns: minmax(6rem, 1fr) 2fr;
  gap: 0.75rem;
  padding-block: 0.4rem;
  border-top: 1px solid var(--line);
  dt {
    color: var(--muted);
  }
  dd {
    overflow-wrap: anywhere;
  }
}

.table {
  overflow-x: auto;
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 0.5rem 0.75rem;
    text-align: start;
  }
  th {
    font-size: 0.8125rem;
    font-weight: 600;
    color: var(--muted);
  }
  td {
    border-top: 1px solid var(--line);
  }
  tbody tr:hover {
    background: var(--hover);
  }
}
/* Too narrow for columns: each row becomes a block of labelled values. */
@media (width < 40rem) {
  .table {
    thead {
      display: none;
    }
    tr {
      display: block;
      padding-block: 0.5rem;
    }
    tr + tr {
      border-top: 1px solid var(--line);
    }
    td {
      display: grid;
      grid-template-columns: minmax(min(5.25rem, 45%), 1fr) minmax(0, 2fr);
      align-items: baseline;
      gap: 0.5rem;
      padding-block: 0.15rem;
      border: 0;
    }
    td:has(> :empty) {
      display: none;
    }
    td::before {
      content: attr(data-header);
      font-size: 0.8125rem;
      color: var(--muted);
    }
    .chip {
      white-space: normal;
    }
  }
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  padding: 0.6rem 0.85rem;
  border-radius: var(--radius);
  > div {
    flex: 1 1 14rem;
    min-width: 0;
  }
  ul {
    margin-block: 0.25rem;
    padding-left: 1.1rem;
  }
}
.banner {
  --focus: currentColor;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 0.75rem;
  padding: 0.4rem 1rem;
  font-size: 0.9375rem;
  p {
    flex: 1 1 12rem;
  }
  .button {
    min-height: 2rem;
    font-size: 0.875rem;
    border-color: transparent;
  }
}
.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.35rem;
  padding: 3rem 1.5rem;
  text-align: center;
  color: var(--muted);
  .icon {
    font-size: 2rem;
  }
  strong {
    font-size: 1rem;
    color: var(--text);
  }
}
.more {
  padding: 0.75rem;
  text-align: center;
}

.dialog {
  width: 36rem;
  margin: auto;
  padding: 1.25rem;
  font-size: 0.875rem;
  color: inherit;
  border-color: var(--outline);
  &[data-wide="true"] {
    width: 60rem;
  }
  &::backdrop {
    background: var(--backdrop);
  }
  > h2 {
    margin: 0 2.5rem 1rem 0;
    font-size: 1.125rem;
  }
  > .button {
    position: absolute;
    top: 0.85rem;
    right: 0.85rem;
  }
}

.timeline {
  padding: 0;
  list-style: none;
  li {
    display: grid;
    grid-template-columns: minmax(3rem, max-content) minmax(0, 1fr);
    gap: 0.75rem;
    padding-block: 0.4rem;
    border-top: 1px solid var(--line);
  }
  time {
    color: var(--muted);
  }
}

@media (width < 32rem) {
  .page {
    padding: 0.75rem;
  }
}
