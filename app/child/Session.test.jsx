import { indexCourse } from '@tenleaf/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { button, pass, renderApp, tap } from '../../test/app/renderApp';
import { createFakeApi, FAULTS } from '../../test/fakeApi/createFakeApi';
import { abstractUnits } from '../../test/rules/abstractCourse';

const SUM = { prompt: '3 + 4 = ?', answer: '7' };
const CHOICE = { type: 'choice', prompt: 'Which is more?', choices: ['3/8', '5/8'], answer: '5/8' };

let fakeApi, mina;

/** Opens Mina's home, in a course whose every problem is `problem`. */
async function openHome(problem, profile) {
  const units = abstractUnits();
  const problems = units.flatMap((unit) => unit.lessons.flatMap((lesson) => lesson.problems));
  problems.forEach((each) => Object.assign(each, problem));
  fakeApi = createFakeApi({ course: indexCourse(units) });
  const family = fakeApi.addFamily({ nickname: 'Mina', ...profile });
  [mina] = family.children;
  await renderApp(fakeApi, family);
  await tap(/^Mina/);
}

async function start(problem, profile) {
  await openHome(problem, profile);
  await tap('Start');
  await pass(1_000);
}

async function tapEach(...names) {
  for (const name of names) await tap(name);
}

async function chooseTen() {
  await pass(1_000);
  for (let count = 0; count < 10; count += 1) {
    await tap('five eighths');
    await pass(1_500);
  }
  await pass(1_000);
}

const isOnProblem = (number) => screen.queryByLabelText(`Problem ${number} of 10`) !== null;

const tellListeners = (emitter, event) =>
  act(async () => emitter.addEventListener.mock.calls.forEach(([, listener]) => listener(event)));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-10-20T12:00Z') });
  jest.clearAllMocks();
});

it('shows the right answer for 1.5 s, and then the next problem', async () => {
  await start({ ...SUM, unit: 'cm' });
  expect(button('Check')).toBeDisabled();
  await tapEach('8', 'Check');
  await pass(1_499);
  expect(screen.getByText(/^Not quite.* 7 cm$/)).toBeOnTheScreen();
  await pass(1);
  expect(isOnProblem(2)).toBe(true);
});

it('makes one attempt of five quick taps, and keeps it when Android’s Back stops the session', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await start(CHOICE);
  for (let count = 0; count < 5; count += 1) fireEvent.press(button('five eighths'));
  await pass(0);
  await pass(1_500);
  expect(isOnProblem(2)).toBe(true);

  await act(async () => listening.mock.lastCall[1]());
  await tap('Stop');
  expect(mina.record.sessions).toMatchObject([{ status: 'abandoned', correct: 1, total: 1 }]);
  expect(button('Start')).toBeOnTheScreen();
});

it('does not take a second tap on Start as an answer', async () => {
  await openHome(CHOICE);
  await tapEach('Start', 'three eighths');
  await pass(5_000);
  expect(isOnProblem(1)).toBe(true);
});

it('nudges the right value in the wrong form, without counting it', async () => {
  await start({ prompt: 'Simplify 4/8.', answer: '1/2', form: 'lowestTerms', keys: ['fraction'] });
  await tapEach('2', 'Fraction');
  expect(button('Check')).toBeDisabled();
  await tapEach('4', 'Check');
  expect(screen.getByText(/Now write it in lowest terms/)).toBeOnTheScreen();

  await tapEach(
    'Erase',
    /^Top number/,
    'Erase',
    '1',
    /^Bottom number/,
    '2',
    'Check',
    'Back',
    'Stop',
  );
  expect(mina.attempts).toMatchObject([{ given: '1/2', isCorrect: true }]);
});

it('keeps what was typed while “Show me how” is open', async () => {
  await start(SUM);
  await tapEach('5', 'Show me how');
  expect(screen.getByText('Adding 0 changes nothing.')).toBeOnTheScreen();
  await tap('Back to my problem');
  expect(screen.getByLabelText('Your answer: 5')).toBeOnTheScreen();
});

