import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '@/styles/theme';

export type GestureName = 'move' | 'tilt' | 'fingers' | 'pinch';

// The hand and the figure are each drawn about their own foot, in a picture of 130 by 100.
const PALM = 'M-8 0V-8Q-14-14-13-22L-12-33Q0-38 13-31Q15-16 8-8V0Z';
const OPEN = {
  thumb: 'M-9-14Q-18-19-23-30',
  index: 'M-9-32L-13-55',
  middle: 'M-2-34V-61',
  ring: 'M5-33L8-57',
  little: 'M10-29L18-47',
};

interface Sketch {
  handTilt: number;
  fingers: string[];
  /** The fingers that do the work, in the accent colour. */
  busyFingers: string[];
  arrows: string;
  figure: { lean: number; nearArm: number; farArm: number; look: 1 | -1 };
}

const STANDING: Sketch['figure'] = { lean: 0, nearArm: -30, farArm: 30, look: 1 };

const SKETCHES: Record<GestureName, Sketch> = {
  move: {
    handTilt: 0,
    fingers: Object.values(OPEN),
    busyFingers: [],
    arrows:
      'M20 14H58M25 9L20 14L25 19M53 9L58 14L53 19M88 14H112M92 10L88 14L92 18M108 10L112 14L108 18',
    figure: STANDING,
  },
  tilt: {
    handTilt: 22,
    fingers: Object.values(OPEN),
    busyFingers: [],
    arrows: 'M22 24Q42 8 66 20M62 13L66 20L58 22',
    figure: { ...STANDING, lean: 24 },
  },
  fingers: {
    handTilt: 0,
    fingers: [OPEN.thumb, OPEN.middle, OPEN.ring],
    busyFingers: ['M-9-32L-19-53', 'M10-29L24-43'],
    arrows: 'M26 22Q15 23 10 32M9 25L10 32L17 31M58 30Q68 31 72 40M66 38L72 40L74 33',
    figure: { ...STANDING, nearArm: -100, farArm: 85 },
  },
  pinch: {
    handTilt: 0,
    fingers: ['M-2-34L-4-61', OPEN.ring, OPEN.little],
    busyFingers: ['M-9-14Q-24-16-28-30', 'M-9-32Q-12-48-21-46Q-28-44-28-36'],
    arrows: 'M112 19Q101 7 89 18M89 11V18H96',
    figure: { ...STANDING, look: -1 },
  },
};

function Hand({ handTilt, fingers, busyFingers }: Sketch): ReactElement {
  return (
    <G transform={`translate(40 90) rotate(${handTilt} 0 -14)`}>
      <Path d={[PALM, ...fingers, ...busyFingers].join('')} stroke={colors.ink} strokeWidth={9.6} />
      {busyFingers.map((finger) => (
        <Path key={finger} d={finger} stroke={colors.accent} strokeWidth={6.4} />
      ))}
      <Path d={fingers.join('')} stroke={colors.paper} strokeWidth={6.4} />
      <Path d={PALM} fill={colors.paper} stroke={colors.paper} strokeWidth={6.4} />
      <Path d="M-9-23Q-1-19-2-9M-3-27Q4-24 10-25" stroke={colors.onNightQuiet} strokeWidth={1.2} />
    </G>
  );
}

const SKIRT = 'M-5-30H5Q7-16 12-6H5V-2H11L9 1H1V-6H-3V-2H0V1H-8V-6H-12Q-7-16-5-30Z';
const CHEST = 'M-5-28Q-8-40-6-45L-1-48H2L6-45Q8-40 5-28Z';
const HEAD = 'M-2-47V-50Q-7-52-6-58L-12-54L-13-57L-6-61V-66H1L2-62H5V-59L9-54L6-53Q6-49 2-50V-47Z';
const ARM = 'M-2.5 0A2.5 2.5 0 0 1 2.5 0V10L8 16L11 21L6 19L3 21L-2.5 12Z';

function Figure({ lean, nearArm, farArm, look }: Sketch['figure']): ReactElement {
  return (
    <G transform="translate(99 93)" fill={colors.nightRaised}>
      <Path d={SKIRT} />
      <G transform={`rotate(${lean} 0 -30)`}>
        <Path d={CHEST} />
        <Path d={HEAD} transform={`scale(${look} 1)`} />
        <Path d={ARM} transform={`translate(5 -44) rotate(${nearArm})`} />
        <Path d={ARM} transform={`translate(-5 -44) rotate(${farArm})`} />
      </G>
    </G>
  );
}

/** A hand making a gesture, beside a figure that obeys it. It fills its parent. */
export function GestureDrawing({ name }: { name: GestureName }): ReactElement {
  const sketch = SKETCHES[name];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 130 100">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Hand {...sketch} />
        <Path d={sketch.arrows} stroke={colors.danger} strokeWidth={2.2} />
      </G>
      <Figure {...sketch.figure} />
    </Svg>
  );
}
