// Pitches are MIDI note numbers. Each chord lasts one bar of eight steps: its first pitch is the bass, and `pattern`
// indexes the other four, with null for a rest.
export const TRACKS = [
  {
    name: 'Morning light',
    beatsPerMinute: 96,
    chords: [
      [36, 60, 64, 67, 71],
      [45, 60, 64, 67, 69],
      [41, 60, 64, 65, 69],
      [43, 59, 62, 67, 69],
    ],
    pattern: [0, 2, 3, 1, null, 2, 3, 2],
  },
  {
    name: 'Slow evening',
    beatsPerMinute: 72,
    chords: [
      [38, 57, 60, 64, 65],
      [43, 58, 62, 65, 69],
      [36, 58, 62, 64, 67],
      [41, 57, 60, 64, 67],
    ],
    pattern: [3, null, 1, 2, null, 0, 1, null],
  },
  {
    name: 'Kitchen dance',
    beatsPerMinute: 120,
    chords: [
      [40, 59, 62, 64, 67],
      [36, 60, 64, 67, 71],
      [43, 59, 62, 67, 71],
      [38, 57, 62, 66, 69],
    ],
    pattern: [0, 3, 2, 0, 3, 2, 1, 3],
  },
];

/** A steady tone in each channel, for telling Left from Right. */
export const STEREO_TEST = { name: 'Stereo test', frequenciesHz: [440, 660], level: 0.2 };
