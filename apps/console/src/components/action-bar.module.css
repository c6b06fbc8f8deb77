.actionBar {
  position: sticky;
  bottom: 12px;
  z-index: 2;
  margin-top: auto;
  background: var(--color-surfaceMuted);

  & button:disabled {
    background: var(--color-border);
  }
}

/* Keeps a focused field from scrolling in under the bar. */
main:has(.actionBar) {
  scroll-padding-bottom: 150px;
}
