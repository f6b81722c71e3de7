import weights from './fitted/confidenceWeights.json';

/** A network with one hidden layer. Each unit is its output weight, its bias, then input weights. */
export type Network = number[][];

export function activationsOf(network: Network, evidence: readonly number[]): number[] {
  return network.map((unit) => {
    let sum = unit[1] ?? 0;
    for (let at = 0; at < evidence.length; at++) sum += (unit[at + 2] ?? 0) * (evidence[at] ?? 0);
    return Math.max(0, sum);
  });
}

/** The chance that each guess is right. What is left of 1 is the chance that none is. */
export function confidencesOf(guesses: readonly number[][], network: Network = weights): number[] {
  const odds = guesses.map((evidence) =>
    Math.exp(
      activationsOf(network, evidence).reduce(
        (sum, activation, at) => sum + activation * (network[at]?.[0] ?? 0),
        0,
      ),
    ),
  );
  const total = odds.reduce((sum, value) => sum + value, 1);
  return odds.map((value) => value / total);
}
