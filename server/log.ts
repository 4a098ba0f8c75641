export interface Log {
  info(line: string): void;
  /** Records an error's message and stack only: drivers attach the values of a failed query to the rest. */
  error(doing: string, error: unknown): void;
}

export const consoleLog: Log = {
  info: (line) => console.log(line),
  error: (doing, error) =>
    console.error(
      `${new Date().toISOString()} ${doing}: ${error instanceof Error ? error.stack : String(error)}`,
    ),
};
