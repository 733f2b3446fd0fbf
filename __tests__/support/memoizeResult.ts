/** Shares costly set-up between the tests of a file, where `beforeAll` would run before the harness is reset. */
export const memoizeResult = <Result>(createResult: () => Promise<Result>) => {
  let result: Promise<Result> | undefined;
  return () => (result ??= createResult());
};
