.crosshair {
  position: absolute;
  top: 50%;
  left: 50%;
  color: var(--color-textSecondary);
  translate: -50% -50%;
  pointer-events: none;
}
