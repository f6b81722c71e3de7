import { activationsOf, confidencesOf, type Network } from '../../src/core/search/sound/confidence';
import type { Example } from './examples';

const UNITS = 24;
const EPOCHS = 30;
const BATCH = 128;
const FIRST_RATE = 0.01;
const DECAY = 0.1;

/** The gradient of minus the log of the chance given to the right guesses, or else to none. */
function addGradient(gradient: Network, network: Network, { evidence, isRight, weight }: Example) {
  const confidences = confidencesOf(evidence, network);
  const onRight = confidences.reduce((sum, p, at) => sum + (isRight[at] ? p : 0), 1e-12);
  evidence.forEach((inputs, at) => {
    const error = weight * (confidences[at] ?? 0) * (isRight[at] ? 1 - 1 / onRight : 1);
    if (Math.abs(error) < 1e-4) return;
    activationsOf(network, inputs).forEach((activation, u) => {
      const slopes = gradient[u];
      if (!slopes || activation === 0) return;
      const inward = error * (network[u]?.[0] ?? 0);
      slopes[0] = (slopes[0] ?? 0) + error * activation;
      slopes[1] = (slopes[1] ?? 0) + inward;
      inputs.forEach((input, i) => (slopes[i + 2] = (slopes[i + 2] ?? 0) + inward * input));
    });
  });
}

/** Adam with weight decay, and a rate that falls to zero. */
export function train(examples: readonly Example[], random: () => number): Network {
  const width = 2 + (examples.find(({ evidence }) => evidence[0])?.evidence[0]?.length ?? 0);
  const filled = (value: () => number) =>
    Array.from({ length: UNITS }, () => Array.from({ length: width }, value));
  const network = filled(() => (random() - 0.5) / 2);
  const means = new Float64Array(UNITS * width);
  const squares = new Float64Array(UNITS * width);
  const steps = Math.ceil((EPOCHS * examples.length) / BATCH);
  for (let step = 0; step < steps; step++) {
    const gradient = filled(() => 0);
    for (let n = 0; n < BATCH; n++) {
      const example = examples[Math.floor(random() * examples.length)];
      if (example) addGradient(gradient, network, example);
    }
    const rate = FIRST_RATE * (1 - step / steps);
    network.forEach((unit, u) =>
      unit.forEach((weight, i) => {
        const [at, slope] = [u * width + i, gradient[u]?.[i] ?? 0];
        const mean = (means[at] = 0.9 * (means[at] ?? 0) + 0.1 * slope);
        const square = (squares[at] = 0.99 * (squares[at] ?? 0) + 0.01 * slope ** 2);
        unit[i] = weight - rate * (mean / (Math.sqrt(square) + 1e-8) + DECAY * weight);
      }),
    );
  }
  return network.map((unit) => unit.map((weight) => Number(weight.toFixed(3))));
}
