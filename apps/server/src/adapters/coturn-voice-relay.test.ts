import { expect, test } from 'vitest';
import { createCoturnVoiceRelay } from './coturn-voice-relay.ts';

const relay = createCoturnVoiceRelay({ urls: ['turn:relay.example:3478'], secret: 'turn-secret' });
const grant = { participantId: 'rider-1', expiresAt: new Date('2027-01-11T09:41:00Z') };

test('signs a username that holds the expiry time', () => {
  expect(relay.createIceConfiguration(grant).iceServers).toEqual([
    // printf 1799660460:rider-1 | openssl dgst -sha1 -hmac turn-secret -binary | base64
    { urls: ['turn:relay.example:3478'], username: '1799660460:rider-1', credential: 'UPPQbp5wCzmKpLahLQmgMa5fZJQ=' },
  ]);
});

test('allows only relay candidates', () => {
  expect(relay.createIceConfiguration(grant).iceTransportPolicy).toBe('relay');
});
