import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../../scripts/bundleNodeEntry';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, '.cache', 'quickfix');

export const ACCEPTOR_PATH = join(OUTPUT_DIRECTORY, 'acceptor');

/** Needs g++ and libquickfix-dev. QuickFIX's headers use exception specifications, which C++17 removed. */
export function compileAcceptor() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const sourcePath = join(ROOT_DIRECTORY, 'test/fix/venue/acceptor.cpp');
  execFileSync(
    'g++',
    ['-std=c++14', '-Wall', sourcePath, '-o', ACCEPTOR_PATH, '-lquickfix', '-lpthread'],
    { stdio: 'inherit' },
  );
}

/** Returns one PEM text with a new private key and its self-signed certificate for 127.0.0.1. */
export function createCertificate() {
  const options =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -keyout - ' +
    '-subj /CN=venue -addext subjectAltName=IP:127.0.0.1';
  return execFileSync('openssl', options.split(' '), { encoding: 'utf8', stdio: 'pipe' });
}
