export default async function tearDownJestRun() {
  await globalThis.tearDownTestRun();
}
