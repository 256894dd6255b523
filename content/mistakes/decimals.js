export default {
  mixesDecimalPlaces: {
    title: 'Mixes up tenths, hundredths and thousandths',
    explanation: 'For 7 hundredths your child writes 0.7, or for 7 tenths writes 0.07.',
    tryAtHome: 'Lay out 7 dimes and 7 pennies, and write each amount the way a price tag would.',
  },
  keepsTenthsPastTen: {
    title: 'Does not trade ten tenths for a whole',
    explanation: 'Your child writes 12 tenths as 0.12, so 0.8 + 0.4 comes out as 0.12, not 1.2.',
    tryAtHome: 'Count out 12 dimes, trade 10 of them for a dollar, and write down the amount.',
  },
  readsBarAsPoint: {
    title: 'Treats the fraction bar as a decimal point',
    explanation: 'Your child writes 3/10 as 3.10.',
    tryAtHome: 'Say “three tenths” aloud, then write it both ways and ask if it is more than 1.',
  },
  longerDecimalIsLarger: {
    title: 'Takes the longer decimal for the larger one',
    explanation: 'Your child says that 0.45 is more than 0.5, because 45 is more than 5.',
    tryAtHome: 'Make both amounts with dimes and pennies, and ask which one would buy more.',
  },
  shorterDecimalIsLarger: {
    title: 'Takes the shorter decimal for the larger one',
    explanation: 'Your child says that 0.4 is more than 0.45, because tenths beat hundredths.',
    tryAtHome: 'Add zeros until both numbers are the same length, then compare 0.40 with 0.45.',
  },
  addsZerosToDecimal: {
    title: 'Multiplies by ten by writing a zero on the end',
    explanation: 'For 3.4 × 10 your child writes 3.40, which is still 3.4.',
    tryAtHome: 'Pick a price from a receipt and ask what ten of that item would cost, roughly.',
  },
  shiftsWrongWay: {
    title: 'Moves the digits the wrong way for × or ÷ 10',
    explanation: 'For 4.5 ÷ 10 your child writes 45, though sharing should make it smaller.',
    tryAtHome:
      'Before any working, ask whether the answer will be bigger or smaller than the start.',
  },
  shiftsWrongDistance: {
    title: 'Moves the digits too many or too few places',
    explanation: 'For 2.5 × 100 your child writes 25 or 2,500.',
    tryAtHome: 'Slide digit cards past a coin that marks the point, one place for each times ten.',
  },
  linesUpLastDigits: {
    title: 'Lines up the last digits, not the decimal points',
    explanation: 'For 3.5 + 1.27 your child adds the 5 tenths to the 7 hundredths and gets 1.62.',
    tryAtHome:
      'Use grid paper with one column kept for the point, and fill empty places with zeros.',
  },
  copiesUnmatchedDigits: {
    title: 'Copies down decimal digits that have nothing above them',
    explanation: 'For 60 − 1.35 your child writes 59.35, and never subtracts the 0.35.',
    tryAtHome: 'Pay for something with a bill, write the bill as 5.00, and check the change.',
  },
  miscountsProductPlaces: {
    title: 'Puts the point in the wrong place in a product',
    explanation: 'Your child gets the right digits, but writes 0.3 × 0.2 as 0.6, not 0.06.',
    tryAtHome: 'Estimate first: 6.7 × 3 is about 7 × 3, so the answer has to be near 21.',
  },
  multipliesSidesSeparately: {
    title: 'Multiplies each side of the point on its own',
    explanation: 'For 3 × 2.6 your child works out 3 × 2 and 3 × 6, and writes 6.18.',
    tryAtHome: 'Make three piles of 2 dollars and 6 dimes, then trade dimes and count the total.',
  },
  movesOnePointOnly: {
    title: 'Moves the point in the divisor only',
    explanation: 'Your child turns 4.8 ÷ 0.6 into 4.8 ÷ 6, where 48 ÷ 6 is needed.',
    tryAtHome: 'Ask how many quarters are in $2, then say both amounts in cents and divide.',
  },
  misplacesQuotientPoint: {
    title: 'Puts the point in the wrong place in a quotient',
    explanation: 'Your child gets the right digits, but writes 7.2 ÷ 4 as 18 or 0.18.',
    tryAtHome: 'Have your child multiply the answer by the divisor to see if the start comes back.',
  },
  skipsZeroAfterPoint: {
    title: 'Leaves out a zero after the decimal point',
    explanation: 'Your child writes 3.5 for 3.05, so the 5 hundredths turn into 5 tenths.',
    tryAtHome:
      'Write price tags for $3.05 and $3.50, and pay each with dollars, dimes and pennies.',
  },
  putsRemainderAfterPoint: {
    title: 'Writes the remainder after a decimal point',
    explanation: '17 ÷ 4 leaves 1 over, so your child writes 4.1, not 4.25.',
    tryAtHome: 'Share $17 among four people, changing the last dollar into coins.',
  },
  swapsGcfAndLcm: {
    title: 'Mixes up greatest common factor and least common multiple',
    explanation: 'Asked for the greatest common factor of 8 and 12, your child answers 24, not 4.',
    tryAtHome: 'Ask first whether the answer must fit into both numbers, or both must fit into it.',
  },
  multipliesForLcm: {
    title: 'Multiplies two numbers for their least common multiple',
    explanation: 'For 4 and 6 your child answers 24, and misses that both already go into 12.',
    tryAtHome: 'Count aloud together, one clapping on 4s and one on 6s, until you clap at once.',
  },
};
