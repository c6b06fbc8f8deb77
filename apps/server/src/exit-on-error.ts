/** For an entry point's start-up checks, whose messages say what to do. A stack trace would only obscure them. */
export async function exitOnError<Result>(runCheck: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await runCheck();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
