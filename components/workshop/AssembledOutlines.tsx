import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { growBox } from '@/domain/boxes';
import { outlineOrGuide } from '@/domain/editor/outlining';
import { BARE_HIDE } from '@/domain/puppet/dyes';
import { posedBox, poseFigure, rigOf } from '@/domain/puppet/posing';
import { REST_POSE, RIVET_RADIUS } from '@/domain/puppet/skeleton';
import { isDrawn } from '@/domain/puppet/stages';
import { colors } from '@/styles/theme';
import type { Size } from '@/types/geometry';
import type { PartArt } from '@/types/puppet';

const MARGIN = 300;
const DRAWN = { fillOpacity: 0.7, strokeWidth: 22 };
const NOT_YET_DRAWN = { fillOpacity: 0.12, strokeWidth: 16, strokeDasharray: '70 70' };

interface AssembledOutlinesProps {
  parts: PartArt[];
  size: Size;
}

/** The pattern, pinned together. A part that is still to be drawn shows as its dashed guide. */
export function AssembledOutlines({ parts, size }: AssembledOutlinesProps): ReactElement {
  const outlined = parts.map((part) => ({ ...part, outlinePath: outlineOrGuide(part) }));
  const placements = poseFigure(rigOf(outlined), REST_POSE).parts;
  const { x, y, width, height } = growBox(posedBox(outlined, REST_POSE), MARGIN);

  return (
    <View accessible role="img" aria-label="The whole figure">
      <Svg {...size} viewBox={`${x} ${y} ${width} ${height}`}>
        {parts.map((part, index) => {
          const { pivot, at, degrees } = placements[part.kind];
          return (
            <G
              key={part.kind}
              transform={`translate(${at.x} ${at.y}) rotate(${degrees}) translate(${-pivot.x} ${-pivot.y})`}
            >
              <Path
                {...(isDrawn(part) ? DRAWN : NOT_YET_DRAWN)}
                d={outlined[index].outlinePath}
                fill={BARE_HIDE}
                stroke={colors.accentInk}
                strokeLinejoin="round"
              />
              {part.parentKind && (
                <Circle cx={pivot.x} cy={pivot.y} r={RIVET_RADIUS} fill={colors.nightRaised} />
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
