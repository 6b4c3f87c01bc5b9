.queue {
  display: grid;
  grid-template-columns: clamp(20rem, 28%, 25rem) minmax(0, 1fr);
  height: 100%;
}
.queue-side {
  display: flex;
  flex-direction: column;
  min-height: 0;
  background: var(--surface);
  border-right: 1px solid var(--line);
  .tabs {
    padding-inline: 0.25rem;
  }
}
.queue-tools {
  padding: 1rem 1rem 0.35rem;
  .search {
    min-width: 0;
  }
}
.queue-scope {
  padding: 0.5rem 1rem;
  border-bottom: 1px solid var(--line);
}
.queue-list {
  overflow-y: auto;
  ul {
    padding: 0;
    list-style: none;
  }
  > .notice {
    margin: 0.5rem;
  }
}
.queue-main {
  min-height: 0;
  overflow-y: auto;
  > .empty {
    justify-content: center;
    height: 100%;
  }
}

.reference {
  font-weight: 650;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}

.entry-row {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  gap: 0.1rem 0.6rem;
  padding: 0.65rem 1rem;
  color: inherit;
  text-decoration: none;
  border-bottom: 1px solid var(--line);
  outline-offset: -2px;
  > .icon {
    grid-row: span 4;
    margin-top: 0.1rem;
    color: var(--muted);
  }
  > strong {
    overflow: hidden;
    font-size: 0.9375rem;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  > .reference,
  > .muted:not(.whole) {
    text-align: end;
  }
  > .muted {
    font-size: 0.8125rem;
  }
  > .whole {
    grid-column: span 2;
  }
  > .chips {
    margin-top: 0.2rem;
  }
  &:hover {
    background: var(--hover);
  }
  &[data-unseen="true"] {
    background: var(--emergency-soft);
  }
  &[aria-current] {
    box-shadow: inset 4px 0 var(--primary);
  }
  &[aria-current][data-unseen="false"] {
    background: var(--hover);
  }
}

.old-position {
  display: block;
  color: var(--warning);
}

.entry {
  container-type: inline-size;
  max-width: 80rem;
  padding: 1rem 1.25rem 1.25rem;
}
.entry-back {
  display: none;
  align-items: center;
  gap: 0.4rem;
  min-height: 2.25rem;
  font-weight: 600;
}
.entry-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  > div {
    min-width: 0;
  }
  .reference {
    margin-left: 0.35rem;
    color: var(--primary);
  }
  > .notice {
    flex-basis: 100%;
  }
}
.entry-note {
  padding: 0.7rem 1rem;
  font-size: 1rem;
  background: var(--surface);
  border: 1px solid var(--line);
  border-radius: var(--radius);
}
.entry-columns {
  display: grid;
  align-items: start;
  gap: 0.75rem;
  @container (width > 42rem) {
    grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
  }
}
.coordinates {
  flex: 1;
  font-size: 1.375rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  span {
    display: inline-block;
    margin-right: 0.35rem;
  }
}

/* The wrapper turns, not the SVG, which would be laid out again at every frame. */
.bell {
  display: flex;
  transform-origin: top;
  @media (prefers-reduced-motion: no-preference) {
    animation: ring 3s infinite;
  }
}
@keyframes ring {
  5%,
  15% {
    rotate: 18deg;
  }
  10%,
  20% {
    rotate: -18deg;
  }
  25% {
    rotate: 0deg;
  }
}

@media (width < 64rem) {
  .queue {
    display: block;
    height: auto;
  }
  .queue[data-open="true"] .queue-side,
  .queue[data-open="false"] .queue-main {
    display: none;
  }
  .entry {
    padding: 0.5rem 0.75rem;
  }
  .entry-back {
    display: flex;
  }
}
