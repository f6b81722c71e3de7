import { Asset } from 'expo-asset';
import { createAudioPlaylist, type AudioPlaylist } from 'expo-audio';
import silence from '../../../assets/silence.wav';
import type { OutputItem } from '../../core/playback/audioOutput';

export interface OpenItem extends OutputItem {
  url: string;
  release(): void;
}

function sourceOf(item: OpenItem | null) {
  if (item) return { uri: item.url };
  const { localUri, uri } = Asset.fromModule(silence);
  return { uri: localUri ?? uri };
}

/**
 * What one native playlist holds: the current item and the few after it, between two silences.
 * The system's Next and Previous move the list without asking and do nothing at its ends, so the
 * silences are what lets us hear of every press. Slots are only added and removed after the current
 * one: any other edit restarts the song on iOS, and this way no index is ever used for two songs.
 */
export class NativeSlots {
  readonly list: AudioPlaylist = createAudioPlaylist({
    sources: [sourceOf(null)],
    updateInterval: 1000,
    loop: 'none',
  });
  index = 0;
  /** Null on a silence. */
  current: OpenItem | null = null;
  upcoming: OpenItem[] = [];
  /** Kept open, since the system's Previous lands on it for a moment. */
  private previous: OpenItem | null = null;

  /** Leaves everything behind, for a new slot at the end. */
  moveOnTo(item: OpenItem | null): void {
    const left = [this.previous, this.current, ...this.upcoming];
    this.index = this.list.trackCount;
    this.previous = null;
    this.current = item;
    this.upcoming = [];
    this.list.add(sourceOf(item));
    this.list.add(sourceOf(null));
    this.list.skipTo(this.index);
    for (const open of left) open?.release();
  }

  /** The list has gone on by one slot. */
  follow(): void {
    this.previous?.release();
    this.previous = this.current;
    this.current = this.upcoming.shift() ?? null;
    this.index++;
  }

  keepUpcoming(count: number): void {
    while (this.upcoming.length > count && !this.hasRunAhead) {
      this.list.remove(this.index + this.upcoming.length);
      this.upcoming.pop()?.release();
    }
  }

  append(item: OpenItem): void {
    if (this.hasRunAhead) return item.release();
    this.list.remove(this.list.trackCount - 1);
    this.upcoming.push(item);
    this.list.add(sourceOf(item));
    this.list.add(sourceOf(null));
  }

  destroy(): void {
    this.list.destroy();
    // `destroy` alone leaves the native player to the garbage collector.
    this.list.release();
    for (const open of [this.previous, this.current, ...this.upcoming]) open?.release();
  }

  /** The news is on its way, and the queue will plan anew when it hears it. */
  private get hasRunAhead(): boolean {
    return this.list.currentIndex > this.index;
  }
}
