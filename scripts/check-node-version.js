// Plain JavaScript, so that a Node too old to run the TypeScript sources can still explain why.
const REQUIRED_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < REQUIRED_MAJOR_VERSION) {
  console.error(
    `This project needs Node ${REQUIRED_MAJOR_VERSION} or later, and this is Node ${process.versions.node}.`,
  );
  console.error(
    `Install Node ${REQUIRED_MAJOR_VERSION} (for example "nvm install"), then run "npm ci" and this command again.`,
  );
  process.exit(1);
}
