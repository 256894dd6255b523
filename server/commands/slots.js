import { slotStatus } from '@tenleaf/rules';
import { Command, InvalidArgumentError, Option } from 'commander';
import { findParentByEmail } from '../accounts/credentials.js';
import { systemClock } from '../clock.js';
import { OperatorError, runCommand } from '../operatorError.js';
import { endSlot, grantSlot, renewSlot } from '../slots/grants.js';
import { listSlots } from '../slots/listSlots.js';
import { countOf } from '../wording.js';
import { withDatabase } from './withDatabase.js';

const MAX_MONTHS = 120;

function readMonths(text) {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= MAX_MONTHS) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_MONTHS}.`);
}

const describeSlots = (slots) =>
  slots
    .map((slot) => {
      const status = slotStatus(slot, systemClock.now()).padEnd(7);
      const day = slot.expiresAt.toISOString().slice(0, 10);
      return `\n  ${slot.id}  ${status}  ${day}  ${slot.productId}  ${slot.child?.nickname ?? '(no child)'}`;
    })
    .join('');

async function findParent(context, email) {
  const parent = await findParentByEmail(context, email.trim().toLowerCase());
  if (!parent) throw new OperatorError(`No account has the email ${email}.`);
  return parent;
}

async function printFamilies(context, parents) {
  const slotsOf = new Map(parents.map(({ id }) => [id, []]));
  for (const slot of await listSlots(context, [...slotsOf.keys()])) {
    slotsOf.get(slot.parentId).push(slot);
  }
  for (const { id, email } of parents) {
    const slots = slotsOf.get(id);
    console.log(`${email} has ${countOf(slots.length, 'slot')}${describeSlots(slots)}`);
  }
}

const withContext = (work) => withDatabase((database) => work({ database, clock: systemClock }));

/** An action that makes a change for one family, and then shows their slots. */
const forFamily = (change) => (email, options) =>
  withContext(async (context) => {
    const parent = await findParent(context, email);
    await change(context, parent.id, options);
    await printFamilies(context, [parent]);
  });

const forChosenSlots = (change) =>
  forFamily(async (context, parentId, options) => {
    const slots = await listSlots(context, parentId);
    if (!slots.length) throw new OperatorError('That family has no slot. Grant one first.');
    const chosen = options.slot ? slots.filter(({ id }) => id.startsWith(options.slot)) : slots;
    if (chosen.length !== 1 && !options.all) {
      throw new OperatorError(
        `Name one of these with --slot, or use --all:${describeSlots(slots)}`,
      );
    }
    for (const slot of chosen) await change(context, slot, options);
  });

const list = (email) =>
  withContext(async (context) => {
    const parents = email
      ? [await findParent(context, email)]
      : await context.database.models.Parent.findAll({
          attributes: ['id', 'email'],
          order: ['createdAt'],
        });
    await printFamilies(context, parents);
  });

const program = new Command('npm run slots --')
  .description("Manages families' slots. The database is at DATABASE_URL.")
  .addHelpText('after', '\nExample:\n  npm run slots -- grant parent@example.com --months 12');

const slotCommand = (name) =>
  program
    .command(`${name} <email>`)
    .option('--slot <id>', 'which slot, if there are several; the start of its id is enough')
    .addOption(new Option('--all', 'every slot of the family').conflicts('slot'));

program
  .command('grant <email>')
  .description('give a family one more slot')
  .requiredOption('--months <n>', 'how long it lasts', readMonths)
  .action(forFamily(grantSlot));

slotCommand('renew')
  .description('add months to a slot, from today if it has run out')
  .requiredOption('--months <n>', 'how many to add', readMonths)
  .action(forChosenSlots(renewSlot));

slotCommand('end')
  .description("end a slot now, with no grace; the child's records stay")
  .action(forChosenSlots(endSlot));

program.command('list [email]').description("show one family's slots, or everyone's").action(list);

await runCommand(() => program.parseAsync());