it.each(['a parent’s setting', 'a screen reader'])('waits for Next with %s', async (cause) => {
  const waitForNext = cause !== 'a screen reader';
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(!waitForNext);
  await start(SUM, { waitForNext });
  await tapEach('7', 'Check');
  await pass(10_000);
  expect(isOnProblem(1)).toBe(true);
  await tap('Next');
  expect(isOnProblem(2)).toBe(true);
});

it('reads aloud by itself in natural words, and never says the nickname', async () => {
  await start(CHOICE, { readAloud: true });
  await chooseTen();
  const said = speak.mock.calls.map(([words]) => words);
  expect(said.slice(0, 2)).toEqual([
    'Which is more? three eighths. or five eighths',
    'Correct: five eighths',
  ]);
  expect(said.slice(20)).toEqual(['You got ten out of ten. Every leaf grew']);
});

const BUGS = [
  { label: 'Ants', value: 2 },
  { label: 'Bees', value: 3 },
];

it.each([
  ['bars', { type: 'barGraph', title: 'Bugs', step: 1, max: 4, bars: BUGS }],
  ['rows', { type: 'pictureGraph', title: 'Bugs', each: 1, icon: 'circle', rows: BUGS }],
  ['rows', { type: 'table', rows: BUGS.map(({ label, value }) => [label, { tally: value }]) }],
])('reads the names of a chart’s %s aloud, and not their counts', async (parts, figure) => {
  await start({ prompt: 'How many bees?', answer: '3', figure }, { readAloud: true });
  expect(speak.mock.lastCall[0]).toBe(`In order, the ${parts} are Ants, Bees. How many bees?`);
});

it('times an answer without the background, whatever the wall clock does', async () => {
  await start(SUM);
  await pass(2_000);
  await tellListeners(AppState, 'background');
  await pass(60_000);
  await tellListeners(AppState, 'active');
  jest.setSystemTime(new Date('2026-10-20T11:00Z'));
  await pass(2_000);
  await tapEach('7', 'Check', 'Back', 'Stop');
  expect(mina.attempts).toMatchObject([{ ms: 5_000 }]);
});

it.each([
  ['of an unknown type', { ...SUM, figure: { type: 'hologram' } }],
  ['that throws', { ...CHOICE, choiceFigures: [{ type: 'counters' }, { type: 'counters' }] }],
])('does not score a problem with a figure %s', async (_, problem) => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  await start(problem);
  await tap('Skip');
  await pass(0);
  expect(isOnProblem(2)).toBe(true);
  await tapEach('Back', 'Stop');
  expect(mina.record.sessions).toMatchObject([{ correct: 0, total: 0 }]);
  reported.mockRestore();
});

it('offline, marks results provisional, asks to connect after two, and then offers extra practice', async () => {
  await openHome(CHOICE);
  fakeApi.fault = FAULTS.offline;
  for (const week of ['1 of 3 this week', '2 of 3 this week']) {
    await tap('Start');
    await chooseTen();
    expect(screen.getByText(/^Provisional/)).toBeOnTheScreen();
    expect(screen.getByText(week)).toBeOnTheScreen();
    await tap('Done');
  }
  expect(screen.getByText('Connect for more')).toBeOnTheScreen();

  fakeApi.fault = null;
  await tap('Try again');
  await chooseTen();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await tap('Done');
  expect(button('Extra practice')).toBeEnabled();
});

it('says “Ask a parent” once the slot has expired, aloud too', async () => {
  await openHome(SUM, { readAloud: true });
  mina.slot = { expiresAt: new Date().toISOString(), skipsGrace: true };
  await tellListeners(AppState, 'active');
  await pass(0);
  expect(button('Ask a parent')).toBeDisabled();
  expect(speak.mock.lastCall[0]).toMatch(/^Practice is paused. Ask a parent/);
});
