.queue {
  display: grid;
  grid-template-columns: clamp(27rem, 39%, 36rem) minmax(0, 1fr);
  height: 100%;
}
.queue-side {
  display: flex;
  flex-direction: column;
  min-height: 0;
  background: var(--surface);
  border-right: 1px solid var(--line);
  .tabs button {
    flex: auto;
    min-height: 2rem;
    padding-inline: 0.4rem;
    font-size: 0.8125rem;
  }
  > .notice {
    flex-wrap: nowrap;
    padding-block: 0.35rem;
    border-radius: 0;
  }
}
.queue-tools {
  display: flex;
  flex-wrap: wrap;
  gap: 0.35rem;
  padding: 0.4rem 0.5rem 0.1rem;
  .search {
    flex: 1 1 9rem;
    min-width: 0;
  }
  input {
    min-height: 2rem;
    padding-block: 0;
    font-size: 0.8125rem;
  }
}
.queue :is(.queue-side, .case) .button:not(dialog *) {
  min-height: 2rem;
  padding-inline: 0.6rem;
  font-size: 0.8125rem;
}
.queue-scope {
  padding: 0.35rem 0.75rem;
  border-bottom: 1px solid var(--line);
}
.queue-main {
  position: relative;
  min-height: 0;
  overflow-y: auto;
  /* What the keyboard reaches must not lie under the case's heading. */
  scroll-padding-top: 9rem;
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

[data-case] {
  --case: var(--primary);
}
[data-case="danger"] {
  --case: var(--danger-mark);
}
[data-case="unseen"] {
  --case: var(--attention);
}

.overview {
  position: relative;
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  height: 100%;
}
.overview-keys {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 0.75rem;
  padding: 0.5rem 0.75rem;
  font-size: 0.75rem;
  background: var(--surface);
  border-top: 1px solid var(--line);
  > :first-child {
    flex-basis: 100%;
  }
  kbd {
    padding-inline: 0.25rem;
    font: inherit;
    font-weight: 650;
    color: var(--text);
    border: 1px solid var(--line);
    border-radius: 3px;
  }
}

@media (width < 64rem) {
  .queue {
    grid-template-columns: minmax(0, 1fr);
  }
  .queue[data-open="true"] .queue-side,
  .queue[data-open="false"] .queue-main {
    display: none;
  }
}
