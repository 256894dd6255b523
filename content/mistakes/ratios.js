export default {
  addsInsteadOfScaling: {
    title: 'Adds the same amount in place of scaling',
    explanation: 'For 2 : 3 = 6 : ? your child adds 4 to both numbers and answers 7.',
    tryAtHome: 'Mix 2 spoons of juice with 3 of water. Then taste 6 with 7, and 6 with 9.',
  },
  reversesRatio: {
    title: 'Turns a ratio or rate around',
    explanation:
      'Asked for cats to dogs, or miles per hour, your child uses the two amounts the other way around.',
    tryAtHome:
      'Write the two words first, in the order they are said, and put each number under its word.',
  },
  mixesPartAndWhole: {
    title: 'Mixes up a part and the whole',
    explanation:
      'With 2 cats for every 3 dogs, your child treats 3 as all the animals, where there are 5.',
    tryAtHome:
      'Lay out 2 forks and 3 spoons. Ask for forks to spoons, then forks to all the pieces.',
  },
  comparesTotalsOnly: {
    title: 'Compares one amount and ignores the other',
    explanation:
      'Your child takes the lowest price for the best buy, or the most juice for the strongest drink.',
    tryAtHome:
      'At the store, work out what one item costs in two sizes of pack, then check the shelf label.',
  },
  treatsPercentAsAmount: {
    title: 'Treats a percent as a plain amount',
    explanation: 'Your child takes 20% of 50 to be 20, or calls 7 out of 20 “7%”.',
    tryAtHome: 'Say “out of every hundred” for percent, and compare 10% of $1, $10 and $100.',
  },
  misplacesPercentPoint: {
    title: 'Is off by a factor of ten with a percent',
    explanation: 'Your child treats 5% as 0.5, or 0.4 as 4%.',
    tryAtHome: 'Think in cents: 5% of a dollar is a nickel, $0.05, and 50% is $0.50.',
  },
  findsOtherPercent: {
    title: 'Finds the other part of the whole',
    explanation:
      'Your child gives the discount when asked for the sale price, or what is left for what was used.',
    tryAtHome:
      'Draw a bar for 100%, label both of its parts, and point to the one that is asked for.',
  },
  multipliesForWhole: {
    title: 'Takes the percent of the part',
    explanation: 'Told that 12 is 25% of a number, your child finds 25% of 12.',
    tryAtHome: 'Draw four boxes of 25%, write 12 in one, and ask what the whole bar is worth.',
  },
};
