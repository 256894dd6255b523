import { colors, fontSizes } from '@/theme';
import Canvas from '../parts/Canvas';
import { label } from '../parts/label';
import { fitted, wrapped } from '../parts/layout';
import { circle, rectangle } from '../parts/marks';
import { pen, solid } from '../parts/paint';
import { along, ORIGIN } from '../parts/vectors';

// Real diameters, in millimeters: a dime is the smallest coin.
const DIAMETERS = { 1: 19.05, 5: 21.21, 10: 17.91, 25: 24.26 };

function drawCoin(cents, scale, font) {
  const radius = (DIAMETERS[cents] * scale) / 2;
  return [
    circle(ORIGIN, radius, { fill: cents === 1 ? colors.amber : colors.text }),
    circle(ORIGIN, radius - scale * 1.1, { ...pen(colors.onMint, 1.5), strokeOpacity: 0.3 }),
    label(`${cents}¢`, ORIGIN, font, colors.onMint),
  ];
}

function drawBill(cents, scale, font) {
  const sheet = (inset, paint) => {
    const size = [(42 - inset) * scale, (21 - inset) * scale];
    return rectangle(along(ORIGIN, size, -0.5), size, paint, 4);
  };
  return [
    sheet(0, solid()),
    sheet(4, pen(colors.mintEdge)),
    label(`$${cents / 100}`, ORIGIN, font * 1.15, colors.onMint),
  ];
}

export default function Money({ figure: { pieces }, box }) {
  const marks = fitted(box, [1.7, 3.8], (scale) => {
    const font = Math.max(fontSizes.body, scale * 6.8);
    const drawn = pieces.map((cents) =>
      (cents in DIAMETERS ? drawCoin : drawBill)(cents, scale, font),
    );
    return wrapped(drawn, box.width, scale * 2.5);
  });
  return <Canvas marks={marks} box={box} />;
}
