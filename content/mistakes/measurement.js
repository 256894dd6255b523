export default {
  swapsLongerAndShorter: {
    title: 'Mixes up longer and shorter',
    explanation: 'Your child compares the lengths, but answers from the opposite end of the order.',
    tryAtHome:
      'Line up three spoons at the edge of the table, and take turns asking for the longest and the shortest.',
  },
  countsTheStartMark: {
    title: 'Counts the marks and not the spaces between them',
    explanation:
      'Your child counts the line at the very start as 1, so every length comes out one too long.',
    tryAtHome: 'Walk a finger along a ruler, and count only when it lands after each hop.',
  },
  ignoresRulerStart: {
    title: 'Reads the end of an object that does not start at 0',
    explanation: 'For a pencil that runs from 2 to 7 on a ruler, your child says 7 and not 5.',
    tryAtHome: 'Measure one crayon from 0, then from 3, and ask whether it really grew.',
  },
  biggerUnitBiggerCount: {
    title: 'Expects a bigger unit to give a bigger number',
    explanation:
      'Your child thinks that a table is more feet long than inches long, though it takes fewer of a big unit.',
    tryAtHome:
      'Both pace out the same room heel to toe, and talk about why the smaller feet took more steps.',
  },
  misjudgesUnitSize: {
    title: 'Has no feel yet for the size of a unit',
    explanation:
      'Your child picks an amount that is far too big or too small, such as 7 feet for a pencil.',
    tryAtHome:
      'Find something at home for each unit, such as a paper clip for a gram, then guess before you measure.',
  },
  swapsClockHands: {
    title: 'Mixes up the hour hand and the minute hand',
    explanation: 'Your child takes the hour from the long hand or the minutes from the short one.',
    tryAtHome:
      'Cover the long hand of a clock, and tell roughly what time it is from the short hand alone.',
  },
  readsNextHour: {
    title: 'Names the hour that has not come yet',
    explanation:
      'When the short hand is between 3 and 4, your child says 4, though the hour stays 3 until the hand gets there.',
    tryAtHome:
      'Turn a clock slowly from 3:00 to 4:00, and keep asking: “Has the short hand reached 4 yet?”',
  },
  readsDialAsMinutes: {
    title: 'Reads the clock’s numbers as minutes',
    explanation: 'With the long hand on 6, your child says 6 minutes and not 30.',
    tryAtHome:
      'Stick notes saying 5, 10, 15 and so on around a clock, and count by fives to the long hand.',
  },
  mixesHourAndHalfHour: {
    title: 'Mixes up o’clock and half past',
    explanation: 'Your child finds the hour, but misses whether the long hand points up or down.',
    tryAtHome:
      'Point out the clock at 7:00 and at 7:30, and ask how far around the long hand has gone.',
  },
  mixesPastAndTo: {
    title: 'Mixes up minutes past and minutes to the hour',
    explanation: 'At 3:40 your child says 20 past, or 40 minutes to 4.',
    tryAtHome:
      'Before dinner, ask both how long ago the last hour was and how long it is to the next.',
  },
  mixesAmAndPm: {
    title: 'Mixes up a.m. and p.m.',
    explanation: 'Your child reads the clock correctly, but picks the wrong half of the day.',
    tryAtHome:
      'Say the time with a.m. or p.m. at each meal, and talk about how it switches at noon.',
  },
  usesHundredMinuteHour: {
    title: 'Counts 100 minutes to an hour',
    explanation:
      'Your child works with times as if they were plain numbers, so 2:50 to 3:10 becomes 60 minutes.',
    tryAtHome: 'Draw a time line, and always hop to the next o’clock first.',
  },
  countsCoinsNotValue: {
    title: 'Counts the coins and not what they are worth',
    explanation: 'Your child says that 2 dimes and 1 nickel make 3 cents.',
    tryAtHome:
      'Put each coin next to its worth in pennies, then count a handful starting from the biggest.',
  },
  swapsNickelAndDime: {
    title: 'Mixes up nickels and dimes',
    explanation:
      'A nickel is the bigger coin, so your child counts it as 10 cents and the dime as 5.',
    tryAtHome: 'Play bank, and trade two nickels for each dime.',
  },
  countsDollarAsCent: {
    title: 'Mixes dollars with cents',
    explanation: 'Your child counts a dollar as 1 among the cents, where it is worth 100.',
    tryAtHome: 'Trade a dollar bill for ten dimes before counting it with other coins.',
  },
  countsMarksAsOnes: {
    title: 'Counts every mark on a scale as 1',
    explanation: 'On a jug marked in 50s, your child reads one mark above 200 as 201.',
    tryAtHome:
      'Look at a measuring cup together, and work out what one space is worth before you pour.',
  },
  usesWrongUnitFactor: {
    title: 'Uses the wrong number to change units',
    explanation: 'Your child uses 100 grams for a kilogram, or 10 inches for a foot.',
    tryAtHome:
      'Hunt for labels and rulers that show two units, and keep a list of the pairs on the fridge.',
  },
  convertsWrongWay: {
    title: 'Multiplies or divides the wrong way when changing units',
    explanation: 'Your child turns 24 inches into 288 feet, or 6 yards into 2 feet.',
    tryAtHome:
      'Before any working, ask: “Is the new unit smaller? Then will we need more of them, or fewer?”',
  },
  followsTableDown: {
    title: 'Continues a table without reading across the row',
    explanation:
      'Your child writes the next number in the column, though the table has skipped some rows.',
    tryAtHome:
      'Make a table of feet and inches, cover all but one row, and ask how its two numbers are linked.',
  },
  skipsConverting: {
    title: 'Works with two units as if they were the same',
    explanation:
      'Your child adds 3 feet and 4 inches to get 7, without changing to one unit first.',
    tryAtHome:
      'Measure your child’s height in feet and inches, then in inches alone, and work out why they match.',
  },
  picksWrongMeasureOperation: {
    title: 'Adds or subtracts where equal amounts call for × or ÷',
    explanation: 'For 4 bags of 6 kilograms each, your child answers 10.',
    tryAtHome:
      'Fill a jug with several equal cups of water, and draw a box for each cup before working.',
  },
  addsEdgesForVolume: {
    title: 'Adds the edges to find a volume',
    explanation: 'For a box that is 5 by 3 by 2, your child answers 10 and not 30.',
    tryAtHome: 'Build a box from sugar cubes or blocks, and count it by rows and then by layers.',
  },
  countsOneLayer: {
    title: 'Counts only one layer of a solid',
    explanation:
      'Your child finds the cubes in one face and does not multiply by the number of layers.',
    tryAtHome:
      'Cover the bottom of a small box with blocks, and ask how many such layers would fill it.',
  },
  countsVisibleCubes: {
    title: 'Counts only the cubes that can be seen',
    explanation: 'Your child misses the cubes that are behind or under the others.',
    tryAtHome: 'Build a solid from blocks, guess how many it holds, then take it apart to check.',
  },
};
