import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts, fontSizes } from '@/theme';
import { dateText } from '../wording/figures';
import { isMoveUp } from '../wording/grade';
import { CHART_HEIGHT, MARGIN } from './layOutChart';

const Label = (text) => (
  <SvgText fill={colors.muted} fontFamily={fonts.body} fontSize={fontSizes.caption} {...text} />
);

const lineThrough = (points) => `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;
const diamond = (x, y, size) =>
  `M${x},${y - size}l${size},${size} ${-size},${size} ${-size},${-size}z`;

function Axes({ layout: { yOf, points }, width, today }) {
  const right = width - MARGIN.right;
  const [firstDate, lastDate] = [points[0], points.at(-1)].map(({ session }) =>
    dateText(session.day, today),
  );
  const dates =
    firstDate === lastDate
      ? [[(MARGIN.left + right) / 2, 'middle', firstDate]]
      : [
          [MARGIN.left, 'start', firstDate],
          [right, 'end', lastDate],
        ];
  return (
    <>
      {[0, 50, 100].map((percent) => {
        const y = yOf({ correct: percent, total: 100 });
        return (
          <G key={percent}>
            <Line x1={MARGIN.left} x2={right} y1={y} y2={y} stroke={colors.line} />
            <Label x={MARGIN.left - 12} y={y + 4} textAnchor="end">{`${percent}`}</Label>
          </G>
        );
      })}
      {dates.map(([x, anchor, date]) => (
        <Label key={anchor} x={x} y={CHART_HEIGHT - 6} textAnchor={anchor}>
          {date}
        </Label>
      ))}
    </>
  );
}

function MoveMark({ move, layout: { floor, hasDots } }) {
  const color = isMoveUp(move) ? colors.mint : colors.amber;
  const { x, labelX, toGrade } = move;
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={MARGIN.top - 8}
        y2={labelX || hasDots ? floor : MARGIN.top}
        stroke={color}
        strokeDasharray="3 4"
      />
      {labelX && (
        <Label x={labelX} y={13} textAnchor="middle" fill={color} fontFamily={fonts.strong}>
          {`Grade ${toGrade}`}
        </Label>
      )}
    </>
  );
}

/** A diamond on the line for each check. In a crowded chart they lie along the floor instead. */
function CheckMarks({ layout: { points, floor, hasDots } }) {
  const checks = points.filter(({ session }) => session.kind === 'unitCheck');
  const marks = checks.map(({ x, y }) => (hasDots ? diamond(x, y, 7) : diamond(x, floor, 3)));
  return marks.length > 0 && <Path d={marks.join('')} fill={colors.sky} />;
}

export function AccuracyChart({ layout, width, selectedIndex, today }) {
  const { points, trend, moves, floor, hasDots } = layout;
  const line = lineThrough(trend);
  const selected = points[selectedIndex];

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Axes layout={layout} width={width} today={today} />
      <Path d={`${line}V${floor}H${trend[0].x}z`} fill={colors.mint} fillOpacity={0.08} />
      {moves.map((move) => (
        <MoveMark key={move.id} move={move} layout={layout} />
      ))}
      <Path
        d={line}
        fill="none"
        stroke={colors.mint}
        strokeWidth={3}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {hasDots &&
        points.map(({ x, y, session }) => (
          <Circle
            key={session.id}
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.card}
            stroke={colors.mint}
            strokeWidth={2}
          />
        ))}
      <CheckMarks layout={layout} />
      <Circle
        cx={selected.x}
        cy={selected.y}
        r={9}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
      />
    </Svg>
  );
}
