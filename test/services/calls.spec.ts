import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { test as browserTest } from '@campus-ride/test-support/browser/browser-test';
import { openRideInBothApps, expectActiveCall } from '@campus-ride/test-support/browser/safety';
import { expect, type Page } from '@playwright/test';
import { startCoturn } from './coturn.ts';

declare const peerConnections: RTCPeerConnection[];

const test = browserTest.extend({
  app: async ({ app }, provideFixture) => {
    const coturn = await startCoturn(app);
    await provideFixture(app);
    await coturn.disposeAsync();
  },
});

async function recordPeerConnections(page: Page) {
  await page.addInitScript(() => {
    Object.assign(window, { peerConnections: [] });
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        peerConnections.push(this);
      }
    };
  });
}

function listCallStatistics(page: Page) {
  return page.evaluate(async () => {
    const statistics: { type: string; candidateType?: string; totalAudioEnergy?: number }[] = [];
    (await peerConnections.at(-1)?.getStats())?.forEach((entry) => statistics.push(entry));
    return statistics;
  });
}

async function getReceivedAudioEnergy(page: Page) {
  return (await listCallStatistics(page)).find(({ type }) => type === 'inbound-rtp')?.totalAudioEnergy ?? 0;
}

/** The types of every local and remote candidate, whether or not it was selected. */
async function listCandidateTypes(page: Page) {
  return [...new Set((await listCallStatistics(page)).flatMap(({ candidateType }) => candidateType ?? []))];
}

for (const { callerRole, buttonName } of [
  { callerRole: 'rider', buttonName: 'Call driver' },
  { callerRole: 'driver', buttonName: 'Call Ama' },
]) {
  test(`a call from the ${callerRole} carries audio both ways on relay candidates`, async ({
    app,
    page: riderPage,
    createPage,
  }) => {
    const driverPage = await createPage();
    const [callerPage, calleePage] = callerRole === 'rider' ? [riderPage, driverPage] : [driverPage, riderPage];
    await Promise.all([riderPage, driverPage].map(recordPeerConnections));
    await openRideInBothApps(app, riderPage, driverPage);

    await callerPage.getByRole('button', { name: buttonName }).click();
    await calleePage.getByRole('button', { name: 'Answer' }).click();

    for (const page of [callerPage, calleePage]) {
      await expectActiveCall(page);
      await expect.poll(() => getReceivedAudioEnergy(page)).toBeGreaterThan(0.001);
      expect(await listCandidateTypes(page)).toEqual(['relay']);
    }
  });
}

test('coturn refuses an expired credential', async ({ app, page }) => {
  const grant = { participantId: 'rider', expiresAt: new Date(Date.now() - HOUR_MS) };
  await page.goto('/health');

  const errorCode = await page.evaluate(async (configuration) => {
    const peer = new RTCPeerConnection(configuration);
    const candidateError = new Promise((resolve) =>
      peer.addEventListener('icecandidateerror', (event) => resolve(event.errorCode)),
    );
    peer.addTransceiver('audio');
    await peer.setLocalDescription();
    return candidateError;
  }, app.context.voiceRelay.createIceConfiguration(grant));

  expect(errorCode).toBe(401);
});
