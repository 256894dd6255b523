const UNITS = {
  mm: ['millimeter'],
  cm: ['centimeter'],
  km: ['kilometer'],
  m: ['meter'],
  in: ['inch', 'inches'],
  ft: ['foot', 'feet'],
  yd: ['yard'],
  mi: ['mile'],
  mg: ['milligram'],
  kg: ['kilogram'],
  g: ['gram'],
  lb: ['pound'],
  oz: ['ounce'],
  'fl oz': ['fluid ounce'],
  mL: ['milliliter'],
  L: ['liter'],
  gal: ['gallon'],
  qt: ['quart'],
  pt: ['pint'],
  sec: ['second'],
  min: ['minute'],
  hr: ['hour'],
  h: ['hour'],
  mph: ['mile per hour', 'miles per hour'],
};

const SIGNS = {
  '°F': ['degree Fahrenheit', 'degrees Fahrenheit'],
  '°C': ['degree Celsius', 'degrees Celsius'],
  '°': ['degree'],
  '¢': ['cent'],
  '%': ['percent', 'percent'],
};

const POWERS = { '²': 'square ', '³': 'cubic ' };

const AMOUNT = String.raw`(\d+ \d+/\d+|\d+(?:[,./]\d+)*|\?)`;
const NAME = `(${Object.keys(UNITS).join('|')})`;
const MEASURE = new RegExp(String.raw`${AMOUNT} ${NAME}\b([²³])?(?:/${NAME}\b)?`, 'g');
const AREA_OR_VOLUME = new RegExp(String.raw`\b(?!h|g)${NAME}([²³])`, 'g');
const SIGNED = new RegExp(`(?:${AMOUNT} ?)?(${Object.keys(SIGNS).join('|')})`, 'g');

// "3 in each bag" has no inches in it.
const AFTER_INCHES = /^($|[^ ]| [^\w$]| (long|wide|tall|high|deep|thick|by|and|of|to|is|\w+er)\b)/;

const nameFor = (amount, [one, many = `${one}s`]) => (/^1(\/\d+)?$/.test(amount) ? one : many);

function sayMeasure(match, amount, unit, power, perUnit, offset, text) {
  const rest = text.slice(offset + match.length);
  if (unit === 'in' && !power && !AFTER_INCHES.test(rest)) return match;
  const rate = perUnit ? ` per ${UNITS[perUnit][0]}` : '';
  return `${amount} ${POWERS[power] ?? ''}${nameFor(amount, UNITS[unit])}${rate}`;
}

/** Spells out the units in a line: "1 ft" is "1 foot", and "9 cm²" is "9 square centimeters". */
export const spellUnits = (line) =>
  line
    .replace(MEASURE, sayMeasure)
    .replace(AREA_OR_VOLUME, (_, unit, power) => POWERS[power] + nameFor('', UNITS[unit]))
    .replace(SIGNED, (_, amount = '', sign) => `${amount} ${nameFor(amount, SIGNS[sign])}`);
