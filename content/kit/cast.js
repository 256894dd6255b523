// Names are short and easy to sound out, since first graders read them too.
const GIRLS = 'Ana Ava Bea Eva Ivy Jade June Lila Lucy Maya Mei Nia Nora Rosa Ruby Sara Tara Zoe';
const BOYS = 'Ali Ben Dev Eli Finn Hugo Ivan Jack Jin Kai Leo Luis Max Nico Noah Omar Ravi Sam';

const SHE = { they: 'she', They: 'She', them: 'her', their: 'her', Their: 'Her' };
const HE = { they: 'he', They: 'He', them: 'him', their: 'his', Their: 'His' };

const cast = (names, pronouns) =>
  names.split(' ').map((name) => ({ name, ...pronouns, toString: () => name }));

/** A person prints as their name: `${who} lost ${who.their} hat`. */
export const PEOPLE = [...cast(GIRLS, SHE), ...cast(BOYS, HE)];

export const THINGS = {
  collected: ['bead', 'button', 'card', 'coin', 'marble', 'rock', 'shell', 'stamp', 'sticker'],
  toy: ['ball', 'balloon', 'block', 'doll', 'kite', 'puzzle', 'robot', 'toy car'],
  fruit: ['apple', 'banana', 'lemon', 'orange', 'peach', 'pear', 'plum'],
  baked: ['bagel', 'bun', 'cookie', 'cupcake', 'muffin', 'roll'],
  school: ['book', 'crayon', 'eraser', 'folder', 'marker', 'pen', 'pencil'],
  animal: ['bird', 'cat', 'dog', 'duck', 'frog', 'goat', 'hen', 'pig', 'rabbit'],
};
