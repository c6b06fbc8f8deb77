import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useRef, useState } from 'react';

const TONE_FREQUENCIES_HZ = [880, 660, 880, 660];
const TONE_SECONDS = 0.2;
const LOOP_SECONDS = 3;
const AMPLITUDE = 0.4;

/** The tones, followed by silence. A looping buffer keeps sounding in a background tab, whose timers are throttled. */
function createAlarmBuffer({ sampleRate }: AudioContext): AudioBuffer {
  const buffer = new AudioBuffer({ length: LOOP_SECONDS * sampleRate, sampleRate });
  const samples = Float32Array.from({ length: buffer.length }, (_, index) => {
    const seconds = index / sampleRate;
    const frequencyHz = TONE_FREQUENCIES_HZ[Math.floor(seconds / TONE_SECONDS)] ?? 0;
    return AMPLITUDE * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

/** Sounds while the component is mounted. `isBlocked` is true while the browser requires a click or a key press first. */
export function useAlarm(): { isBlocked: boolean } {
  const audioContextRef = useRef<AudioContext>(null);
  const [isBlocked, setIsBlocked] = useState(true);

  useEffect(() => {
    const audioContext = new AudioContext();
    const updateState = (): void => setIsBlocked(audioContext.state !== 'running');
    const source = new AudioBufferSourceNode(audioContext, { buffer: createAlarmBuffer(audioContext), loop: true });
    source.connect(audioContext.destination);
    source.start();
    audioContext.addEventListener('statechange', updateState);
    audioContextRef.current = audioContext;
    updateState();

    return (): void => {
      audioContext.removeEventListener('statechange', updateState);
      void audioContext.close();
    };
  }, []);

  const resumeAudio = (): void => void audioContextRef.current?.resume();
  useWindowEvent('click', resumeAudio);
  useWindowEvent('keydown', resumeAudio);
  return { isBlocked };
}
