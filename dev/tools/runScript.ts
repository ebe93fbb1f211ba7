/** Runs a script's `main` and exits with its code, which also closes the servers that it opened. */
export function runScript(main: () => Promise<number>): void {
  main().then(
    exitCode => process.exit(exitCode),
    (error: unknown) => {
      console.error(error);
      process.exit(1);
    },
  );
}
