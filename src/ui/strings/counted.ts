const numbers = new Intl.NumberFormat('en');

/** "1 song", "1,200 songs". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${numbers.format(count)} ${count === 1 ? one : many}`;
}
