import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export type Settings = Record<string, string>;

export function builtFile(name: string): string {
  return fileURLToPath(new URL(`../../server/dist/${name}`, import.meta.url));
}

/** The compiled production server, with nothing in its environment but its settings. */
export class ServerProcess {
  url = '';
  metricsUrl = '';
  /** True from when it is ready until it ends or is told to. */
  isServing = false;
  /** True if it ended and nobody had told it to. */
  hasCrashed = false;
  readonly output: string[] = [];
  /** Rejects with the output if the process ends first. */
  readonly ready: Promise<void>;
  readonly exitCode: Promise<number | null>;

  private readonly child: ChildProcessWithoutNullStreams;

  constructor(settings: Settings) {
    this.child = spawn(process.execPath, [builtFile('main.js')], {
      env: settings,
    });
    this.exitCode = once(this.child, 'close').then(([code]) => {
      this.isServing = false;
      this.hasCrashed = !this.child.killed;
      return code;
    });
    this.ready = new Promise((resolve, reject) => {
      for (const stream of [this.child.stdout, this.child.stderr]) {
        createInterface(stream).on('line', line => this.read(line, resolve));
      }
      this.exitCode.then(() => reject(new Error(this.output.join('\n'))));
    });
  }

  stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null> {
    this.isServing = false;
    this.child.kill(signal);
    return this.exitCode;
  }

  private read(line: string, onReady: () => void): void {
    this.output.push(line);
    if (line.includes('"msg":"ready"')) {
      const { url, metricsUrl } = JSON.parse(line);
      Object.assign(this, { url, metricsUrl, isServing: true });
      onReady();
    }
  }
}
