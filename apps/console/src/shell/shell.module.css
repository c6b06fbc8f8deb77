.shell {
  display: flex;
  height: 100dvh;
}

.sidebar {
  flex: 0 0 216px;

  @media (width < 62em) {
    display: none;
  }
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.page {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow-y: auto;
  outline-offset: -2px;
}

.skipLink {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1;
  padding: 10px 14px;
  border-radius: var(--mantine-radius-md);
  background: var(--color-accent);
  color: var(--color-onAccent);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.topBar {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px var(--page-padding);
  border-bottom: 1px solid var(--color-border);
}

@media print {
  .shell {
    height: auto;
  }

  .sidebar,
  .topBar,
  .skipLink {
    display: none;
  }

  .page {
    overflow: visible;
  }
}
