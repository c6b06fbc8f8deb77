import setUpTestRun from '../global-setup.ts';

export default async function setUpJestRun() {
  // A global is Jest's documented way to pass state to the teardown module.
  globalThis.tearDownTestRun = await setUpTestRun();
}
