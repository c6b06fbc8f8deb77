form {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 8px;
}

.field-label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 2px solid transparent;
  border-radius: 14px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
  font-size: 1.125rem;
}

.field::placeholder {
  color: var(--text-secondary);
}

.field:focus {
  border-color: var(--text);
  outline: 0;
  background: var(--background);
}

.field[aria-invalid] {
  border-color: var(--danger);
}

.field-error {
  --icon-size: 18px;
  display: flex;
  gap: 8px;
  color: var(--danger);
  font-size: 0.875rem;
  line-height: 1.3;
}

.networks {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5rem, 1fr));
  gap: 8px;
}

.network {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 14px 4px;
  border-radius: 18px;
  box-shadow: inset 0 0 0 1px var(--border);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}

.network:active {
  background: var(--surface-muted);
}

.network:has(:checked) {
  background: var(--primary-soft);
}

.network input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  background: none;
  appearance: none;
  cursor: pointer;
}

.network input:checked {
  border: 2px solid var(--primary);
}

.network-mark {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  color: #ffffff;
}

.network-mark.mtn {
  background: #ffcb05;
  color: #111814;
}

.network-mark.telecel {
  background: #e2231a;
}

.network-mark.at {
  background: #1f4aa8;
}

.summary {
  padding: 20px;
  border-radius: 18px;
  background: var(--surface-muted);
}

.summary .row {
  flex-wrap: wrap;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

@media (prefers-reduced-motion: no-preference) {
  .waiting {
    animation: pulse 1.6s ease-out infinite;
  }
}

@keyframes pulse {
  from {
    box-shadow: 0 0 0 0 var(--warning-soft);
  }
  to {
    box-shadow: 0 0 0 16px transparent;
  }
}
