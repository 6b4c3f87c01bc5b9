.shell {
  display: grid;
  grid-template:
    "header header" auto
    "banners banners" auto
    "navigation main" minmax(0, 1fr) / auto minmax(0, 1fr);
  height: 100dvh;
  main {
    position: relative;
    grid-area: main;
    overflow: auto;
    > .notice {
      margin: 1.25rem;
    }
  }
}

.header {
  --focus: var(--on-header);
  grid-area: header;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.5rem;
  padding: 0.25rem 0.75rem 0.25rem 1rem;
  color: var(--on-header);
  background: var(--header);
  .button {
    color: inherit;
  }
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  strong {
    font-size: 1.0625rem;
  }
  img {
    width: 1.875rem;
    height: 1.875rem;
    border-radius: var(--radius);
  }
}
.header-alarms {
  flex: 1;
  white-space: nowrap;
  display: flex;
  justify-content: center;
}
.skip-link {
  position: absolute;
  top: -10rem;
  padding: 0.5rem;
  background: var(--surface);
  &:focus {
    top: 0.4rem;
  }
}
.connection {
  display: flex;
  align-items: center;
  gap: 0.4rem;
  margin-inline: 0.5rem;
  font-weight: 600;
  &::before {
    content: "";
    width: 0.6rem;
    height: 0.6rem;
    border: 2px solid;
    border-radius: 50%;
  }
  &[data-state="live"]::before {
    color: var(--live);
    background: currentColor;
  }
}

.banners {
  grid-area: banners;
  display: grid;
  gap: 1px;
}

.navigation {
  grid-area: navigation;
  display: flex;
  flex-direction: column;
  gap: 2px;
  width: 5.25rem;
  padding: 0.35rem 0.25rem;
  overflow: auto;
  background: var(--surface);
  border-right: 1px solid var(--line);
  a {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 0.15rem;
    padding: 0.45rem 0.15rem;
    font-size: 0.75rem;
    font-weight: 600;
    line-height: 1.15;
    text-align: center;
    color: var(--muted);
    text-decoration: none;
    border-radius: var(--radius);
    outline-offset: -2px;
  }
  .icon {
    font-size: 1rem;
  }
  a:hover {
    background: var(--hover);
  }
  a[aria-current] {
    color: var(--primary);
    background: var(--primary-soft);
  }
}

.sign-in .panel {
  width: min(26rem, 100% - 2rem);
  margin: 12vh auto 1rem;
  padding: 1.5rem;
}

@media (width < 64rem) {
  .shell {
    grid-template:
      "header" auto "banners" auto "navigation" auto "main" minmax(0, 1fr)
      / minmax(0, 1fr);
  }
  .navigation {
    flex-direction: row;
    width: auto;
    white-space: nowrap;
    border-right: 0;
    border-bottom: 1px solid var(--line);
    a {
      flex: 1;
    }
  }
  .brand > span:not(.chip),
  .header-operator {
    display: none;
  }
}

/* Icons alone, so that every section stays in sight. */
@media (width < 48rem) {
  .navigation {
    padding-block: 0.25rem;
    a {
      justify-content: center;
      min-height: 2.5rem;
    }
    span {
      position: absolute;
      width: 1px;
      overflow: hidden;
      clip-path: inset(50%);
    }
  }
}

@media (width < 32rem) {
  .header {
    gap: 0;
    padding-inline: 0.5rem;
  }
  .brand {
    margin-right: auto;
  }
  .connection {
    margin-inline: 0;
  }
  .brand strong,
  .brand:has(.chip) img {
    display: none;
  }
  .header-alarms {
    flex-basis: 100%;
    order: 1;
    white-space: normal;
  }
}
