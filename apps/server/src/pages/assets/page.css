/* The values repeat the apps' design tokens, since the server does not import the UI package. */
:root {
  --background: #ffffff;
  --surface-muted: #f3f4f1;
  --border: #e4e6e1;
  --text: #111814;
  --text-secondary: #5b655f;
  --primary: #0b6b43;
  --on-primary: #ffffff;
  --primary-soft: #e6f4ec;
  --accent: #ffc532;
  --on-accent: #111814;
  --warning: #7a5200;
  --warning-soft: #fff4d1;
  --danger: #c3261c;
  --on-danger: #ffffff;
  --danger-soft: #fdecea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121614;
    --surface-muted: #1e2421;
    --border: #2c3430;
    --text: #f2f5f3;
    --text-secondary: #a3aea8;
    --primary: #3dd68c;
    --on-primary: #06210f;
    --primary-soft: #15301f;
    --warning: #ffd772;
    --warning-soft: #352a0c;
    --danger: #ff7a70;
    --on-danger: #2b0502;
    --danger-soft: #3a1a17;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.44 'Inter Variable',
    system-ui,
    sans-serif;
  letter-spacing: -0.006em;
  overflow-wrap: anywhere;
  text-wrap-style: pretty;
}

.kente {
  height: 8px;
  background:
    repeating-linear-gradient(
      90deg,
      #ffc532 0 22px,
      transparent 22px 44px,
      #c3261c 44px 52px,
      #111814 52px 58px,
      #c3261c 58px 66px,
      transparent 66px 88px
    ),
    linear-gradient(#17a05e 35%, #ffc532 35% 65%, #17a05e 65%);
}

.brand,
.connection,
main {
  width: 100%;
  max-width: 480px;
  margin-inline: auto;
  padding-inline: 20px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 16px;
  font-weight: 700;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  padding-block: 12px max(20px, env(safe-area-inset-bottom));
}

h1 {
  font-size: min(1.75rem, 11vw);
  line-height: 1.21;
  letter-spacing: -0.025em;
}

strong {
  color: var(--text);
  font-weight: 600;
}

.display {
  font-size: min(2.75rem, 13vw);
  font-weight: 700;
  line-height: 1.09;
  letter-spacing: -0.032em;
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 1.36;
}

.centered {
  text-align: center;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.icon {
  display: inline-flex;
  flex: none;
}

.icon svg {
  width: var(--icon-size, 20px);
  height: var(--icon-size, 20px);
}

.status-icon {
  --icon-size: 30px;
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
}

.status {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  margin-top: auto;
  padding-block: 24px 8px;
  text-align: center;
}

.status:only-child {
  margin-bottom: auto;
  padding-bottom: 96px;
}

.status p {
  max-width: 20rem;
}

.status .status-icon {
  margin-bottom: 12px;
}

.banner {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 14px;
  font-size: 0.875rem;
  font-weight: 600;
}

.banner-detail {
  display: block;
  font-weight: 400;
}

.success {
  background: var(--primary-soft);
  color: var(--primary);
}

.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.muted {
  background: var(--surface-muted);
  color: var(--text);
}

.actions {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-top: auto;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.muted {
  background: var(--surface-muted);
  color: var(--text);
}

.button.danger {
  background: var(--danger);
  color: var(--on-danger);
}

.button.plain {
  min-height: 48px;
  background: none;
  color: var(--text-secondary);
  font-size: 1rem;
}

@media (min-width: 600px) {
  main {
    flex: none;
  }
}
