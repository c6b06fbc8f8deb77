import type { SosEvent } from '@campus-ride/domain/sos/schemas';
import { describeSos, formatLocationCaption, needsComposer } from './describe-sos';
import { buildServerView, buildStoredView } from './sos-view';

const NOW = '2027-01-11T09:41:00.000Z';

function buildView(overrides: Partial<SosEvent>) {
  const event: SosEvent = {
    id: '3f0c6d52-6a0e-4c56-9d43-0d5b1f7a9c11',
    actorType: 'rider',
    bookingId: null,
    position: null,
    triggeredAt: NOW,
    wasComposerOpened: false,
    isMarkedSafe: false,
    details: { locationName: null, car: null, trip: null, riderNames: [] },
    contact: { name: 'Mum', phone: '+233244000111' },
    contactSms: { status: 'delivered', updatedAt: NOW },
    safeSms: null,
    staff: { status: 'sent', name: null, message: null },
    ...overrides,
  };
  return buildServerView(event, [], new Date(NOW));
}

test.each([
  ['sent', 'We’re letting Mum and campus staff know.'],
  ['delivered', 'We’ve told Mum, and your location is no longer shared.'],
  ['retrying', 'We couldn’t tell Mum. Text or call them yourself.'],
  ['failed', 'We couldn’t tell Mum. Text or call them yourself.'],
])('describes an "I’m safe" SMS that is %s', (status, expected) => {
  const view = buildView({ isMarkedSafe: true, safeSms: { status, updatedAt: NOW } });

  expect(describeSos(view).subtitle).toBe(expected);
});

test('offers the composer for an "I’m safe" SMS that the server did not send', () => {
  expect(needsComposer(buildView({ isMarkedSafe: true }))).toBe(true);
});

test.each([
  ['queued', false],
  ['deferred', true],
  ['retrying', true],
  ['sent', false],
  ['failed', true],
])('for an SOS message that is %s, needsComposer is %s', (status, expected) => {
  expect(needsComposer(buildView({ contactSms: { status, updatedAt: NOW } }))).toBe(expected);
});

test('describes an SOS message that a daily limit dropped as failed', () => {
  expect(describeSos(buildView({ contactSms: null })).title).toBe('We couldn’t text Mum');
});

test('does not say that sharing has stopped while the server lacks the "I’m safe" of a logged event', () => {
  const { event } = buildView({ isMarkedSafe: true });

  const view = buildStoredView({ ...event, syncStatus: 'failed' });

  expect(describeSos(view).subtitle).toBe('We’ll let Mum and campus staff know when you’re back online.');
});

test.each([
  ['2027-01-11T09:40:30.000Z', 'If you call, tell them'],
  ['2027-01-11T09:38:00.000Z', 'Where you were at 9:38 am'],
])('captions a position from %s as "%s"', (reportedAt, expected) => {
  const { event } = buildView({ position: { lat: 5.65, lng: -0.19, reportedAt } });

  expect(formatLocationCaption(event.report, new Date(NOW))).toBe(expected);
});
