/** Runs a command, and reports a failure as one line. */
export function run(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error instanceof TypeError ? error : error.message);
    process.exit(1);
  });
}
