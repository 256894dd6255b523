import angles from './geometry/angles.js';
import areas from './geometry/areas.js';
import coordinates from './geometry/coordinates.js';
import shapes from './geometry/shapes.js';
import shares from './geometry/shares.js';
import solids from './geometry/solids.js';

export default [...shapes, ...shares, ...areas, ...angles, ...coordinates, ...solids];
