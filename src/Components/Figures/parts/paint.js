import { colors } from '@/theme';

const TURNS = ['mint', 'sky', 'lilac', 'amber'];

export const colorInTurn = (index) => TURNS[index % TURNS.length];

export const pen = (stroke, strokeWidth = 2) => ({ stroke, strokeWidth });

export const solid = (color = 'mint') => ({ fill: colors[color] });

export const washed = (color = 'mint', strokeWidth = 3) => ({
  ...pen(colors[color], strokeWidth),
  fill: colors[`${color}Wash`],
});

export const AXIS = pen(colors.muted);
export const DASHED = { ...AXIS, strokeDasharray: '5 7' };
export const GRID = pen(colors.line, 1.5);
export const CUT = pen(colors.mintEdge, 3);
export const LEADER = pen(colors.text, 1);
export const GUIDE = { ...pen(colors.muted, 1), strokeDasharray: '2 4' };
