.directory-lines {
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
  li {
    display: grid;
    grid-template-columns: 7fr 4fr 6fr auto;
    align-items: center;
    gap: 0.25rem 1rem;
    padding-block: 0.5rem;
    border-top: 1px solid var(--line);
  }
  .button[aria-disabled] {
    opacity: 0.25;
  }
}
:is(.directory-lines, .directory-preview) .chip {
  white-space: normal;
}
.directory-number {
  white-space: nowrap;
}

.directory-editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 21rem;
  align-items: start;
  gap: 0.75rem;
  :is(input, select, textarea) {
    /* Clear of the save bar when the keyboard brings it into view. */
    scroll-margin-bottom: 9rem;
  }
}
.directory-save {
  position: sticky;
  bottom: 0;
  padding-block: 0.75rem;
  background: var(--ground);
  border-top: 1px solid var(--line);
  /* A long conflict would otherwise cover the whole form. */
  .notice:has(.button) {
    max-height: 30dvh;
    overflow-y: auto;
    .button {
      position: sticky;
      bottom: 0;
      margin-left: auto;
    }
  }
}
.directory-preview {
  overflow-wrap: anywhere;
  h3 {
    font-size: 1.125rem;
  }
}

.directory-day {
  display: grid;
  grid-template-columns: 5.5rem 6rem minmax(0, 1fr);
  align-items: center;
  gap: 0.25rem 0.5rem;
  min-height: 2.9rem;
  padding-block: 0.3rem;
  border-top: 1px solid var(--line);
  .row {
    gap: 0.25rem;
  }
}
.directory-period {
  display: inline-flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem;
  input {
    min-height: 2.25rem;
    padding-inline: 0.4rem;
    background: var(--surface);
    border: 1px solid var(--outline);
    border-radius: var(--radius);
  }
}
.row.directory-closure {
  align-items: end;
  label {
    font-weight: 400;
  }
}
.row.directory-situations {
  column-gap: 1.25rem;
}

/* The preview stays in sight while the schedule, far down the form, is edited. */
@media (width >= 68rem) {
  .directory-aside {
    position: sticky;
    top: 0.75rem;
    max-height: calc(100dvh - 5rem);
    overflow-y: auto;
  }
}
@media (width < 68rem) {
  .directory-editor {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 48rem) {
  .directory-lines li {
    grid-template-columns: 1fr auto;
    > :nth-child(-n + 2) {
      grid-column: 1 / -1;
    }
  }
  .directory-day .row {
    grid-column: 1 / -1;
  }
}
