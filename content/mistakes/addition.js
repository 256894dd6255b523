export default {
  countsStartingNumber: {
    title: 'Counts the starting number when counting on',
    explanation: 'For 8 + 3 your child says “8, 9, 10”, so the answer comes out one short.',
    tryAtHome: 'Play a board game with a die, and count a space only after the piece has moved.',
  },
  countsBackFromStart: {
    title: 'Counts the starting number when counting back',
    explanation: 'For 9 − 3 your child says “9, 8, 7”, so the answer comes out one too big.',
    tryAtHome: 'Number the stairs, stand on one and step down, counting only when a foot lands.',
  },
  countsMarksNotHops: {
    title: 'Counts the marks on a number line, not the hops',
    explanation:
      'From 3 to 7 your child counts five marks, where there are four hops between them.',
    tryAtHome: 'Chalk a number line outside, and count each jump aloud in the air.',
  },
  countsOnePart: {
    title: 'Gives one part in place of the total',
    explanation: 'Your child answers with one of the groups, without putting the groups together.',
    tryAtHome:
      'Put some coins in each hand, then push them into one pile and ask how many there are in all.',
  },
  givesKnownPart: {
    title: 'Repeats a number from the question',
    explanation:
      'Your child answers with the amount that was given or taken away, not the one that was asked for.',
    tryAtHome: 'Show 7 beans, hide some under a cup, and ask how many are hiding.',
  },
  subtractsInsteadOfAdding: {
    title: 'Subtracts when the problem calls for adding',
    explanation:
      'Your child finds the difference between the numbers where they should be put together.',
    tryAtHome: 'Before any working, ask: “Will the answer be more or less than we started with?”',
  },
  addsInsteadOfSubtracting: {
    title: 'Adds when the problem calls for subtracting',
    explanation: 'Your child puts the numbers together where one should be taken from the other.',
    tryAtHome: 'Act the problem out with snacks, and ask whether the pile grows or shrinks.',
  },
  addsTheNumbersShown: {
    title: 'Adds the two numbers when a part is missing',
    explanation: 'For 3 + ? = 7 your child sees the plus sign and answers 10.',
    tryAtHome:
      'Read it aloud as “3 and how many more make 7?”, then put the answer in the blank to check it.',
  },
  followsKeyWord: {
    title: 'Picks the operation from one word in a story',
    explanation:
      'A word such as “more” or “gave” decides whether your child adds or subtracts, even when the story needs the opposite.',
    tryAtHome:
      'Have your child retell the story without its numbers and draw a bar for each amount before working.',
  },
  equalsMeansResult: {
    title: 'Reads = as “the answer comes next”',
    explanation:
      'For 8 + 4 = ? + 5 your child writes 12, where the sign means that both sides are worth the same.',
    tryAtHome:
      'Put blocks on two plates and ask how to make the plates match. Read = as “is the same as”.',
  },
  leavesOutAddend: {
    title: 'Leaves out one of the numbers to add',
    explanation:
      'With three or more numbers, your child adds some of them and loses track of the rest.',
    tryAtHome: 'Roll three dice, and slide each one aside as it is added.',
  },
  stopsAfterOneStep: {
    title: 'Stops before the last step',
    explanation: 'Your child does the first step correctly and gives that result as the answer.',
    tryAtHome:
      'After each answer, reread the question together and ask: “Is that what it asked for?”',
  },
  usesUnneededNumber: {
    title: 'Uses every number in a story',
    explanation: 'Your child works in a number that has nothing to do with the question.',
    tryAtHome:
      'Tell a short story with one extra number, such as your age, and ask which number can be crossed out.',
  },
  forgetsToAdjust: {
    title: 'Makes an easier problem and forgets to adjust',
    explanation:
      'Your child swaps in a friendly number, such as 6 + 6 for 6 + 7, and does not make up for the change.',
    tryAtHome: 'Build both problems with blocks side by side, and ask what is different.',
  },
  adjustsWrongWay: {
    title: 'Adjusts a friendly number in the wrong direction',
    explanation:
      'For 53 − 19 your child takes away 20 and then takes 1 more, when that 1 should be given back.',
    tryAtHome:
      'Play shop: pay for a 19-cent toy with two dimes, and talk about who gets the extra penny.',
  },
  mixesTensAndOnes: {
    title: 'Combines digits from different places',
    explanation: 'Your child treats ones as tens or tens as ones, so 34 + 5 becomes 84.',
    tryAtHome: 'Build both numbers with dimes and pennies, and put only matching coins together.',
  },
  dropsCarry: {
    title: 'Drops the carried ten when adding',
    explanation:
      'When a column makes 10 or more your child writes the ones and loses the new ten, so 47 + 38 becomes 75.',
    tryAtHome:
      'Add with dimes and pennies, trading ten pennies for a dime and writing that dime above the tens.',
  },
  writesColumnTotals: {
    title: 'Writes each column’s total side by side',
    explanation:
      'Your child writes both digits of a column’s total in the answer, so 47 + 38 becomes 715.',
    tryAtHome:
      'Estimate first: 47 + 38 is near 90. Then work on grid paper with one digit to a square.',
  },
  smallerFromLarger: {
    title: 'Takes the smaller digit from the larger in every column',
    explanation: 'To avoid regrouping, your child flips a column around, so 52 − 28 becomes 36.',
    tryAtHome:
      'Lay out 5 dimes and 2 pennies and ask for 8 pennies, so that a dime has to be traded.',
  },
  borrowsWithoutReducing: {
    title: 'Borrows ten but leaves the next column unchanged',
    explanation:
      'Your child gives ten to one column without taking it from the next, so 143 − 28 becomes 125.',
    tryAtHome:
      'Make the trade with real coins, and cross out and rewrite the tens digit at the same moment.',
  },
  zeroBecomesNine: {
    title: 'Turns a zero into 9 without borrowing further left',
    explanation:
      'When regrouping across a zero, your child does not reduce the hundreds, so 305 − 127 becomes 278.',
    tryAtHome:
      'Start with 3 dollar bills and 5 pennies. Trade a dollar for dimes, then a dime for pennies, and count what is left.',
  },
  zeroMinusDigit: {
    title: 'Treats 0 minus a digit as that digit',
    explanation: 'Under a zero your child copies the bottom digit, so 140 − 21 becomes 121.',
    tryAtHome: 'Hold out 4 dimes and ask for 1 penny, then talk about the trade that is needed.',
  },
};
