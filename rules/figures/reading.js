// What it takes to draw a figure. The app imports this, and so carries none of the schemas.
export { describeFigure } from './describeFigure.js';
export * from './values.js';
