.car,
.waypoint,
.incident {
  cursor: default;
  pointer-events: auto;
}

.car {
  position: relative;

  & img {
    display: block;
    width: 24px;
    height: 40px;
  }

  &[data-stale] img {
    opacity: 0.45;
  }

  & span {
    position: absolute;
    top: -6px;
    right: -14px;
    width: 19px;
    border: 1.5px solid var(--color-background);
    border-radius: 50%;
    background: var(--color-primary);
    color: var(--color-onPrimary);
    font-size: 11px;
    font-weight: 700;
    line-height: 16px;
    text-align: center;
  }
}

.waypoint {
  width: 20px;
  height: 20px;
  border: 6px solid var(--color-primary);
  border-radius: 50%;
  background: var(--color-background);
  box-shadow: 0 0 0 2px var(--color-background);

  &[data-kind='unmatchedPickup'] {
    border-color: var(--color-accent);
    background: var(--color-onAccent);
  }

  &[data-kind='dropOff'] {
    border-color: var(--color-text);
    border-radius: 4px;
  }
}

.incident {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--color-danger) 24%, transparent);

  &::after {
    content: '';
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: var(--color-danger);
    box-shadow: 0 0 0 3px var(--color-background);
  }
}
