import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import type { LaunchOptions } from './chromium';

const RATE = 44_100;
export const FRAME_MS = 10;
const FRAME_SAMPLES = (RATE * FRAME_MS) / 1000;

/** Ten milliseconds of a pure tone, or of silence. */
export interface Frame {
  amplitude: number;
  hertz: number;
}

export const canRecord = spawnSync('parec', ['--version']).status === 0;

/** `before` is the last sample of the previous frame: the wave may cross zero between the two. */
function frameOf(samples: number[], before: number): Frame {
  const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  const crossings = samples.filter((sample, at) => sample < 0 && (samples[at - 1] ?? before) >= 0);
  return { amplitude: Math.sqrt(2 * power), hertz: (crossings.length * 1000) / FRAME_MS };
}

/** A sound server of its own, whose one output is recorded instead of heard. */
export class Loudspeaker {
  readonly frames: Frame[] = [];
  private readonly home = mkdtempSync(path.join(tmpdir(), 'player-sound-'));
  private readonly socket = path.join(this.home, 'socket');
  private readonly env = { ...process.env, PULSE_SERVER: `unix:${this.socket}` };
  private readonly processes: ChildProcess[] = [];

  /** Makes Chromium play through it. */
  get browserOptions(): LaunchOptions {
    return { env: this.env, ignoreDefaultArgs: ['--mute-audio'] };
  }

  async start() {
    const modules = [
      `module-null-sink sink_name=out rate=${RATE} channels=1 norewinds=1`,
      `module-native-protocol-unix socket=${this.socket} auth-anonymous=1`,
    ];
    const options = ['-n', '--exit-idle-time=-1', '--use-pid-file=no', '--disable-shm'];
    this.processes.push(
      spawn('pulseaudio', [...options, ...modules.flatMap((module) => ['-L', module])], {
        env: { PATH: process.env.PATH, HOME: this.home, XDG_RUNTIME_DIR: this.home },
        stdio: 'ignore',
      }),
    );
    await expect.poll(() => existsSync(this.socket)).toBe(true);

    const format = ['--format=float32le', `--rate=${RATE}`, '--channels=1', '--latency-msec=50'];
    const recorder = spawn('parec', ['-d', 'out.monitor', ...format], { env: this.env });
    this.processes.unshift(recorder);
    let lastSample = 0;
    recorder.stdout.on('readable', () => {
      for (let bytes: Buffer | null; (bytes = recorder.stdout.read(4 * FRAME_SAMPLES));) {
        const samples = Array.from({ length: bytes.length >> 2 }, (_, at) =>
          bytes!.readFloatLE(4 * at),
        );
        this.frames.push(frameOf(samples, lastSample));
        lastSample = samples.at(-1)!;
      }
    });
    return this;
  }

  /** The middle values of the last half second, which a click or a stutter does not move. */
  get now(): Frame {
    const middle = (key: keyof Frame) =>
      this.frames
        .slice(-50)
        .map((frame) => frame[key])
        .sort((a, b) => a - b)[25] ?? 0;
    return { amplitude: middle('amplitude'), hertz: middle('hertz') };
  }

  stop() {
    for (const child of this.processes) child.kill();
    rmSync(this.home, { recursive: true, force: true, maxRetries: 3 });
  }
}
