export default {
  miscountsAround: {
    title: 'Loses count going around a shape',
    explanation: 'Your child counts the first side or corner twice, or misses the last one.',
    tryAtHome: 'Cut out a shape, and put a dot on each side as you count it together.',
  },
  goesByLooks: {
    title: 'Names a shape by how it looks',
    explanation:
      'Your child decides by color, size or a familiar look, and not by the sides and corners.',
    tryAtHome:
      'Turn a paper square slowly, and ask at each stop what has changed and what has not.',
  },
  morePiecesAreBigger: {
    title: 'Thinks that more pieces means bigger pieces',
    explanation: 'Your child says that fourths are bigger than halves, because 4 is more than 2.',
    tryAtHome:
      'Cut one slice of toast into halves and another into fourths, and ask which piece is bigger.',
  },
  mixesSolidParts: {
    title: 'Mixes up faces, edges and corners',
    explanation: 'Asked for one part of a solid, your child counts another.',
    tryAtHome: 'Take a cereal box. Pat each face, trace each edge and tap each corner.',
  },
  countsVisibleFaces: {
    title: 'Counts only the faces that show',
    explanation: 'Your child leaves out the back, the bottom and the far side of a solid.',
    tryAtHome: 'Put a numbered sticky note on every face of a box, then open the box out flat.',
  },
  countsCutsNotParts: {
    title: 'Counts the cuts and not the parts',
    explanation: 'Where three cuts make four pieces, your child answers 3.',
    tryAtHome: 'Slice a banana, and count the cuts and then the pieces.',
  },
  givesPerimeterForArea: {
    title: 'Gives the perimeter for the area',
    explanation: 'For the area of a 7 by 3 rectangle, your child adds up the sides and answers 20.',
    tryAtHome:
      'Cover a book with sticky notes, then run a string around it. Ask which one measures the inside.',
  },
  givesAreaForPerimeter: {
    title: 'Gives the area for the perimeter',
    explanation:
      'For the distance around a 7 by 3 rectangle, your child multiplies and answers 21.',
    tryAtHome: 'Walk heel to toe around a rug, and add up the steps along its four sides.',
  },
  addsTwoSidesOnly: {
    title: 'Adds only two sides',
    explanation:
      'For the perimeter of a 7 by 3 rectangle, your child adds the two numbers shown and answers 10.',
    tryAtHome: 'Before adding, have your child write a length on every side of the shape.',
  },
  missesUnlabeledSides: {
    title: 'Leaves out sides that have no number',
    explanation:
      'Your child adds only the lengths that are printed, though the way around has more sides.',
    tryAtHome:
      'Trace all the way around the shape with a finger, and stop to find the length of each side.',
  },
  fillsInTheGap: {
    title: 'Counts a part that is not there',
    explanation: 'For an L shape, your child works out the whole rectangle around it.',
    tryAtHome: 'Cut an L from grid paper, snip it into two rectangles, and add their areas.',
  },
  forgetsToHalve: {
    title: 'Forgets that a triangle is half',
    explanation: 'For a triangle with base 8 and height 5, your child answers 40 and not 20.',
    tryAtHome: 'Cut a paper rectangle from corner to corner, and lay one triangle on the other.',
  },
  usesSlantAsHeight: {
    title: 'Takes a slanted side for the height',
    explanation:
      'Your child multiplies by a sloping side, and not by the height that meets the base squarely.',
    tryAtHome: 'Lean a ruler on a wall, and compare its length with how high it reaches.',
  },
  usesOneBase: {
    title: 'Uses only one base of a trapezoid',
    explanation: 'Your child treats a trapezoid as a rectangle as long as its top or its bottom.',
    tryAtHome: 'Cut out two copies of a trapezoid, and fit them together into a parallelogram.',
  },
  swapsVolumeAndSurface: {
    title: 'Mixes up volume and surface area',
    explanation: 'Your child finds what fills a box when asked what covers it, or the reverse.',
    tryAtHome: 'Wrap a small box and then fill it with blocks. Ask which job each number is for.',
  },
  mixesAngleKinds: {
    title: 'Mixes up acute and obtuse',
    explanation:
      'Your child swaps the names for angles that are smaller and larger than a square corner.',
    tryAtHome:
      'Hold the corner of a card against open scissors, and name the angle as they open and close.',
  },
  readsProtractorBackward: {
    title: 'Reads a protractor from the wrong end',
    explanation: 'For an angle of 50°, your child counts from the other side and answers 130°.',
    tryAtHome: 'Before measuring, ask whether the angle is more or less than a square corner.',
  },
  usesWrongWholeAngle: {
    title: 'Starts from the wrong whole angle',
    explanation:
      'Your child mixes up the 90° of a corner, the 180° of a line and the 360° of a full turn.',
    tryAtHome: 'Stand up and call out turns for each other: 90, 180, 360.',
  },
  mixesLineKinds: {
    title: 'Mixes up lines, rays and segments',
    explanation: 'Your child overlooks which ends stop and which go on for ever.',
    tryAtHome: 'Compare a pencil, which has two ends, with a flashlight beam, which has one.',
  },
  swapsParallelAndPerpendicular: {
    title: 'Swaps parallel and perpendicular',
    explanation:
      'Your child mixes up lines that never meet with lines that meet at a square corner.',
    tryAtHome: 'Find both kinds on a window frame. The two l\'s in "parallel" are parallel.',
  },
  takesAnyHalfAsSymmetry: {
    title: 'Takes any halving line for a line of symmetry',
    explanation:
      "Your child counts a line such as a rectangle's diagonal, though the halves don't match when folded.",
    tryAtHome: 'Cut out the shape and fold it along each line to see if the edges meet.',
  },
  missesSlantedFolds: {
    title: 'Misses slanted lines of symmetry',
    explanation: 'Your child finds only the fold lines that run straight up or straight across.',
    tryAtHome:
      'Fold a square napkin in every way that makes its halves match, and count the creases.',
  },
  keepsShapeNamesApart: {
    title: 'Gives each shape only one name',
    explanation: "Your child thinks that a square can't also be a rectangle or a rhombus.",
    tryAtHome: 'Say the rule for a rectangle, then check a square against it, one part at a time.',
  },
  turnsShapeRuleAround: {
    title: 'Turns a rule about shapes around',
    explanation:
      'Because every square is a rectangle, your child thinks that every rectangle is a square.',
    tryAtHome: 'Try it with animals: every poodle is a dog. Is every dog a poodle?',
  },
  countsGridLines: {
    title: 'Counts grid lines and not spaces',
    explanation:
      'Your child counts the line where a move starts, so each distance is one too long.',
    tryAtHome: 'Move a coin on grid paper, and count only when it lands.',
  },
  countsSidesNotPairs: {
    title: 'Counts parallel sides and not pairs',
    explanation: 'Your child says that a rectangle has 4 pairs of parallel sides, where it has 2.',
    tryAtHome: 'Trace each pair of parallel sides in its own color, then count the colors.',
  },
  dropsFractionsOfEdges: {
    title: 'Leaves the fractions out of a volume',
    explanation: 'For a box that is 2 1/2 by 3 by 4, your child works out 2 × 3 × 4.',
    tryAtHome: 'Before multiplying, rewrite each edge as one fraction, such as 5/2 for 2 1/2.',
  },
  takesEdgeAsVolume: {
    title: "Takes a small cube's edge for its volume",
    explanation:
      'Your child counts a cube with 1/2-inch edges as 1/2 of a cubic inch, and not 1/8.',
    tryAtHome: 'Build a cube that is two dice wide, and count how many dice it takes.',
  },
};
