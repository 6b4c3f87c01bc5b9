.headline {
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  align-items: stretch;
  dt {
    font-weight: 600;
  }
  .panel {
    padding-block: 0.6rem;
  }
}
.figure {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.25;
}

.bars {
  display: flex;
  align-items: flex-end;
  gap: min(0.4%, 4px);
  height: 7.5rem;
  margin-bottom: -0.5rem;
  padding-top: 1rem;
  border-bottom: 1px solid var(--outline);
  div {
    position: relative;
    flex: 1;
    background: var(--primary);
    border-radius: 2px 2px 0 0;
  }
  span {
    position: absolute;
    bottom: 100%;
    left: 50%;
    font-size: 0.6875rem;
    white-space: nowrap;
    translate: -50%;
    @media (width < 48rem) {
      display: none;
    }
  }
}

.breakdown {
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  th {
    padding-block: 0.15rem;
    font-weight: 400;
    text-align: start;
  }
  td {
    padding-left: 0.75rem;
    text-align: end;
    white-space: nowrap;
  }
}
.breakdown-bar {
  width: 40%;
  div {
    min-width: 2px;
    height: 0.7rem;
    background: var(--primary);
    border-radius: 0 2px 2px 0;
  }
}
