/** Runs `main`, reporting a failure as one line on stderr and exit code 1. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.shortMessage ?? error.message);
    process.exitCode = 1;
  }
}
