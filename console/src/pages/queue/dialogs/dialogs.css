.facts-form {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  align-items: start;
  gap: 0.6rem 0.75rem;
  .wide {
    grid-column: span 2;
  }
  .whole {
    grid-column: 1 / -1;
  }
  @media (width < 48rem) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.dispatch {
  display: grid;
  align-items: start;
  gap: 1.5rem;
  @media (width >= 52rem) {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }
  section {
    gap: 0.25rem;
  }
}
.providers,
.choices {
  padding: 0;
  list-style: none;
  li + li {
    border-top: 1px solid var(--line);
  }
}
.providers {
  /* Its height does not wait for the answer, so the dialog stays where it opened. */
  height: min(24rem, 55vh);
  overflow-y: auto;
  li {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.35rem;
    padding: 0.4rem 0.25rem;
    > div {
      flex: 1 1 10rem;
      min-width: 0;
    }
  }
  .chip {
    white-space: normal;
  }
}

.choice {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  padding: 0.35rem 0.5rem;
  cursor: pointer;
  input {
    flex: none;
    width: 1.1rem;
    height: 1.1rem;
    accent-color: var(--primary);
  }
  > span {
    min-width: 0;
  }
  .muted {
    display: block;
    overflow: hidden;
    font-size: 0.8125rem;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  &[data-case="danger"] {
    box-shadow: inset 3px 0 var(--case);
  }
  &:hover {
    background: var(--hover);
  }
  &:has(:checked) {
    background: var(--selected);
  }
}
.source-tools {
  position: sticky;
  top: -1.25rem;
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 0.5rem 0.75rem;
  padding-block: 0.5rem;
  background: var(--surface);
  border-bottom: 1px solid var(--line);
  .checkbox {
    flex: 1 1 14rem;
    padding-left: 0.5rem;
  }
}

.job-sheet dd {
  white-space: pre-wrap;
}
/* With a job sheet open, it alone is printed, in black on white. */
@media print {
  :root:has(.job-sheet) {
    color-scheme: light;
    body {
      visibility: hidden;
      background: none;
    }
    dialog {
      visibility: hidden;
      &::backdrop {
        display: none;
      }
    }
    dialog:has(> .stack > .job-sheet) {
      visibility: visible;
      width: 100%;
      max-width: none;
      max-height: none;
      margin: 0;
      font-size: 12pt;
      border: 0;
      .button {
        display: none;
      }
    }
  }
}
