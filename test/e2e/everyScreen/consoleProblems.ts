/** The browser logs this for each request of a page that a tour has taken offline. */
const OFFLINE_ERROR = /net::ERR_INTERNET_DISCONNECTED/;

/** Starts recording console errors. Returns a function that takes those recorded so far. */
export function recordConsoleProblems(page) {
  const problems = [];
  page.on('console', message => {
    if (message.type() === 'error' && !OFFLINE_ERROR.test(message.text())) {
      problems.push(`console error: ${message.text()}`);
    }
  });
  return () => problems.splice(0);
}
