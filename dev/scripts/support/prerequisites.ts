import { existsSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_URL, getPostgresMajorVersion } from './database';

const MIN_NODE_VERSION = 24;
const MIN_POSTGRES_VERSION = 15;

const SQLX_INSTRUCTIONS =
  'Run "cargo install sqlx-cli --version ^0.9 --locked --no-default-features -F postgres,rustls".';

const INSTALL_INSTRUCTIONS = {
  cargo: 'Install Rust 1.95 or later from https://rustup.rs.',
  'cargo-sqlx': SQLX_INSTRUCTIONS,
  exiftool: 'Run "brew install exiftool" or "apt install libimage-exiftool-perl".',
  ffmpeg: 'Run "brew install ffmpeg" or "apt install ffmpeg".',
  pgbench: "Add the directory of PostgreSQL's programs to PATH.",
  schemathesis: 'Run "pipx install schemathesis", or activate a virtual environment that has version 4.',
  sqlx: SQLX_INSTRUCTIONS,
  vips: 'Run "brew install vips" or "apt install libvips-tools".',
  wrk: 'Run "brew install wrk" or "apt install wrk".',
};

type Program = keyof typeof INSTALL_INSTRUCTIONS;

export const SERVER_PROGRAMS: Program[] = ['cargo', 'ffmpeg', 'vips'];

export function findExecutable(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
}

function findNodeProblem(): string | undefined {
  if (Number.parseInt(process.versions.node, 10) >= MIN_NODE_VERSION) return undefined;
  return `Node ${process.versions.node} is too old. Install Node ${MIN_NODE_VERSION} or later.`;
}

function findProgramProblem(program: Program): string | undefined {
  return findExecutable(program) ? undefined : `${program} is not on PATH. ${INSTALL_INSTRUCTIONS[program]}`;
}

async function findPostgresProblem(): Promise<string | undefined> {
  const { host } = new URL(DATABASE_URL);
  try {
    const version = await getPostgresMajorVersion();
    if (version >= MIN_POSTGRES_VERSION) return undefined;
    return `PostgreSQL ${version} at ${host} is too old. Install PostgreSQL ${MIN_POSTGRES_VERSION} or later.`;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `Cannot connect to PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL.`;
  }
}

/** Throws an error with one line for each of Node, PostgreSQL and `programs` that is missing or too old. */
export async function checkPrerequisites(programs: Program[]): Promise<void> {
  const problems = [findNodeProblem(), ...programs.map(findProgramProblem), await findPostgresProblem()];
  if (problems.some(Boolean)) throw new Error(problems.filter(Boolean).join('\n'));
}
