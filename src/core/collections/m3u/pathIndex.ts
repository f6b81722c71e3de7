const NOT_ASCII = /[^ -~]/;

/** Without what differs between systems: the kind of slash, letter case and composed accents. */
function segmentsOf(path: string): string[] {
  // On Android `normalize` calls into Java, and most paths do not need it.
  const plain = NOT_ASCII.test(path) ? path.normalize('NFC').toUpperCase() : path.toUpperCase();
  const segments: string[] = [];
  for (const untrimmed of plain.split(/[/\\]/)) {
    const segment = untrimmed.trim();
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments;
}

export interface PathMatch<Item> {
  /** Those whose paths end most like the one asked for. */
  items: Item[];
  /** How many segments agree, counted from the file name. */
  depth: number;
  /** Only the name agrees: the two paths put the file in different folders. */
  inOtherFolder: boolean;
}

interface Branch<Item> {
  members: { item: Item; folders: string[] }[];
  /** By the next folder up; built when first needed. */
  parents?: Map<string, Branch<Item>>;
}

const NO_PARENT = '';

function parentsOf<Item>(branch: Branch<Item>, depth: number) {
  if (branch.parents) return branch.parents;
  const parents = new Map<string, Branch<Item>>();
  for (const member of branch.members) {
    const folder = member.folders[depth] ?? NO_PARENT;
    const parent = parents.get(folder);
    if (parent) parent.members.push(member);
    else parents.set(folder, { members: [member] });
  }
  return (branch.parents = parents);
}

/** Finds files by the end of their path, because another device has another beginning. */
export class PathIndex<Item extends { path: string }> {
  private readonly root: Branch<Item>;

  constructor(items: readonly Item[]) {
    this.root = {
      members: items.map((item) => ({ item, folders: segmentsOf(item.path).reverse() })),
    };
  }

  find(path: string): PathMatch<Item> {
    const wanted = segmentsOf(path).reverse();
    let branch = this.root;
    let depth = 0;
    for (const segment of wanted) {
      const parent = parentsOf(branch, depth).get(segment);
      if (!parent) break;
      branch = parent;
      depth++;
    }
    if (depth === 0) return { items: [], depth, inOtherFolder: false };

    // A file whose whole path agrees beats one that goes on into other folders.
    const whole = parentsOf(branch, depth).get(NO_PARENT);
    return {
      items: (whole ?? branch).members.map(({ item }) => item),
      depth,
      inOtherFolder: depth === 1 && !whole && wanted.length > 1,
    };
  }
}
