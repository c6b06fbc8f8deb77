.navigation {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--color-brandSurface);
}

.brand {
  padding: 20px 22px 16px;
}

.links {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  padding: 2px 12px 14px;
  overflow-y: auto;
}

.link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: max(40px, var(--control-height));
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-onBrandSurfaceSecondary);
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: anywhere;

  &:hover,
  &[aria-current] {
    color: var(--color-onBrandSurface);
  }

  &:active,
  &[aria-current] {
    background: var(--color-brandSurfaceElevated);
  }

  &:focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: 0;
  }
}

.count {
  min-width: 22px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--color-accent);
  color: var(--color-onAccent);
  font-size: var(--mantine-font-size-xs);
  line-height: 22px;
  text-align: center;
}
