@import url('tracking.css');

h2 {
  font-size: 1.0625rem;
}

.badge {
  align-self: flex-start;
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.summary {
  padding: 16px;
  border-radius: 18px;
}

.people,
.timeline {
  padding: 0;
  list-style: none;
}

.people li {
  flex-wrap: wrap;
  padding-block: 10px;
}

.people li + li {
  border-top: 1px solid var(--border);
}

.person {
  flex: 1 1 7rem;
}

.timeline {
  margin-top: 12px;
  font-size: 0.875rem;
  line-height: 1.36;
}

.timeline li {
  display: grid;
  grid-template-columns: 4.75rem 1fr;
}

.timeline li > div {
  position: relative;
  padding: 0 0 16px 18px;
  border-left: 2px solid var(--border);
}

.timeline li:last-child > div {
  border-left-color: transparent;
}

.timeline li > div::before {
  position: absolute;
  top: 0;
  left: -10px;
  width: 10px;
  height: 10px;
  border: 4px solid var(--background);
  border-radius: 50%;
  background: var(--text-secondary);
  content: '';
}

@media (min-width: 900px) {
  /* The sheet can be several windows tall. */
  .map {
    position: sticky;
    top: 0;
    max-height: 100dvh;
  }
}
