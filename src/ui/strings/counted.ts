export const formatCount = new Intl.NumberFormat('en').format;

/** "1 song", "1,200 songs". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
