export default {
  addsInsteadOfMultiplying: {
    title: 'Adds the two factors',
    explanation:
      'For 4 groups of 6 your child answers 10, where the 6 should be counted four times.',
    tryAtHome:
      'Set out 4 plates with 6 raisins on each, and count them a plate at a time: 6, 12, 18, 24.',
  },
  offByOneGroup: {
    title: 'Is off by one group',
    explanation: 'Your child lands on the fact next door, such as 6 × 7 = 36 or 42 ÷ 6 = 8.',
    tryAtHome:
      'Skip count together and put up one finger for each group, so it is clear when to stop.',
  },
  swapsGroupsAndSize: {
    title: 'Mixes up the number of groups and their size',
    explanation:
      'With 3 bags of 5, your child gives 3 when asked what is in a bag, or 5 for the number of bags.',
    tryAtHome:
      'Pack snacks into bags and ask two questions each time: how many bags, and how many in each?',
  },
  mixesOddAndEven: {
    title: 'Mixes up odd and even',
    explanation: 'Your child swaps the two words, or judges a number by its first digit.',
    tryAtHome:
      'Pair up a pile of socks. If one has no partner, it is the odd one out and the number is odd.',
  },
  mixesZeroAndOneRules: {
    title: 'Mixes up the rules for 0 and 1',
    explanation:
      'Your child says that 7 × 0 is 7, or that 7 ÷ 7 is 0, as if adding or subtracting.',
    tryAtHome:
      'Put out 7 empty plates and ask how many cookies there are. Then put one on each and ask again.',
  },
  multipliesOnePart: {
    title: 'Multiplies only one part of a number',
    explanation:
      'After splitting 6 × 14 into 10 and 4, your child multiplies the 10 and forgets to multiply the 4.',
    tryAtHome:
      'Draw 6 rows of 14 on squared paper, cut it after the tenth column and count both pieces.',
  },
  losesTrackOfZeros: {
    title: 'Loses or adds a zero',
    explanation: 'Your child knows 5 × 4 = 20, but turns 5 × 40 into 20 or 2,000.',
    tryAtHome: 'Use dimes and say the unit aloud: 5 times 4 tens is 20 tens, and 20 tens is 200.',
  },
  dropsCarriedTens: {
    title: 'Drops the carry when multiplying',
    explanation: 'For 27 × 3 your child writes the 1 of 21 and loses the 2 tens, which gives 61.',
    tryAtHome:
      'Have your child write each carry above the next column and cross it out once it is added.',
  },
  addsCarryFirst: {
    title: 'Adds the carry before multiplying',
    explanation:
      'For 27 × 3 your child adds the carried 2 to the 2 tens and then multiplies, which gives 121.',
    tryAtHome:
      'Work 20 × 3 and 7 × 3 apart, and find where the 2 tens of 21 go. Say “multiply, then add”.',
  },
  forgetsToShift: {
    title: 'Treats the tens digit as ones in long multiplication',
    explanation: 'For 23 × 14 your child multiplies by 1 in place of 10, and gets 115.',
    tryAtHome: 'Write “23 × 4” and “23 × 10” beside the two rows before working them out.',
  },
  missesCrossProducts: {
    title: 'Multiplies tens by tens and ones by ones only',
    explanation: 'For 23 × 14 your child adds 20 × 10 and 3 × 4, and misses the other two parts.',
    tryAtHome: 'Draw a rectangle, split its sides into tens and ones, and fill in all four boxes.',
  },
  subtractsInsteadOfDividing: {
    title: 'Subtracts in place of dividing',
    explanation: 'For 24 shared among 4, your child takes 4 away just once and answers 20.',
    tryAtHome: 'Deal 24 cards to 4 places until none are left, then count one hand.',
  },
  swapsMultiplyAndDivide: {
    title: 'Mixes up multiplying and dividing',
    explanation:
      'Your child multiplies when the total is already known, or divides when the total is wanted.',
    tryAtHome:
      'Before any arithmetic, ask: do we know the total? Should the answer be bigger or smaller?',
  },
  dropsZeroInQuotient: {
    title: 'Leaves a zero out of a quotient',
    explanation: 'When the divisor does not fit, your child writes nothing, so 618 ÷ 6 becomes 13.',
    tryAtHome: 'Estimate first (600 ÷ 6 is 100), and check the answer by multiplying back.',
  },
  dropsWhatIsLeft: {
    title: 'Forgets what is left in each step of a division',
    explanation:
      'For 72 ÷ 3 your child divides the 7 and the 2 apart and loses the spare ten, which gives 20.',
    tryAtHome:
      'Share 7 dimes and 2 pennies among three people, and trade the spare dime for pennies.',
  },
  swapsQuotientAndRemainder: {
    title: 'Mixes up the quotient and the remainder',
    explanation:
      'For 23 ÷ 5 your child gives the 4 groups when asked what is left, or the other way around.',
    tryAtHome:
      'Stack 23 coins in fives. Point to the stacks, then to the loose coins, and name each.',
  },
  countsUpForRemainder: {
    title: 'Counts up to the next multiple for the remainder',
    explanation: 'For 23 ÷ 5 your child counts on to 25 and says that 2 are left.',
    tryAtHome: 'Stack 23 coins in fives and count the loose ones, not the ones that are missing.',
  },
  misreadsRemainder: {
    title: 'Does the wrong thing with a remainder',
    explanation:
      'Your child leaves the last few riders without a van, or counts a part-filled box as full.',
    tryAtHome: 'Act out 14 toys riding in cars of 4, and ask what happens to the last two.',
  },
  swapsFactorAndMultiple: {
    title: 'Mixes up factors and multiples',
    explanation: 'Your child calls 24 a factor of 12, or 4 a multiple of 12.',
    tryAtHome:
      'Lay 12 tiles in rectangles to see its factors, then count by 12s to hear its multiples.',
  },
  missesFactorPair: {
    title: 'Misses a factor pair',
    explanation: 'Your child stops looking too soon, or forgets 1 and the number itself.',
    tryAtHome:
      'Try 1, 2, 3 and so on in order, write each with its partner, and stop when the pairs meet.',
  },
  takesOddForPrime: {
    title: 'Takes every odd number for a prime',
    explanation: 'Your child calls 21 or 27 prime because it cannot be halved.',
    tryAtHome: 'Hand over 21 coins and ask for equal rows. Try rows of 3, 5 and 7 before deciding.',
  },
};
