.brand,
main {
  max-width: 680px;
}

main {
  padding-block: 0 max(40px, env(safe-area-inset-bottom));
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

nav a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-inline: 16px;
  border-radius: 22px;
  background: var(--surface-muted);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

nav a[aria-current='page'] {
  background: var(--text);
  color: var(--background);
}

section {
  display: grid;
  gap: 12px;
}

h2 {
  margin-top: 12px;
  font-size: 1.25rem;
  letter-spacing: -0.017em;
}

main :is(p, li, dd) {
  color: var(--text-secondary);
}

ul,
ol {
  display: grid;
  gap: 10px;
  padding-left: 22px;
}

dl > div {
  padding-block: 14px;
  border-bottom: 1px solid var(--border);
}

dt {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  margin-bottom: 6px;
  font-weight: 600;
}

dd {
  font-size: 0.9375rem;
}

.period {
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 0.8125rem;
}
