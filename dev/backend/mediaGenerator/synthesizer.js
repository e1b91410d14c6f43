import { createSeededRandom } from "../seed/seededRandom.js";

export const SAMPLE_RATE = 32000;

const MINOR_SCALE_SEMITONES = [0, 2, 3, 5, 7, 8, 10];
const STEPS_PER_BAR = 16;
const FULL_TURN = 2 * Math.PI;

/** Returns the frequency in hertz of a scale `degree` above the MIDI note `rootNote`. */
function getFrequency(rootNote, degree) {
  const note =
    rootNote + 12 * Math.floor(degree / 7) + MINOR_SCALE_SEMITONES[degree % 7];
  return 440 * 2 ** ((note - 69) / 12);
}

// A voice maps the seconds since the start of its note to an amplitude.
function createKickVoice() {
  return (time) =>
    0.5 *
    Math.sin(FULL_TURN * (48 * time - 4 * Math.exp(-30 * time))) *
    Math.exp(-11 * time);
}

function createNoiseVoice({ gain, decayRate }) {
  return (time) =>
    gain *
    ((Math.sin(time * 1e6) * 43758.5453) % 1) *
    Math.exp(-decayRate * time);
}

function createToneVoice(frequency, { gain, decayRate }) {
  return (time) => {
    const phase = FULL_TURN * frequency * time;
    const envelope = Math.min(1, time * 200) * Math.exp(-decayRate * time);
    return gain * envelope * Math.sin(phase + 1.6 * envelope * Math.sin(phase));
  };
}

/** Returns the voices that start on the sixteenth note `stepIndex`. The drums enter in bar 3 and the melody in bar 5. */
function listStepVoices(stepIndex, { rootNote, chordDegrees }, melody) {
  const barIndex = Math.floor(stepIndex / STEPS_PER_BAR);
  const step = stepIndex % STEPS_PER_BAR;
  const chordDegree = chordDegrees[barIndex % chordDegrees.length];
  const melodyDegree = melody[stepIndex % melody.length];
  const createNote = (degree, envelope) =>
    createToneVoice(getFrequency(rootNote, chordDegree + degree), envelope);
  const voices = [];

  if ([0, 3, 6, 10, 13].includes(step)) {
    voices.push(
      ...[7, 9, 11].map((degree) =>
        createNote(degree, { gain: 0.08, decayRate: 6 }),
      ),
    );
  }
  if (step % 4 === 2) {
    voices.push(
      createNote(0, { gain: 0.24, decayRate: 9 }),
      createNoiseVoice({ gain: 0.07, decayRate: 60 }),
    );
  }
  if (barIndex >= 2 && step % 4 === 0) {
    voices.push(createKickVoice());
  }
  if (barIndex >= 2 && step % 8 === 4) {
    voices.push(createNoiseVoice({ gain: 0.14, decayRate: 24 }));
  }
  if (barIndex >= 4 && melodyDegree !== null) {
    voices.push(createNote(melodyDegree, { gain: 0.11, decayRate: 8 }));
  }
  return voices;
}

/** Returns a dance track as mono 32-bit float samples. */
export function synthesizeTrack({ key, durationSec, composition }) {
  const random = createSeededRandom(key);
  const melody = Array.from({ length: 2 * STEPS_PER_BAR }, () =>
    random.pickItem([14, 16, 18, 21, null, null, null]),
  );
  const samples = new Float32Array(durationSec * SAMPLE_RATE);
  const samplesPerStep = Math.round(
    (SAMPLE_RATE * 15) / composition.beatsPerMinute,
  );

  for (
    let stepIndex = 0;
    stepIndex * samplesPerStep < samples.length;
    stepIndex += 1
  ) {
    const noteSamples = samples
      .subarray(stepIndex * samplesPerStep)
      .subarray(0, SAMPLE_RATE);
    for (const getAmplitude of listStepVoices(stepIndex, composition, melody)) {
      for (let index = 0; index < noteSamples.length; index += 1) {
        noteSamples[index] += getAmplitude(index / SAMPLE_RATE);
      }
    }
  }
  return samples;
}
