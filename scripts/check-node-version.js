// Plain JavaScript, because the Node versions that it rejects cannot run TypeScript.
const MIN_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < MIN_MAJOR_VERSION) {
  console.error(
    `This project needs Node ${MIN_MAJOR_VERSION} or later, and this is Node ${process.versions.node}. ` +
      'Install it from https://nodejs.org or with `nvm install`, then run `npm ci` again.',
  );
  process.exit(1);
}
