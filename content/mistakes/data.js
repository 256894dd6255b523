export default {
  readsWrongCategory: {
    title: 'Reads the wrong row or bar',
    explanation: 'Your child counts correctly, but for a different group than the question names.',
    tryAtHome:
      'Make a chart of the socks in a drawer, and put a finger on the label before counting.',
  },
  givesAmountNotDifference: {
    title: 'Answers “how many more” with the size of a group',
    explanation: 'Asked how many more 7 is than 4, your child says 7.',
    tryAtHome: 'Line up forks and spoons in pairs, and count only the ones with no partner.',
  },
  swapsMostAndFewest: {
    title: 'Mixes up most and fewest',
    explanation: 'Your child compares the groups, but answers from the opposite end.',
    tryAtHome:
      'Sort a snack into piles, and take turns asking for the pile with the most or the fewest.',
  },
  miscountsTallyBundle: {
    title: 'Does not count a bundle of tally marks as 5',
    explanation: 'Your child skips the slanted mark, or counts the whole bundle as 1.',
    tryAtHome: 'Tally passing cars together, saying “five” aloud with each slanted mark.',
  },
  ignoresGraphScale: {
    title: 'Counts each picture or grid line as 1',
    explanation: 'When one star stands for 5 books, your child reads 3 stars as 3.',
    tryAtHome: 'Keep a chart where one sticker means 5 minutes of reading, and total it by fives.',
  },
  misreadsHalfStep: {
    title: 'Misreads a half picture, or a bar between two lines',
    explanation: 'Your child ignores the half step or counts it as a whole one.',
    tryAtHome:
      'Let one cracker stand for 10 points, break it in two, and ask what each piece is worth.',
  },
  swapsValueAndCount: {
    title: 'Mixes up the measurements and how many there are',
    explanation:
      'On a line plot, your child gives a number under the line when asked for the marks above it, or the reverse.',
    tryAtHome: 'Plot the family’s shoe sizes, then point to one mark and ask what it tells.',
  },
  countsEachStackOnce: {
    title: 'Counts a stack of marks only once',
    explanation: 'Your child uses each number on a plot once, however many marks are above it.',
    tryAtHome: 'Turn a line plot back into a list, writing one number for every mark.',
  },
  includesTheBoundary: {
    title: 'Includes the number itself in “more than” or “less than”',
    explanation: 'Asked for lengths over 5 inches, your child also counts those of exactly 5.',
    tryAtHome: 'Ask who in the family is older than your child, and whether a twin would count.',
  },
  takesAnyQuestionAsStatistical: {
    title: 'Calls a question with one answer statistical',
    explanation: 'Your child misses that a statistical question expects answers that vary.',
    tryAtHome:
      'Compare “How old are you?” with “How old are the people on our street?”, and ask which needs a survey.',
  },
  swapsCenterAndSpread: {
    title: 'Mixes up measures of center and of spread',
    explanation:
      'Your child gives a typical value when asked how much the values vary, or the reverse.',
    tryAtHome:
      'Look at a week’s forecast, and ask both what a usual day is like and how different the days are.',
  },
  medianOfUnsorted: {
    title: 'Takes the middle of a list without sorting it',
    explanation: 'For 7, 2, 9, 4, 3 your child gives 9 as the median and not 4.',
    tryAtHome: 'Deal five playing cards, put them in order, and turn over pairs from the two ends.',
  },
  swapsMeanAndMedian: {
    title: 'Mixes up the mean and the median',
    explanation:
      'Your child shares the total out evenly when asked for the middle value, or the reverse.',
    tryAtHome:
      'Build five block towers. Line them up to find the median, then level them to find the mean.',
  },
  picksOneMiddleValue: {
    title: 'Picks one of two middle values as the median',
    explanation:
      'With an even number of values, your child does not go halfway between the middle two.',
    tryAtHome: 'Line up four cups by height, and point to where the middle of the line is.',
  },
  givesTotalForMean: {
    title: 'Gives the total in place of the mean',
    explanation: 'Your child adds the values and does not divide by how many there are.',
    tryAtHome: 'Hand out uneven piles of raisins, then pool them and share them fairly.',
  },
  averagesMeanWithNewValue: {
    title: 'Goes halfway between an old mean and one new value',
    explanation:
      'Your child lets one new value count for as much as all the earlier ones together.',
    tryAtHome:
      'Level four block towers, add one tall tower, and share its extra blocks among all five.',
  },
  givesGreatestAsRange: {
    title: 'Gives the greatest value as the range',
    explanation: 'Your child does not subtract the least value from the greatest.',
    tryAtHome:
      'Find the oldest and the youngest in the family, and work out the years between them.',
  },
  swapsRangeAndQuartileRange: {
    title: 'Mixes up the range and the interquartile range',
    explanation:
      'Your child measures all of the data when asked for its middle half, or the reverse.',
    tryAtHome:
      'Lay out eight number cards in order, take away two from each end, and compare the two spreads.',
  },
  misreadsBoxPlotParts: {
    title: 'Mixes up the parts of a box plot',
    explanation:
      'Your child takes one of its five marks for another, or misses that each section holds a quarter of the data.',
    tryAtHome: 'Sort twelve number cards into four equal groups, and draw a box plot under them.',
  },
  namesSkewByPeak: {
    title: 'Names a skew by its peak and not its tail',
    explanation:
      'Your child calls data skewed left when it piles up on the left and trails off to the right.',
    tryAtHome:
      'Trace the outline of a dot plot with a finger, and name the side where it slides away.',
  },
};
