const many = (count, item) => Array(count).fill(item);

/** Every type of figure, at or near its limits. */
export const CROWDED_FIGURES = [
  { type: 'counters', ringed: true, groups: many(10, { count: 6 }) },
  { type: 'counters', paired: true, groups: [{ count: 19, icon: 'heart', label: 'Hearts' }] },
  { type: 'tenFrames', counts: [9, 6, 5], crossed: 7 },
  { type: 'numberBond', whole: '7/8', parts: ['1/8', '?', '3/8'] },
  {
    type: 'baseTen',
    piles: [{ hundreds: 9, tens: 9, ones: 9, crossed: { hundreds: 2, ones: 3 } }],
  },
  { type: 'baseTen', piles: many(2, { hundreds: 4, tens: 8, ones: 7 }) },
  { type: 'array', rows: 10, columns: 12, icon: 'leaf' },
  {
    type: 'icons',
    items: many(3, ['circle', 'square', 'triangle', 'star', 'heart', 'diamond', 'hexagon', 'leaf'])
      .flat()
      .map((icon) => ({ icon })),
  },
  {
    type: 'numberLine',
    min: 0,
    max: 20,
    step: 1,
    jumps: [8, 9, 10].map((from) => ({ from, to: from + 1, label: '+1' })),
    points: [{ at: 11, label: '?' }],
  },
  {
    type: 'numberLine',
    min: -5,
    max: 5,
    step: 1,
    ray: { from: -2, toward: 'right', closed: false },
  },
  {
    type: 'numberLine',
    min: 300000,
    max: 400000,
    step: 10000,
    points: [{ at: 392500, label: 392500 }],
  },
  {
    type: 'doubleNumberLine',
    lines: many(2, { name: 'Cups of flour', labels: [0, '1/2', 1, null, '?', '2 1/2'] }),
  },
  { type: 'column', operator: '+', numbers: ['27', '38', '14', '9'] },
  { type: 'column', operator: '−', numbers: ['160', '21.35'] },
  { type: 'column', operator: '×', numbers: ['4?28', '76'], result: '351728' },
  { type: 'longDivision', dividend: '98765', divisor: '43', quotient: '2296 R 37' },
  {
    type: 'areaModel',
    columns: [4000, 600, 20, 8],
    rows: [70, 6],
    cells: [
      [280000, 42000, 1400, 560],
      [24000, '?', 120, 48],
    ],
  },
  {
    type: 'tape',
    rows: [
      { name: 'Apples', parts: many(3, { label: '3/4' }), total: '?' },
      { name: 'Pears', parts: many(8, {}) },
    ],
    total: '88 kg',
  },
  {
    type: 'tape',
    rows: [
      {
        parts: [
          { size: 95, label: '?' },
          { size: 2, label: '2 cm', empty: true },
        ],
      },
    ],
    total: '97 cm',
  },
  {
    type: 'table',
    rowHeaders: true,
    rows: [
      ['Hours', '1/2', 1, 2, 3, 4],
      ['Miles', 30, 60, 120, '?', 240],
    ],
  },
  { type: 'table', header: ['Ones', 'Tenths', 'Hundredths'], rows: many(4, [4, 0, 7]) },
  {
    type: 'fractions',
    shape: 'bar',
    wholes: [
      { parts: 24, filled: 9, added: 4, label: 'A' },
      { parts: [1, 1, 2], filled: [1], label: 'B' },
      { parts: 8, filled: 5, crossed: 2, label: '5/8' },
      { parts: 1 },
    ],
  },
  { type: 'fractions', shape: 'circle', wholes: many(6, { parts: 12, filled: 7, crossed: 2 }) },
  {
    type: 'hundredGrids',
    wholes: [
      { parts: 10, filled: 10 },
      { parts: 10, filled: 4 },
      { parts: 100, filled: 64, crossed: 12 },
    ],
  },
  { type: 'clock', hour: 11, minute: 47 },
  { type: 'money', pieces: [2000, 1000, 500, 100, 25, 25, 25, 10, 10, 5, 1, 1] },
  {
    type: 'ruler',
    unit: 'cm',
    length: 15,
    objects: [
      { from: 2, to: 14, look: 'crayon', label: 'A' },
      { to: 9, label: 'B' },
    ],
  },
  {
    type: 'lengths',
    objects: [
      { length: 12, unitSize: 1, label: 'Ribbon' },
      { length: 12, unitSize: 3, look: 'pencil', label: 'Pencil' },
    ],
  },
  { type: 'gauge', tool: 'scale', max: 1000, step: 50, labelStep: 100, value: 650, unit: 'g' },
  {
    type: 'gauge',
    tool: 'thermometer',
    min: -15,
    max: 15,
    step: '2.5',
    labelStep: 5,
    value: -10,
    unit: '°C',
  },
  { type: 'balance', left: ['x', 'x', 'x', '1/2'], right: many(4, '200 g'), heavier: 'right' },
  {
    type: 'drawing',
    polygons: [
      {
        points: [
          [0, 0],
          [10, 0],
          [10, 3],
          [4, 3],
          [4, 7],
          [0, 7],
        ],
        sides: ['10 m', '3 m', '6 m', '?', '4 m', '7 m'],
        rightAngles: [0],
      },
    ],
  },
  {
    type: 'drawing',
    grid: [14, 8],
    polygons: [
      {
        points: [
          [1, 1],
          [9, 1],
          [9, 6],
          [1, 6],
        ],
      },
    ],
    circles: [{ center: [12, 4], radius: 2, from: 0, to: 180, fill: 'solid' }],
  },
  { type: 'angles', rays: [55, 180], protractor: true },
  {
    type: 'angles',
    rays: [0, 20, 130, 180],
    names: ['A', 'B', 'C', 'D'],
    arcs: [
      { from: 0, to: 20, label: '20°' },
      { from: 20, to: 130, label: '110°' },
      { from: 130, to: 180, label: '?' },
    ],
  },
  { type: 'cubes', heights: many(5, many(8, 6)) },
  {
    type: 'boxes',
    boxes: [
      { size: [4, 3, 7], labels: ['4 cm', null, '7 cm'] },
      { size: [5, 3, 3], labels: ['5 cm', '3 cm', '3 cm'] },
    ],
  },
  { type: 'solid', name: 'box', top: 'prism' },
  { type: 'net', solid: 'pyramid', size: [6, 8], unit: 'in' },
  { type: 'net', solid: 'prism', size: [3, 4, 5, 6], unit: 'm' },
  {
    type: 'coordinatePlane',
    x: [0, 10],
    y: [0, 10],
    join: 'polygon',
    points: [
      { at: [1, 2], label: 'A' },
      { at: [8, 2], label: 'B' },
      { at: [8, 10], label: 'C' },
    ],
  },
  {
    type: 'pictureGraph',
    title: 'Leaves found',
    each: 10,
    icon: 'leaf',
    rows: many(4, { label: 'Wednesday', value: 95 }),
  },
  {
    type: 'barGraph',
    title: 'Cans collected',
    step: 10,
    max: 100,
    bars: many(5, { label: 'Wednesday', value: 75 }),
  },
  {
    type: 'linePlot',
    title: 'Length in inches',
    min: 10,
    step: '1/8',
    counts: [6, 1, 0, 2, 3, 4, 5, 1, 6],
  },
  { type: 'histogram', title: 'Scores', min: 40, width: 10, counts: [1, 0, 7, 12, 9, 3] },
  {
    type: 'boxPlot',
    title: 'Heights in cm',
    min: 100,
    max: 200,
    step: 5,
    summary: [100, 135, 140, 145, 200],
  },
  { type: 'productGrid', rows: 12, columns: 12, markedRows: 5, markedColumns: 7 },
];
