.list {
  margin: 0 0 -10px;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
  border-top: 1px solid var(--color-border);
}

.text {
  flex: 1;
  min-width: 0;

  & a:is(:hover, :active) {
    text-decoration: underline;
  }
}

.trailing {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  font-variant-numeric: tabular-nums;
}
