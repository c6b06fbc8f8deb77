.map {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  background: var(--color-mapLand);

  &[data-framed] {
    border: 1px solid var(--color-border);
    border-radius: var(--mantine-radius-lg);
  }

  & .canvas {
    position: absolute;
    inset: 0;
    font: inherit;
  }

  /* MapLibre's zoom icons are black images. */
  [data-mantine-color-scheme='dark'] & :global(.maplibregl-ctrl-group) {
    filter: invert(0.84);
  }
}

.attribution {
  position: absolute;
  bottom: 4px;
  left: 10px;
  padding: 0 4px;
  border-radius: 4px;
  background: var(--color-mapLand);
  color: var(--color-mapLabel);
  font-size: 10px;
}
