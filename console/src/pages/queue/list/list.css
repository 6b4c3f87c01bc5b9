.queue-list {
  flex: 1;
  min-height: 0;
  overflow-y: auto;
  /* The list is steadied by its own rules, and its top must stay its top. */
  overflow-anchor: none;
  scroll-padding-block: 4.5rem;
  ul {
    padding: 0;
    list-style: none;
  }
}
.queue-end {
  height: 4.5rem;
}

.case-row {
  position: relative;
  display: grid;
  grid-template:
    "name reference need wait" 1.0625rem
    "standing standing standing standing" 1rem / minmax(0, 1fr)
    auto 7.75rem 3.25rem;
  align-items: center;
  column-gap: 0.5rem;
  padding: 1px 0.5rem 1px 0.75rem;
  font-size: 0.75rem;
  line-height: 1rem;
  color: var(--muted);
  text-decoration: none;
  border-bottom: 1px solid var(--line);
  contain: content;
  > *,
  .case-standing > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .icon {
    width: 0.875rem;
    height: 0.875rem;
    margin-right: 0.2rem;
    vertical-align: -0.2em;
  }
  .reference {
    grid-area: reference;
    font-weight: 400;
  }
  &:hover {
    background: var(--hover);
  }
  &:focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: -2px;
  }
  &[data-case="danger"] {
    background: var(--emergency-soft);
    .case-need {
      font-weight: 700;
      color: var(--danger);
    }
  }
  &[data-case="danger"],
  &[data-case="unseen"] {
    box-shadow: inset 4px 0 var(--case);
  }
  &[aria-current] {
    background: var(--selected);
  }
}
.case-name,
.case-need {
  font-size: 0.8125rem;
  color: var(--text);
}
.case-name {
  grid-area: name;
}
.case-need {
  grid-area: need;
}
.case-standing {
  grid-area: standing;
  display: flex;
  align-items: center;
  column-gap: 0.5rem;
}
.case-place {
  flex: 1;
}
.case-wait,
.case-owner {
  text-align: end;
  font-variant-numeric: tabular-nums;
}
.case-wait {
  grid-area: wait;
  color: var(--text);
}
.case-owner {
  flex: 0 0 3.25rem;
  &[data-mine="true"] {
    font-weight: 700;
    color: var(--primary);
  }
}
.case-place[data-doubted="true"],
.case-state[data-late="true"] {
  color: var(--warning);
}
.case-state {
  &[data-late="true"] {
    font-weight: 650;
  }
  &[data-unseen="true"] {
    padding-inline: 0.3rem;
    font-weight: 650;
    line-height: 0.9375rem;
    color: var(--on-attention);
    background: var(--attention);
    border-radius: 3px;
  }
}

@media (width < 26rem) {
  .case-row {
    grid-template:
      "name reference" "need wait" "standing standing"
      / minmax(0, 1fr) auto;
    padding-block: 0.35rem;
  }
  .case-standing {
    flex-wrap: wrap;
    justify-content: space-between;
  }
  .case-place {
    flex-basis: 100%;
  }
}
