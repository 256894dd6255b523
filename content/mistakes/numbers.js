export default {
  miscountsZeros: {
    title: 'Writes too many or too few zeros',
    explanation:
      'Your child gets the digits right but lands one place off, such as 4,000 for ten times 4,000.',
    tryAtHome: 'Slide a digit card along a place value chart, saying “ten times” at each move.',
  },
  comparesFirstDigitsOnly: {
    title: 'Compares first digits without counting the places',
    explanation: 'Your child thinks that 98,000 is more than 102,000 because 9 is more than 1.',
    tryAtHome:
      'Write the prices of a car and a house one above the other, lined up from the right.',
  },
  dropsNegativeSign: {
    title: 'Leaves off the minus sign',
    explanation: 'Your child finds how far a number is from 0, but not that it lies below 0.',
    tryAtHome:
      'Look up the weather somewhere very cold, and ask how 8 degrees differs from −8 degrees.',
  },
  addsNeedlessMinus: {
    title: 'Makes a positive amount negative',
    explanation: 'Your child puts a minus sign on a gain, or on the opposite of a negative number.',
    tryAtHome:
      'Take turns naming an event, such as earning $5, and saying its number and its opposite.',
  },
  countsNegativesBackward: {
    title: 'Counts the wrong way between negative numbers',
    explanation: 'One mark to the left of −5, your child reads −4 and not −6.',
    tryAtHome:
      'Tape a number line to the floor, and count aloud while walking away from 0 in each direction.',
  },
  ordersNegativesBySize: {
    title: 'Thinks that −8 is greater than −3',
    explanation: 'Your child compares negative numbers as if they had no signs.',
    tryAtHome: 'Draw a thermometer, mark two winter temperatures, and ask which day is warmer.',
  },
  keepsSignInDistance: {
    title: 'Gives a negative absolute value or distance',
    explanation: 'Your child keeps the minus sign, though a distance is never less than 0.',
    tryAtHome:
      'Take 4 steps forward from a spot, then 4 back from it, and ask how far each walk was.',
  },
  takesGreatestAsFarthest: {
    title: 'Takes the greatest number to be the farthest from 0',
    explanation: 'Your child picks 5 over −9, though −9 is farther from 0.',
    tryAtHome:
      'Compare a bird 5 feet up with a fish 9 feet down, and ask which is farther from the surface.',
  },
  subtractsAcrossZero: {
    title: 'Subtracts distances on opposite sides of 0',
    explanation: 'From −3 to 5 your child gets 2, where the two distances add up to 8.',
    tryAtHome:
      'Ride an imaginary elevator from 3 floors below ground to 5 above, stopping at the ground.',
  },
  addsOnSameSide: {
    title: 'Adds distances on the same side of 0',
    explanation: 'From −7 to −2 your child gets 9, where the gap is only 5.',
    tryAtHome: 'Mark both numbers on a line, and ask whether the trip between them passes 0.',
  },
  mixesUpTheAxes: {
    title: 'Mixes up the two directions of the coordinate plane',
    explanation:
      'Your child works with the up-and-down number when the left-and-right one is needed, or the reverse.',
    tryAtHome:
      'Draw axes and a dot of wet paint, fold along one axis, and see which coordinate changed.',
  },
};
