.timeline {
  margin: 0;
  padding: 0;
  list-style: none;
}

.item {
  display: grid;
  grid-template-columns: 66px 10px minmax(0, 1fr);
  gap: 10px;

  & time {
    color: var(--color-textSecondary);
  }

  & small {
    display: block;
  }

  &:not(:last-child) .text {
    padding-bottom: 16px;
  }

  &:not(:last-child) .marker {
    background: linear-gradient(var(--color-border) 0 0) center / 2px 100% no-repeat;
  }
}

.marker {
  translate: 0 5px;
  color: var(--color-primary);

  &[data-severity='warning'] {
    color: var(--color-accent);
  }

  &[data-severity='critical'] {
    color: var(--color-danger);
  }

  &::before {
    content: '';
    display: block;
    height: 10px;
    border-radius: 50%;
    background: currentcolor;
  }
}
