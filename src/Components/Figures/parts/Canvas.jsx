import { upTo } from '@tenleaf/rules/figures/reading';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fonts } from '@/theme';
import { boundsOf, flatMarks } from './marks';

export const CANVAS_MARGIN = 2;

// Half the height of a digit, in ems. Platforms disagree on baselines, so text is centered by hand.
const HALF_DIGIT = 0.35;

const through = (points) =>
  `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;

function latticePath({ points: [[left, top], [right, bottom]], cells: [columns, rows] }) {
  const cuts = (count, from, to) =>
    upTo(count - 1).map((index) => from + ((to - from) * (index + 1)) / count);
  return [
    ...cuts(columns, left, right).map((x) => `M${x} ${top}V${bottom}`),
    ...cuts(rows, top, bottom).map((y) => `M${left} ${y}H${right}`),
  ].join('');
}

function Mark({ mark }) {
  const { kind, points, paint } = mark;
  const [[x, y], far] = points;
  switch (kind) {
    case 'text':
      return (
        <Text
          x={x}
          y={y + mark.size * HALF_DIGIT}
          fontFamily={fonts.heading}
          fontSize={mark.size}
          textAnchor="middle"
          {...paint}
        >
          {mark.text}
        </Text>
      );
    case 'circle':
      return <Circle cx={x} cy={y} r={mark.radius} {...paint} />;
    case 'rectangle':
      return (
        <Rect x={x} y={y} width={far[0] - x} height={far[1] - y} rx={mark.rounding} {...paint} />
      );
    case 'lattice':
      return <Path d={latticePath(mark)} {...paint} />;
    default:
      return <Path d={through(points) + (kind === 'polygon' ? 'Z' : '')} {...paint} />;
  }
}

/** Draws marks at their real size, on a canvas cut to fit. Too wide for the box, it shrinks. */
export default function Canvas({ marks, box }) {
  const bounds = boundsOf(marks);
  const [width, height] = [bounds.width, bounds.height].map((side) => side + 2 * CANVAS_MARGIN);
  if (!Number.isFinite(width + height)) throw new Error('This figure has no size.');
  const scale = Math.min(1, (box.width + 2 * CANVAS_MARGIN) / width);
  return (
    <Svg
      width={Math.round(width * scale)}
      height={Math.round(height * scale)}
      viewBox={`${bounds.left - CANVAS_MARGIN} ${bounds.top - CANVAS_MARGIN} ${Math.round(width)} ${Math.round(height)}`}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {flatMarks(marks).map((mark, index) => (
          <Mark key={index} mark={mark} />
        ))}
      </G>
    </Svg>
  );
}
