export default {
  worksLeftToRight: {
    title: 'Works strictly from left to right',
    explanation: 'For 5 + 6 × 10 your child adds first and gets 110.',
    tryAtHome:
      'Count one $5 bill and six $10 bills, then write it down. Underline × and ÷ before starting.',
  },
  ignoresParentheses: {
    title: 'Ignores the parentheses',
    explanation: 'Your child reads 3 × (4 + 2) as 3 × 4 + 2.',
    tryAtHome:
      'Circle what is inside the parentheses and replace it with one number before going on.',
  },
  ranksEqualOperations: {
    title: 'Always multiplies before dividing, or adds before subtracting',
    explanation:
      'For 24 ÷ 4 × 2 your child multiplies first and gets 3, where these signs go from left to right.',
    tryAtHome:
      'Write × and ÷ on one rung of a ladder, and + and − on the rung below. Read each rung in order.',
  },
  reversesOrderOfWords: {
    title: 'Writes a subtraction or division backward',
    explanation: 'Your child writes “5 less than n” as 5 − n, in the order of the words.',
    tryAtHome:
      'Try the words on an easy number first: what is 5 less than 20, and how did you get it?',
  },
  offByOneTerm: {
    title: 'Takes one step too many or too few in a pattern',
    explanation:
      'To reach the 6th number your child makes 6 jumps, where the first number needs none.',
    tryAtHome: 'Write the pattern on numbered cards and count the gaps between the cards.',
  },
  ignoresStartingValue: {
    title: 'Forgets where a pattern starts',
    explanation: 'With a $5 fee and $3 an hour, your child counts only the $3s.',
    tryAtHome: 'Work out a taxi fare together: what does the meter show before the car has moved?',
  },
  continuesTheRow: {
    title: 'Continues a table without using its rule',
    explanation:
      'Your child writes the next number in the row, although the row above has skipped ahead.',
    tryAtHome: 'Cover all but one column, and ask how the top number turns into the bottom one.',
  },
  multipliesByExponent: {
    title: 'Multiplies by the exponent',
    explanation: 'Your child reads 7 squared as 7 × 2 and answers 14.',
    tryAtHome:
      'Write each power out in full first. Fold a sheet again and again, and count the layers.',
  },
  appliesExponentLast: {
    title: 'Works out the power too late',
    explanation: 'For 3 × 2 squared, your child multiplies first and squares the 6.',
    tryAtHome: 'Circle the one number that the exponent touches, and work that out first.',
  },
  joinsDigits: {
    title: 'Writes the value beside the coefficient',
    explanation: 'When x is 4, your child reads 3x as 34.',
    tryAtHome: 'Put the hidden sign back, 3 × x, before swapping the letter for its number.',
  },
  repeatsOperation: {
    title: 'Repeats the operation in place of undoing it',
    explanation: 'For x + 5 = 12 your child adds 5 and answers 17.',
    tryAtHome: 'Play “I think of a number”, and put each answer back in to see whether it works.',
  },
  distributesToFirstOnly: {
    title: 'Multiplies only the first term in parentheses',
    explanation: 'Your child rewrites 3(x + 4) as 3x + 4.',
    tryAtHome: 'Fill 3 bags with a mystery box and 4 coins each, then tip them out and count.',
  },
  combinesUnlikeTerms: {
    title: 'Combines terms that are not alike',
    explanation: 'Your child turns 3x + 4 into 7x.',
    tryAtHome: 'Use envelopes for x and coins for ones, and sort them before counting.',
  },
  forgetsLoneLetter: {
    title: 'Counts a lone letter as nothing',
    explanation: 'Your child turns 4x + x into 4x, since the second x shows no number.',
    tryAtHome: 'Write a 1 in front of every lone letter before adding.',
  },
  mixesExpressionParts: {
    title: 'Mixes up the parts of an expression',
    explanation: 'In 5x + 2, your child calls 2 the coefficient or 5 the constant.',
    tryAtHome: 'Try several values for x, and see which part stays constant.',
  },
  misjudgesBoundary: {
    title: 'Is unsure whether the boundary counts',
    explanation: 'Your child takes 5 as a solution of x > 5, or leaves it out of x ≥ 5.',
    tryAtHome:
      'Talk about signs such as “under 12” and “12 and up”. Where does a 12-year-old belong?',
  },
  swapsVariables: {
    title: 'Mixes up which amount depends on which',
    explanation: 'Your child swaps the two letters or rows, so y = 3x is read as x = 3y.',
    tryAtHome:
      'Finish the sentence “… depends on …” about pay and hours, then test the rule on one pair.',
  },
};
