import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

const VIEW_WIDTH = 260;
const VIEW_HEIGHT = 232;
const ROOF_PATH = 'M8 96 121 12a15 15 0 0 1 18 0l113 84';

// Each of these paths is drawn around its own centre.
const PHONE_PATH = 'M-6-17h12a4 4 0 0 1 4 4v26a4 4 0 0 1-4 4H-6a4 4 0 0 1-4-4v-26a4 4 0 0 1 4-4zM-2 11h4';
const LAPTOP_PATH = 'M-14 7V-8a3 3 0 0 1 3-3h22a3 3 0 0 1 3 3V7zM-18 12h36';
const SPEAKER_PATH =
  'M-8-17H8a4 4 0 0 1 4 4v26a4 4 0 0 1-4 4H-8a4 4 0 0 1-4-4v-26a4 4 0 0 1 4-4zM-5 5a5 5 0 1 0 10 0 5 5 0 1 0-10 0M0-9v.5';
const NEAR_WAVES_PATH = 'M24-8a14 14 0 0 1 0 16M-24-8a14 14 0 0 0 0 16';
const FAR_WAVES_PATH = 'M32-14a25 25 0 0 1 0 28M-32-14a25 25 0 0 0 0 28';
const EMBLEM_PATHS = {
  note: 'M-6 11V-11l19-4V7M-6-4l19-4M-6 11a5 5 0 1 1-10 0 5 5 0 1 1 10 0M13 7A5 5 0 1 1 3 7a5 5 0 1 1 10 0',
  wifi: 'M-20-5a29 29 0 0 1 40 0M-13 2a19 19 0 0 1 26 0M-6 9a9 9 0 0 1 12 0M0 15v.5',
  lock: 'M-9-3H9a4 4 0 0 1 4 4v12a4 4 0 0 1-4 4H-9a4 4 0 0 1-4-4V1a4 4 0 0 1 4-4zM-7-3v-6a7 7 0 0 1 14 0v6M0 5v4',
};

const PHONE_ROOM = { x: 76, y: 198, devicePath: PHONE_PATH };
const LAPTOP_ROOM = { x: 76, y: 126, devicePath: LAPTOP_PATH };
const SPEAKER_ROOMS = [
  { x: 184, y: 126, devicePath: PHONE_PATH },
  { x: 184, y: 198, devicePath: SPEAKER_PATH },
];

function Room({ x, y, devicePath, tone }) {
  const { colors } = useTheme();
  const isSounding = tone !== 'neutral';
  return (
    <G transform={`translate(${x} ${y})`} stroke={isSounding ? colors[tone] : colors.outline}>
      <Rect
        x={-50}
        y={-32}
        width={100}
        height={64}
        rx={14}
        fill={colors.tints[tone]}
        strokeWidth={1}
        strokeOpacity={0.3}
      />
      <Path d={devicePath} />
      {isSounding && <Path d={NEAR_WAVES_PATH} strokeOpacity={0.8} />}
      {isSounding && <Path d={FAR_WAVES_PATH} strokeOpacity={0.4} />}
    </G>
  );
}

/** A house in cross-section, with the source and up to three speakers sounding. */
export function HouseScene({ width, speakerCount, emblem, isSourceComputer = false }) {
  const { colors } = useTheme();
  // The source comes first.
  const rooms = isSourceComputer
    ? [LAPTOP_ROOM, ...SPEAKER_ROOMS, PHONE_ROOM]
    : [PHONE_ROOM, ...SPEAKER_ROOMS, LAPTOP_ROOM];
  const getSpeakerTone = (roomIndex) => (roomIndex <= speakerCount ? 'brand' : 'neutral');

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d={ROOF_PATH} stroke={colors.brand} strokeWidth={8} />
        <Path d={EMBLEM_PATHS[emblem]} transform="translate(130 60)" stroke={colors.text} />
        {rooms.map((room, roomIndex) => (
          <Room key={roomIndex} tone={roomIndex === 0 ? 'accent' : getSpeakerTone(roomIndex)} {...room} />
        ))}
      </G>
    </Svg>
  );
}
