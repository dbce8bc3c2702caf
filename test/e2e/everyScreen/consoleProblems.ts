/**
 * Starts recording the console errors that do not match `expectedError`.
 * Returns a function that takes those recorded so far.
 */
export function recordConsoleProblems(page, expectedError?: RegExp) {
  const problems = [];
  page.on('console', message => {
    if (message.type() === 'error' && !expectedError?.test(message.text())) {
      problems.push(`console error: ${message.text()}`);
    }
  });
  return () => problems.splice(0);
}
