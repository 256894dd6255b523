import AreaModel from './Arithmetic/AreaModel';
import Column from './Arithmetic/Column';
import DoubleNumberLine from './Arithmetic/DoubleNumberLine';
import LongDivision from './Arithmetic/LongDivision';
import NumberLine from './Arithmetic/NumberLine';
import Table from './Arithmetic/Table';
import Tape from './Arithmetic/Tape';
import BaseTen from './Counting/BaseTen';
import Counters from './Counting/Counters';
import DotArray from './Counting/DotArray';
import Icons from './Counting/Icons';
import NumberBond from './Counting/NumberBond';
import TenFrames from './Counting/TenFrames';
import FractionShapes from './Fractions/FractionShapes';
import HundredGrids from './Fractions/HundredGrids';
import ProductGrid from './Fractions/ProductGrid';
import Angles from './Geometry/Angles';
import Boxes from './Geometry/Boxes';
import CoordinatePlane from './Geometry/CoordinatePlane';
import Cubes from './Geometry/Cubes';
import Drawing from './Geometry/Drawing';
import Net from './Geometry/Net';
import Solid from './Geometry/Solid';
import BarGraph from './Graphs/BarGraph';
import BoxPlot from './Graphs/BoxPlot';
import Histogram from './Graphs/Histogram';
import LinePlot from './Graphs/LinePlot';
import PictureGraph from './Graphs/PictureGraph';
import Balance from './Measurement/Balance';
import Clock from './Measurement/Clock';
import Gauge from './Measurement/Gauge';
import Lengths from './Measurement/Lengths';
import Money from './Measurement/Money';
import Ruler from './Measurement/Ruler';

/** The component that draws each type of figure. */
export const FIGURE_COMPONENTS = {
  angles: Angles,
  areaModel: AreaModel,
  array: DotArray,
  balance: Balance,
  barGraph: BarGraph,
  baseTen: BaseTen,
  boxPlot: BoxPlot,
  boxes: Boxes,
  clock: Clock,
  column: Column,
  coordinatePlane: CoordinatePlane,
  counters: Counters,
  cubes: Cubes,
  doubleNumberLine: DoubleNumberLine,
  drawing: Drawing,
  fractions: FractionShapes,
  gauge: Gauge,
  histogram: Histogram,
  hundredGrids: HundredGrids,
  icons: Icons,
  lengths: Lengths,
  linePlot: LinePlot,
  longDivision: LongDivision,
  money: Money,
  net: Net,
  numberBond: NumberBond,
  numberLine: NumberLine,
  pictureGraph: PictureGraph,
  productGrid: ProductGrid,
  ruler: Ruler,
  solid: Solid,
  table: Table,
  tape: Tape,
  tenFrames: TenFrames,
};
