.case {
  container-type: inline-size;
  position: relative;
  min-height: 100%;
  > .notice {
    margin: 3rem 0.75rem 0;
  }
}
.case-back {
  position: relative;
  z-index: 2;
  float: left;
  display: flex;
  align-items: center;
  justify-content: center;
  width: 2rem;
  height: 2rem;
  margin: 0.4rem -2.5rem 0 0.5rem;
  border-radius: var(--radius);
  &:hover {
    background: var(--hover);
  }
}
/* Where there is room, the boat and its actions stay in sight. */
@media (width >= 64rem) and (height >= 36rem) {
  .case-back {
    position: sticky;
    top: 0.4rem;
  }
  .case-heading {
    position: sticky;
    top: 0;
  }
}
.case-heading {
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: 0.35rem;
  padding: 0.6rem 0.75rem;
  background: var(--surface);
  border-bottom: 1px solid var(--line);
  h2:not(dialog *) {
    min-width: 0;
    padding-left: 2rem;
    font-size: 1.25rem;
    line-height: 1.3;
    .reference {
      margin-left: 0.35rem;
      color: var(--primary);
    }
  }
  > .row {
    gap: 0.35rem;
  }
  > p.row {
    column-gap: 0.75rem;
  }
}
.case-body {
  gap: 0.5rem;
  max-width: 80rem;
  padding: 0.5rem 0.75rem 1rem;
  > .notice {
    padding: 0.3rem 0.75rem;
  }
  > .notice[data-tone="emergency"] {
    --focus: var(--on-emergency);
    .button {
      border-color: transparent;
    }
  }
  .panel {
    gap: 0.4rem;
    padding: 0.6rem 0.75rem;
    > .heading h2 {
      font-size: 0.875rem;
    }
    > .heading .button.quiet {
      margin: -0.35rem -0.5rem;
    }
  }
  .panel > :is(.facts, .timeline) {
    font-size: 0.8125rem;
    > * {
      padding-block: 0.25rem;
    }
  }
  .chip {
    white-space: normal;
  }
}
.caller-strip {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.35rem 0.75rem;
  min-height: 2.5rem;
  padding: 0.25rem 0.75rem;
  background: var(--surface);
  border: 1px solid var(--line);
  border-radius: var(--radius);
}
.caller-strip blockquote {
  flex: 1 1 16rem;
  font-size: 0.9375rem;
}
.case-columns {
  display: grid;
  align-items: start;
  gap: 0.5rem;
  > .stack {
    gap: 0.5rem;
  }
  @container (width > 40rem) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.whereabouts {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.35;
}
.coordinates {
  font-variant-numeric: tabular-nums;
  span {
    display: inline-block;
    margin-right: 0.35rem;
  }
}
.watch strong {
  display: block;
}
.watch[data-danger="true"] {
  color: var(--danger);
}

.cover {
  padding: 0;
  list-style: none;
  li {
    padding-block: 0.35rem;
    border-top: 1px solid var(--line);
  }
  [data-validity="expired"],
  [data-validity="future"] {
    font-weight: 700;
    color: var(--warning);
  }
}

.composer {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 0.4rem;
  .field {
    flex: 1 1 11rem;
  }
  label {
    font-size: 0.75rem;
  }
  > .notice {
    flex-basis: 100%;
  }
}

/* Messages are blue bubbles. Notes are a dashed yellow pad with a padlock. */
.panel.messages {
  border-color: var(--primary);
}
.thread {
  max-height: clamp(9rem, 28vh, 24rem);
  overflow-y: auto;
  ol {
    display: flex;
    flex-direction: column;
    gap: 0.3rem;
    padding: 0;
    list-style: none;
  }
  li {
    align-self: flex-start;
    max-width: 88%;
    padding: 0.25rem 0.6rem;
    background: var(--ground);
    border: 1px solid var(--line);
    border-radius: 10px 10px 10px 2px;
  }
  [data-from="desk"] {
    align-self: flex-end;
    background: var(--primary-soft);
    border-color: transparent;
    border-radius: 10px 10px 2px;
  }
  [data-quick="worse"] .typed {
    font-weight: 700;
    color: var(--danger);
  }
}
.message-facts {
  font-size: 0.6875rem;
  color: var(--muted);
  .icon {
    margin-inline: 0.4rem 0.15rem;
    vertical-align: -0.3em;
  }
  [data-delivered="true"] {
    color: var(--success);
  }
  [data-delivered="false"] {
    font-weight: 650;
    color: var(--warning);
  }
}
.phrases {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  gap: 0.25rem;
  button {
    min-height: 1.5rem;
    padding: 0 0.5rem;
    font-size: 0.75rem;
    color: var(--primary);
    background: var(--primary-soft);
    border: 1px solid transparent;
    border-radius: 0.75rem;
    &:hover {
      border-color: var(--primary);
    }
  }
}
.panel.notes {
  --line: var(--private-line);
  --primary: var(--text);
  background: var(--private);
  border: 1px dashed var(--outline);
  h2 .icon {
    vertical-align: -0.3em;
  }
  textarea,
  .button {
    background: none;
  }
}

.case .notice .muted {
  color: inherit;
}
