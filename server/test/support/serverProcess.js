import {spawn} from 'node:child_process';
import {on, once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '..', '..');

/** Runs the Fastify server at `scriptPath` (relative to server/) on a free loopback port and waits until it listens. */
export async function startServerProcess(scriptPath, environment = {}) {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  const logReader = createInterface({input: child.stdout});

  async function waitForLogLine(pattern) {
    for await (const [line] of on(logReader, 'line', {close: ['close']})) {
      if (pattern.test(line)) {
        return line.match(pattern);
      }
    }
    throw new Error(`${scriptPath} exited before it logged ${pattern}`);
  }

  /** Sends SIGTERM and returns the exit code. */
  async function stopProcess() {
    child.kill('SIGTERM');
    const [exitCode] = await exitEvent;
    return exitCode;
  }

  const [, url] = await waitForLogLine(/listening at (http:[\d/.:]+)/);
  return {url, waitForLogLine, stopProcess};
}
