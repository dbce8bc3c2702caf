#!/usr/bin/env node
// Stands in for the `firebase` command. On SIGINT it writes its state to exit.json and exits.
import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

const keepAliveTimer = setInterval(() => {}, 1000);

process.on('SIGINT', () => {
  writeFileSync('exit.json', JSON.stringify({ temporaryDirectory: tmpdir() }));
  clearInterval(keepAliveTimer);
});
console.log('All emulators ready');
