export default {
  addsTopsAndBottoms: {
    title: 'Adds the numerators and the denominators',
    explanation:
      'For 1/2 + 1/3 your child writes 2/5, which is less than the half they began with.',
    tryAtHome:
      'Pour 1/2 cup and another 1/2 cup into a jug, and ask whether that could be 2/4 cup.',
  },
  subtractsTopsAndBottoms: {
    title: 'Subtracts the numerators and the denominators',
    explanation: 'For 5/6 − 1/2 your child writes 4/4, without first making the pieces one size.',
    tryAtHome:
      'Draw both fractions on matching strips, then cut the strips until the pieces match.',
  },
  keepsTopsWhenRenaming: {
    title: 'Changes the denominators but not the numerators',
    explanation: 'For 1/2 + 1/4 your child turns 1/2 into 1/4, and so gets 2/4.',
    tryAtHome: 'Fill the 1/2 cup from the 1/4 cup, to see that smaller pieces means more of them.',
  },
  addsForCommonBottom: {
    title: 'Adds two denominators to find a common one',
    explanation: 'For thirds and fourths your child picks sevenths, which neither can be cut into.',
    tryAtHome:
      'Count aloud by 3s while your child counts by 4s, and stop at a number you both say.',
  },
  missesLeastCommonBottom: {
    title: 'Always multiplies the denominators',
    explanation: 'For fourths and sixths your child picks 24, and misses that 12 already works.',
    tryAtHome:
      'Count by the larger denominator, and stop as soon as the smaller one goes in evenly.',
  },
  losesTheExtraWhole: {
    title: 'Loses the whole that two fractions make',
    explanation:
      'For 1 3/4 + 1 2/4 your child writes 2 1/4, and the whole inside 5/4 goes missing.',
    tryAtHome: 'Add dollars and quarters, and trade every 4 quarters for a dollar bill.',
  },
  reversesFractionParts: {
    title: 'Subtracts the fractions backward to avoid regrouping',
    explanation: 'For 5 1/4 − 2 3/4 your child works out 3/4 − 1/4 and gets 3 2/4.',
    tryAtHome:
      'Pay $2.75 from five dollar bills and a quarter, changing one bill into quarters first.',
  },
  keepsTradedWhole: {
    title: 'Trades a whole for pieces but keeps the whole too',
    explanation: 'Your child turns 5 1/4 into 5 5/4, so the answer comes out 1 too big.',
    tryAtHome: 'Play banker: 4 quarters are handed over only when a dollar bill is handed in.',
  },
  tradesWholeForTen: {
    title: 'Trades a whole for ten pieces, whatever their size',
    explanation: 'Your child turns 5 1/4 into 4 11/4, borrowing ten as with whole numbers.',
    tryAtHome: 'Before each trade, ask how many of these pieces make one whole.',
  },
  multipliesTopAndBottom: {
    title: 'Multiplies both numbers of a fraction by the whole number',
    explanation: 'For 3 × 2/5 your child writes 6/15, which is still just 2/5.',
    tryAtHome: 'Scoop 1/4 cup three times. There are more scoops, but each is still a fourth.',
  },
  multipliesPartsSeparately: {
    title: 'Multiplies only some parts of a mixed number',
    explanation:
      'For 2 1/2 × 3 1/2 your child does 2 × 3 and 1/2 × 1/2, and misses the other parts.',
    tryAtHome: 'Draw a 2 1/2 by 3 1/2 rectangle on grid paper and count every piece inside it.',
  },
  keepsBottomInProduct: {
    title: 'Keeps a denominator when multiplying',
    explanation: 'For 2/5 × 3/5 your child writes 6/5, using the rule for adding.',
    tryAtHome:
      'Fold paper in half, then in half again, to see that a part of a part is a smaller piece.',
  },
  flipsWhenMultiplying: {
    title: 'Flips a fraction when multiplying',
    explanation:
      'For 2/3 of 12 your child divides by 2 and multiplies by 3, and gets more than 12.',
    tryAtHome: 'Deal 12 raisins into 3 piles and take 2 piles, saying what each number does.',
  },
  ignoresTheNumerator: {
    title: 'Uses the denominator and forgets the numerator',
    explanation: 'Your child treats 3/4 as if it were 1/4, so 3/4 of 12 comes out as 3.',
    tryAtHome:
      'Ask two questions each time: what if it were one fourth, and what changes with three?',
  },
  flipsFirstFraction: {
    title: 'Flips the first number when dividing',
    explanation: 'For 2/3 ÷ 3/8 your child flips 2/3, so the answer comes out upside down.',
    tryAtHome: 'Ask first whether the second amount fits into the first more or less than once.',
  },
  multipliesWithoutFlipping: {
    title: 'Multiplies when a fraction problem calls for dividing',
    explanation: 'For 6 ÷ 1/2 your child finds half of 6, not how many halves are in 6.',
    tryAtHome: 'Cut 3 apples into halves, count the pieces, and write 3 ÷ 1/2 = 6 together.',
  },
  dividesPartsSeparately: {
    title: 'Divides only some parts of a mixed number',
    explanation: 'For 4 1/2 ÷ 2 your child writes 2 1/2, and never shares out the half.',
    tryAtHome: 'Share 4 1/2 crackers between two plates, then write the amount as 9/2 and divide.',
  },
  misnamesTheLeftover: {
    title: 'Gives the leftover as an amount, not as part of a group',
    explanation:
      'For 3 ÷ 2/3 your child writes 4 1/3, though the 1/3 left over is half of a group.',
    tryAtHome: 'Scoop 3 cups of rice into 2/3-cup servings and ask how full the last serving is.',
  },
  dividesLargerBySmaller: {
    title: 'Divides in the wrong order when sharing',
    explanation: 'When 4 people share 3 pizzas, your child works out 4 ÷ 3.',
    tryAtHome:
      'Ask what is being cut up. That number comes first, even when it is the smaller one.',
  },
  roundsFractionsDown: {
    title: 'Estimates with the whole numbers alone',
    explanation: 'Your child treats 2 7/8 as about 2, though it is almost 3.',
    tryAtHome: 'Find 2 7/8 on a tape measure and ask which whole inch is closer.',
  },
};
