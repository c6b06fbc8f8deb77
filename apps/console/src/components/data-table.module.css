.scrollContainer {
  position: relative;
  overflow-x: auto;

  & :is(th, td):first-child {
    padding-left: 2px;
  }

  & :is(th, td):last-child {
    padding-right: 2px;
  }
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;

  & > li {
    display: grid;
    gap: 6px;
  }

  & > li + li {
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--color-border);
  }
}

.row {
  position: relative;

  /* Keeps a row's other controls above the link that covers it. */
  & :is(a, button, input):not(.rowLink) {
    position: relative;
  }
}

.rowLink {
  color: inherit;
  text-decoration: none;
  outline: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: var(--mantine-radius-sm);
  }

  &:focus-visible::after {
    outline: 2px solid var(--color-primary);
    outline-offset: -2px;
  }
}

.title {
  font-weight: 600;
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
