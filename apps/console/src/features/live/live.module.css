.layout {
  display: flex;
}

.attention,
.lists {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 18px var(--page-padding);
}

.overview {
  position: relative;

  &[data-stale] {
    filter: grayscale(1);
  }
}

.statistics {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px 32px;
  margin: 0;
  padding: 12px var(--page-padding);
  border-top: 1px solid var(--color-border);

  & dt {
    color: var(--color-textSecondary);
    font-size: var(--mantine-font-size-xs);
  }

  & dd {
    margin: 0;
    font-size: var(--mantine-font-size-xl);
    font-weight: 700;
    line-height: 1.3;
    letter-spacing: -0.02em;
  }
}

/* One column: what needs attention, the map, then the lists. */
@media (width < 48em) {
  .layout {
    flex-direction: column;
  }

  .panel {
    display: contents;
  }

  .lists {
    order: 1;
  }
}

@media (width >= 48em) {
  .layout {
    height: 100%;
  }

  .panel {
    flex: 0 0 420px;
    border-right: 1px solid var(--color-border);
    overflow-y: auto;
  }

  .lists {
    padding-top: 4px;
  }

  .overview {
    flex: 1;
  }

  .statistics {
    position: absolute;
    top: 16px;
    left: 16px;
    z-index: 1;
    display: flex;
    flex-wrap: wrap;
    margin-right: 16px;
    padding: 12px 20px;
    border: 0;
    border-radius: var(--mantine-radius-lg);
    background: var(--color-background);
    box-shadow: var(--mantine-shadow-md);
  }
}
