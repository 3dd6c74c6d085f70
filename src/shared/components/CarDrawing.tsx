import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useContentColor, type ContentTone } from '../theme/useContentColor';
import { isKnownCarType, type KnownCarType } from '../utils/carTypes';

const VIEW_WIDTH = 160;
const VIEW_HEIGHT = 76;
const wheelCenters = [28, 48, 112, 132];

/** The underframe, the couplers, the bogie frames and the rail. */
const runningGearPath =
  'M10 50h140M3 47h7M150 47h7M3 44v6M157 44v6M33 50l5 6 5-6M117 50l5 6 5-6M2 73h156';

const bodyPaths: Record<KnownCarType, { outline: string; details: string }> = {
  gondola: {
    outline: 'M10 50V16M150 50V16M8 16h144',
    details: 'M30 16v34M50 16v34M70 16v34M90 16v34M110 16v34M130 16v34M10 21h140',
  },
  covered: {
    outline: 'M10 50V14q0-7 10-7h120q10 0 10 7v36',
    details:
      'M10 15h140M62 50V20h36v30M80 20v30M76 33v6M84 33v6M27 15v35M44 15v35M116 15v35M133 15v35',
  },
  tank: {
    outline:
      'M28 13h104c20 0 20 32 0 32H28C8 45 8 13 28 13ZM71 13V7h18v6M68 6h24M10 50v-5M150 50v-5',
    details: 'M38 13v37M122 13v37M75 13v44M85 13v44M75 21h10M75 29h10M75 37h10M75 56h10',
  },
  flat: {
    outline: 'M10 50V41h140v9M60 50l7 7h26l7-7',
    details: 'M14 50V24M40 50V24M67 50V24M93 50V24M120 50V24M146 50V24',
  },
  hopper: {
    outline: 'M12 11h136v14l-26 25M12 11v14l26 25M60 50l5 10h8l7-10 7 10h8l5-10',
    details:
      'M38 11v39M59 11v39M80 11v39M101 11v39M122 11v39M12 25v25M148 25v25M42 11V6h16v5M72 11V6h16v5M102 11V6h16v5',
  },
};

const genericBodyPaths = {
  outline: 'M10 50V19q0-5 5-5h130q5 0 5 5v31',
  details: 'M22 25h44M22 33h26M114 39h24',
};

interface CarDrawingProps {
  /** A type without a drawing of its own gets a generic car. */
  type: string;
  width?: number;
  tone?: ContentTone;
}

export function CarDrawing({ type, width = 150, tone = 'green' }: CarDrawingProps): ReactElement {
  const color = useContentColor(tone);
  const body = isKnownCarType(type) ? bodyPaths[type] : genericBodyPaths;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <G
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={body.outline} />
          <Path d={body.details} strokeWidth={1.6} />
          <Path d={runningGearPath} />
          {wheelCenters.map((centerX) => (
            <G key={centerX}>
              <Circle cx={centerX} cy={63} r={7.5} />
              <Circle cx={centerX} cy={63} r={1} strokeWidth={2} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
