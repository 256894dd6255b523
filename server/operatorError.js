/** A fault that whoever runs the command can put right. Its message says all that they need. */
export class OperatorError extends Error {}

/** Runs an entry point. An OperatorError is printed alone; any other is a bug, and keeps its stack. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
