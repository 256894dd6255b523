import fractionArithmetic from './fractionArithmetic.js';

export default {
  ...fractionArithmetic,
  comparesPartWithRest: {
    title: 'Compares a part with the rest, not with the whole',
    explanation: 'With 1 of 4 parts filled in, your child writes 1/3: one filled and three empty.',
    tryAtHome: 'Cut toast into equal pieces, and count all of them before anyone takes one.',
  },
  namesTheOtherParts: {
    title: 'Names the other part of the whole',
    explanation: 'Asked for what is left, your child gives what was used, or the other way around.',
    tryAtHome:
      'With an egg carton, ask for both fractions: how much is full, and how much is empty?',
  },
  swapsTopAndBottom: {
    title: 'Writes a fraction upside down',
    explanation: 'For 3 of 4 equal parts your child writes 4/3.',
    tryAtHome: 'Write “3 fourths” beside 3/4. The bottom names the pieces and the top counts them.',
  },
  ignoresEqualParts: {
    title: 'Counts parts without checking that they are equal',
    explanation: 'Your child calls any four pieces fourths, even when some are bigger than others.',
    tryAtHome:
      'Cut a sandwich unevenly, ask if the shares are fair, and let your child cut the next.',
  },
  miscountsTheShares: {
    title: 'Miscounts how many shares make the whole',
    explanation: 'When someone shares with 3 friends, your child makes thirds and leaves one out.',
    tryAtHome: 'Before sharing a snack, have your child point to everyone who gets a piece.',
  },
  countsTicksAsParts: {
    title: 'Counts the marks on a fraction line, not the spaces',
    explanation: 'Your child counts the mark at 0 too, so fourths are read as fifths.',
    tryAtHome: 'Fold a paper strip into fourths and color each space while counting it.',
  },
  treatsAllAsOneWhole: {
    title: 'Treats several wholes as one',
    explanation:
      'Two pizzas cut in fourths have 8 slices, so your child calls each slice an eighth.',
    tryAtHome: 'Quarter two apples and ask how many of the pieces rebuild just one apple.',
  },
  biggerBottomIsBigger: {
    title: 'Takes the bigger denominator for the bigger fraction',
    explanation: 'Your child says that 1/8 is more than 1/3, because 8 is more than 3.',
    tryAtHome: 'Fold one strip into 3 parts and a matching strip into 8, then compare one of each.',
  },
  comparesTopsOnly: {
    title: 'Compares fractions by their numerators alone',
    explanation:
      'Your child says that 3/8 is more than 2/3, without looking at the size of the pieces.',
    tryAtHome: 'Pour three 1/4 cups into one glass and two 1/2 cups into another, and compare.',
  },
  comparesMissingPieces: {
    title: 'Compares fractions by how many pieces are missing',
    explanation: 'Your child says that 3/4 equals 7/8, because each is one piece short of a whole.',
    tryAtHome: 'Draw both on matching strips and ask which missing piece is smaller.',
  },
  countsHalfAsPastHalf: {
    title: 'Misses that a fraction is exactly one half',
    explanation: 'Your child counts 4/8 as more or less than 1/2, though the two are equal.',
    tryAtHome: 'Take turns naming fractions that equal one half, until you reach 10/20.',
  },
  settlesForSmallerFactor: {
    title: 'Stops at a common factor that is not the greatest',
    explanation:
      'For 12 and 18 your child finds that 2 goes into both, and misses that 6 does too.',
    tryAtHome: 'After dividing both numbers, ask whether anything still goes into both results.',
  },
  addsToMakeEquivalent: {
    title: 'Adds or subtracts to make an equivalent fraction',
    explanation:
      'Your child turns 2/3 into 5/6 by adding 3 to both numbers, where doubling gives 4/6.',
    tryAtHome: 'Color 2/3 of a strip, fold it in half the long way, and count the pieces again.',
  },
  changesOneTerm: {
    title: 'Changes only the numerator or only the denominator',
    explanation: 'Your child turns 4/8 into 2/8 or 4/4, which is no longer the same amount.',
    tryAtHome:
      'Draw an arrow across the tops and one across the bottoms, with the same × or ÷ on each.',
  },
  givesTheMultiplier: {
    title: 'Finds what to multiply by and stops',
    explanation: 'For 2/3 = ?/12 your child sees that 3 × 4 is 12 and answers 4, not 8.',
    tryAtHome:
      'Have your child read the finished line aloud and sketch both fractions to check it.',
  },
  misreadsWholeAsFraction: {
    title: 'Mixes up 4/1 and 4/4',
    explanation: 'Your child is unsure how many pieces make a whole, and may read 4/4 as 4.',
    tryAtHome: 'Count quarters into dollars: 4 quarters make 1 dollar, and 8 quarters make 2.',
  },
  addsWholeToTop: {
    title: 'Adds the whole number to the numerator',
    explanation: 'Your child turns 2 3/5 into 5/5, as if each whole were a single fifth.',
    tryAtHome: 'Measure 2 3/4 cups of water with only the 1/4 cup, counting the scoops.',
  },
  multipliesWholeByTop: {
    title: 'Multiplies the whole number by the numerator',
    explanation: 'Your child turns 2 3/5 into 6/5, though two wholes alone are 10 fifths.',
    tryAtHome: 'Draw the wholes, cut each one into the same pieces, and count them all.',
  },
  losesFractionPart: {
    title: 'Converts the wholes and loses the fraction',
    explanation: 'Your child turns 2 3/5 into 10/5 and forgets the other 3 fifths.',
    tryAtHome: 'Write it as a sum first: 2 3/5 is 10/5 + 3/5.',
  },
  swapsWholesAndLeftover: {
    title: 'Swaps the wholes and the leftover pieces',
    explanation: '13 ÷ 5 is 2 with 3 left over, and your child writes 3 2/5 for 2 3/5.',
    tryAtHome: 'Stack 13 coins in fives. Say the full stacks first, then the loose coins.',
  },
  thinksProductIsBigger: {
    title: 'Expects multiplying to always make a number bigger',
    explanation: 'Your child expects 3/4 × 12 to be more than 12, though it is only a part of 12.',
    tryAtHome: 'Read × as “of”, and ask if 3/4 of a bag of grapes is more or less than the bag.',
  },
  thinksFractionsShrink: {
    title: 'Expects every fraction to make a number smaller',
    explanation: 'Your child expects 5/4 × 12 to be less than 12, though 5/4 is more than 1.',
    tryAtHome:
      'Write fractions on cards and sort them into less than 1, equal to 1 and more than 1.',
  },
};
