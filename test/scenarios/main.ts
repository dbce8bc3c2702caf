// Runs the scenario files named on the command line, or those in cases/. See docs/scenarios.md.
import { readdir, readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { parse } from 'yaml';
import { startTestStack } from '../support/startTestStack';
import { runStory } from './runStory';
import { parseStory } from './storyFormat';

const CASES_DIRECTORY = fileURLToPath(new URL('cases', import.meta.url));

const CONCURRENT_STORY_COUNT = 6;

const stories = (await Promise.all((await listFilePaths()).map(readStories))).flat();
const stopStack = await startTestStack();
let failedCount = 0;
// All stories share one gateway, so a story that restarts it runs alone.
await pLimit(CONCURRENT_STORY_COUNT).map(
  stories.filter(story => !hasRestart(story)),
  runAndReport,
);
await pLimit(1).map(stories.filter(hasRestart), runAndReport);
await stopStack();
// Firestore clients keep their connections open after the emulators stop.
process.stdout.write(`${stories.length - failedCount} passed, ${failedCount} failed\n`, () =>
  process.exit(failedCount === 0 ? 0 : 1),
);

function hasRestart({ source }) {
  return Array.isArray(source?.steps) && source.steps.some(step => step?.restart);
}

async function runAndReport({ title, source }) {
  try {
    await runStory(parseStory(source));
    console.log(`ok      ${title}`);
  } catch (error) {
    failedCount += 1;
    console.log(`FAILED  ${title}\n${error.message.replace(/^/gm, '        ')}`);
  }
}

async function listFilePaths() {
  const paths = process.argv.slice(2);
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  return paths.length > 0
    ? paths.map(path => resolve(process.env.INIT_CWD ?? '.', path))
    : (await readdir(CASES_DIRECTORY)).map(fileName => resolve(CASES_DIRECTORY, fileName));
}

async function readStories(filePath: string) {
  try {
    const sources = parse(await readFile(filePath, 'utf8'), { merge: true, maxAliasCount: -1 });
    if (!Array.isArray(sources) || sources.length === 0) {
      throw new Error('expected a list of stories');
    }
    return sources.map((source, index) => ({
      title: `${basename(filePath)}: ${source?.name ?? `story ${index + 1}`}`,
      source,
    }));
  } catch (error) {
    console.error(`Cannot read ${filePath}: ${error.message}`);
    process.exit(1);
  }
}
