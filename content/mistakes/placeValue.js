export default {
  reversesDigits: {
    title: 'Puts the digits in the wrong order',
    explanation: 'Your child writes 41 for 14, or 36 for 6 tens and 3 ones.',
    tryAtHome:
      'Build 14 and 41 from bundles of ten straws and loose ones, and write each digit under its pile.',
  },
  countsTensAsOnes: {
    title: 'Counts a ten as if it were one',
    explanation: 'Your child counts the pieces and not their worth, so 3 tens and 4 ones become 7.',
    tryAtHome: 'Count dimes by tens, pause, then count on the pennies by ones.',
  },
  writesNumberAsSaid: {
    title: 'Writes each part of a number in full',
    explanation: 'Your child writes what they hear, so “one hundred seven” becomes 1007.',
    tryAtHome: 'Make cards for 100, 20 and 7, and stack them so that the zeros are covered.',
  },
  dropsPlaceholderZero: {
    title: 'Leaves out a zero that holds a place',
    explanation: 'Your child skips an empty place, so 4 hundreds and 7 ones become 47.',
    tryAtHome: 'Draw a box for each place, and agree that every box needs a digit.',
  },
  givesDigitNotValue: {
    title: 'Confuses a digit with what it is worth',
    explanation: 'Your child treats the 5 in 352 as 5, or says that 50 is 50 tens.',
    tryAtHome: 'Point to a digit in a house number or a price and ask what it is worth there.',
  },
  readsWrongPlace: {
    title: 'Mixes up the places in a number',
    explanation: 'Asked about the tens, your child looks at the ones or the hundreds.',
    tryAtHome:
      'Write numbers under the headings hundreds, tens and ones, and take turns naming a digit’s place.',
  },
  changesWrongPlace: {
    title: 'Changes the wrong digit when counting by tens or hundreds',
    explanation: 'Asked for 10 more than 46, your child changes the ones and says 47.',
    tryAtHome:
      'Add one dime at a time to a few coins, write each total, and circle the digit that changes.',
  },
  countsWrongWay: {
    title: 'Mixes up before and after, or more and less',
    explanation: 'Your child takes the right size of step in the wrong direction.',
    tryAtHome: 'Open a book and guess the page before and the page after, then turn to check.',
  },
  stumblesAtNextTen: {
    title: 'Loses the count at a new ten or hundred',
    explanation: 'Your child is unsure what follows 59 or 199, and jumps to another round number.',
    tryAtHome:
      'Count aloud together in short runs that cross a ten, such as 57 to 63, forward and back.',
  },
  countsByOnes: {
    title: 'Goes on by ones in a skip count',
    explanation:
      'Your child continues 15, 20, 25 with 26, without looking at the size of the step.',
    tryAtHome: 'Count nickels or dimes aloud, and ask how much each coin adds.',
  },
  comparesLastDigit: {
    title: 'Compares numbers by the wrong digit',
    explanation: 'Your child thinks that 38 is more than 52 because 8 is the biggest digit.',
    tryAtHome: 'Ask which is better, 5 dimes and 2 pennies or 3 dimes and 8 pennies, and why.',
  },
  flipsComparisonSign: {
    title: 'Mixes up the < and > signs',
    explanation:
      'Your child may know which number is greater, but picks the sign that points the other way.',
    tryAtHome:
      'Make the sign with two straws between two piles, with the wide end at the bigger pile, and read it aloud.',
  },
  alwaysRoundsDown: {
    title: 'Rounds down when the number is nearer the next one up',
    explanation: 'Your child swaps the last digits for zeros, so 68 becomes 60.',
    tryAtHome: 'Find 68 on a tape measure and see whether 60 or 70 is closer.',
  },
  alwaysRoundsUp: {
    title: 'Rounds up when the number is nearer the one below',
    explanation: 'Your child goes to the next round number every time, so 62 becomes 70.',
    tryAtHome: 'Draw a line from 60 to 70, mark the middle, and see which half the number is in.',
  },
  roundsFiveDown: {
    title: 'Rounds a halfway number down',
    explanation: 'Your child rounds 45 to 40, where the agreed rule sends a halfway number up.',
    tryAtHome:
      'Sort the digits 0 to 9 into two equal teams: 0 to 4 round down, and 5 to 9 round up.',
  },
  roundsToWrongPlace: {
    title: 'Rounds to a different place than was asked',
    explanation:
      'Asked for the nearest ten, your child gives the nearest hundred, or the other way around.',
    tryAtHome:
      'Underline the place that is named first, then say the two round numbers on either side.',
  },
};
