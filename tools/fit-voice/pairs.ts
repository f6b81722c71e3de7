/** One line of synthesise.py's output. */
export interface Pair {
  song: string;
  said: string;
  heard: string[];
}
