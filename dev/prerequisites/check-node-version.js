// Plain JavaScript, because an older Node cannot run the TypeScript entry points.
const MIN_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < MIN_MAJOR_VERSION) {
  console.error(
    `Campus Ride needs Node ${MIN_MAJOR_VERSION} or later, but this is Node ${process.versions.node}. ` +
      'Install it from https://nodejs.org, then run "npm ci" again.',
  );
  process.exit(1);
}
