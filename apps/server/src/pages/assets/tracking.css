/*
 * The layout's Inter is 48 KB, and 85 KB more if a name has an Akan letter. This subset of its Latin file is made by
 * `fonttools varLib.instancer wght=400:700`, then `pyftsubset --unicodes=20-7E,A0-FF,2019 --layout-features=kern`.
 */
@font-face {
  font-family: 'Inter Subset';
  font-weight: 400 700;
  font-display: swap;
  src: url('inter-subset.woff2') format('woff2');
}

:root {
  --map-land: #eaede5;
  --map-park: #c8e5be;
  --map-water: #add5f0;
  --map-road: #ffffff;
  --map-road-casing: #d0d5c9;
  --map-label: #56615a;
  --map-route: #111814;
}

@media (prefers-color-scheme: dark) {
  :root {
    --map-land: #1c2320;
    --map-park: #1b3525;
    --map-water: #173a4f;
    --map-road: #39433e;
    --map-road-casing: #161b18;
    --map-label: #a3aea8;
    --map-route: #3dd68c;
  }
}

body {
  font-family: 'Inter Subset', system-ui, sans-serif;
}

.sheet {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.sheet:has(.status) {
  margin-block: auto;
  padding-bottom: 64px;
}

main:has(.map) {
  flex: 1;
  gap: 0;
  padding: 0;
}

.map + .sheet {
  position: relative;
  margin-top: -28px;
  padding: 24px 20px 20px;
  border-radius: 28px 28px 0 0;
  background: var(--background);
  box-shadow: 0 -12px 24px -8px rgb(0 0 0 / 12%);
}

.ride-check {
  padding: 16px 16px 8px;
  border-radius: 18px;
  color: var(--text);
}

.ride-check.danger {
  padding-bottom: 16px;
}

.ride-check strong {
  font-size: 1.3125rem;
  font-weight: 700;
}

.ride-check-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}

.ride-check-actions .button {
  flex: 1 1 8.25rem;
  padding-inline: 8px;
}

.ride-details {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
}

.status-icon,
.button.compact {
  flex: none;
}

.button.compact {
  min-height: 48px;
  padding-inline: 16px;
  font-size: 0.875rem;
}

.caption a {
  color: inherit;
  white-space: nowrap;
}

.pinned {
  position: sticky;
  bottom: 0;
  margin: auto -20px -20px;
  padding: 12px 20px max(20px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--background);
}

.progress {
  display: flex;
  gap: 5px;
  margin-top: 8px;
}

.progress span {
  flex: 1;
  height: 5px;
  border-radius: 3px;
  background: var(--border);
}

.progress .filled {
  background: var(--primary);
}

.location,
.driver {
  flex-wrap: wrap;
}

.location-text,
.driver-text {
  flex: 1 1 5.5rem;
}

.avatar {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  font-size: 16px;
  font-weight: 700;
}

.plate {
  padding: 3px 8px;
  border: 1px solid var(--on-accent);
  border-radius: 8px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
}

.trip {
  display: grid;
  gap: 14px;
  padding: 0;
  font-weight: 600;
  list-style: none;
}

.driver + .trip {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.trip li {
  position: relative;
  padding-left: 26px;
}

.trip li::before {
  position: absolute;
  top: 0.32rem;
  left: 0;
  width: 7px;
  height: 7px;
  border: 3px solid var(--text);
  border-radius: 3px;
  content: '';
}

.trip li:first-child::before {
  border-color: var(--primary);
  border-radius: 50%;
}

.trip li:first-child::after {
  position: absolute;
  inset: 22px auto -15px 5.5px;
  width: 2px;
  background: var(--border);
  content: '';
}

.map {
  position: relative;
  flex: 1;
  min-height: min(80vw, 400px);
  overflow: hidden;
  background: var(--map-land);
}

.map:has(.sos) {
  min-height: 30dvh;
}

/* The view box frames the route, and the campus drawing overflows it to fill the figure. */
.map svg {
  position: absolute;
  top: calc(50% - 14px);
  left: 50%;
  width: min(100%, 500px);
  overflow: visible;
  transform: translate(-50%, -50%);
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map figcaption {
  position: absolute;
  right: 0;
  top: 0;
  padding: 2px 8px;
  border-bottom-left-radius: 8px;
  background: var(--map-land);
  color: var(--map-label);
  font-size: 10px;
}

.map text {
  fill: var(--map-label);
  stroke: var(--map-land);
  stroke-width: 3px;
  font-size: 11px;
  font-weight: 600;
  text-anchor: middle;
  dominant-baseline: middle;
  paint-order: stroke;
}

.parks {
  fill: var(--map-park);
}

.water {
  fill: var(--map-water);
}

.service {
  --road-width: clamp(0.5px, var(--scale) * 6px, 3px);
}

.minor {
  --road-width: clamp(1.5px, var(--scale) * 12px, 6px);
}

.major {
  --road-width: clamp(3px, var(--scale) * 22px, 10px);
}

.road {
  stroke: var(--map-road);
  stroke-width: var(--road-width);
}

.road-casing {
  stroke: var(--map-road-casing);
  stroke-width: calc(var(--road-width) + min(1.5px, var(--scale) * 4px));
}

.route {
  stroke: var(--map-route);
  stroke-width: 4.5px;
  vector-effect: non-scaling-stroke;
}

.pickup,
.drop-off {
  fill: var(--background);
  stroke: var(--text);
  stroke-width: 5px;
}

.pickup {
  stroke: var(--primary);
}

.sos {
  fill: var(--danger);
  stroke: var(--background);
  stroke-width: 3px;
}

.sos-halo {
  fill: var(--danger);
  opacity: 0.2;
}

@media (min-width: 900px) {
  body:has(.map) > * {
    max-width: none;
  }

  main:has(.map) {
    flex-direction: row-reverse;
  }

  .map {
    border-top-left-radius: 28px;
  }

  .map + .sheet {
    width: 400px;
    margin-top: 0;
    box-shadow: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .moving {
    transition: transform 1.5s linear;
  }
}
