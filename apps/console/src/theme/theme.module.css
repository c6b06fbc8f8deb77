.button {
  --button-height-sm: var(--control-height);
  --button-padding-x-sm: 14px;
  font-weight: 600;
}

.inputWrapper {
  --input-height-sm: var(--control-height);

  &[data-variant='default']:not([data-error]) {
    --input-bd: var(--color-borderStrong);
  }

  &[data-variant='filled'] {
    --input-bg: var(--color-surfaceMuted);
  }
}

.input:is(:focus, :focus-within) {
  box-shadow: 0 0 0 1px var(--input-bd);
}

/* iOS zooms into a field whose text is smaller. */
@media (pointer: coarse) {
  .input {
    font-size: 16px;
  }
}

.inputLabel {
  margin-bottom: 4px;
  font-weight: 600;
}

.choice:not(:checked) {
  border-color: var(--color-borderStrong);
}

.menuItem {
  min-height: var(--control-height);
}

.modalTitle {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.modalContent {
  border: 1px solid var(--color-border);
}

.paper {
  --paper-border-color: var(--color-border);
}

.segmentedControl {
  background: var(--color-surfaceMuted);
}

.segmentLabel {
  display: grid;
  place-items: center;
  min-height: calc(var(--control-height) - 8px);
  padding: 0 14px;
  font-weight: 600;

  &:not([data-active]) {
    color: var(--color-textSecondary);
  }
}

.table {
  --table-border-color: var(--color-border);
  --table-hover-color: var(--color-surfaceMuted);
}

.tableHeader {
  color: var(--color-textSecondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}
