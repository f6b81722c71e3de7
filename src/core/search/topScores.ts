/** Keeps the highest-scoring items of many. Among equal scores the earlier item stays. */
export class TopScores<Item> {
  /** No score up to this one can get in, so hot loops check it before they build an item. */
  floor = -Infinity;
  private kept: { score: number; item: Item }[] = [];

  constructor(private readonly limit: number) {}

  add(score: number, item: Item): void {
    if (score <= this.floor) return;
    this.kept.push({ score, item });
    if (this.kept.length >= 2 * this.limit) this.trim();
  }

  bestFirst(): { score: number; item: Item }[] {
    this.trim();
    return this.kept;
  }

  private trim() {
    this.kept = this.kept.sort((a, b) => b.score - a.score).slice(0, this.limit);
    this.floor = this.kept[this.limit - 1]?.score ?? this.floor;
  }
}
