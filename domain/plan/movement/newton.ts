import { solveLinearSystem } from '../../geometry/linearSystem';

/** A displacement in metres that the solver can assign. */
export type Variable = { value: number };

/** `dependencies` has every variable that can change the residual. */
export type Equation = { getResidual: () => number; dependencies: Variable[] };

/** Equations that hold, with as many variables. `isValid` tells the intended solution from its mirror images. */
type EquationSystem = { equations: Equation[]; variables: Variable[]; isValid: () => boolean };

const RESIDUAL_TOLERANCE = 1e-11;
const DIFFERENCE_STEP = 1e-5;
const MAX_ITERATION_COUNT = 16;
const MAX_HALVING_COUNT = 4;
const MAX_TRIED_CANDIDATE_COUNT = 4;
/** Rejects a variable that would have to move 20 times as far as the length that it corrects. */
const MIN_SENSITIVITY = 0.05;
const MIN_PIVOT = 1e-4;

/**
 * Finds the first of `candidates` that solves `equation` while `system` keeps holding, and assigns the
 * variables. Returns null, with all values unchanged, when none does.
 */
export function solveWithNewVariable(
  system: EquationSystem,
  equation: Equation,
  candidates: Variable[],
): Variable | null {
  const { equations, variables, isValid } = system;
  const getSensitivity = createSensitivity(system, equation);
  let triedCount = 0;
  for (const candidate of candidates) {
    if (!(Math.abs(getSensitivity(candidate)) >= MIN_SENSITIVITY)) continue;
    const isSolved = isCoupled(system, candidate)
      ? solveSystem({ equations: [...equations, equation], variables: [...variables, candidate], isValid })
      : solveSystem({ equations: [equation], variables: [candidate], isValid });
    if (isSolved) return candidate;
    if (++triedCount === MAX_TRIED_CANDIDATE_COUNT) break;
  }
  return null;
}

function isCoupled({ equations }: EquationSystem, variable: Variable): boolean {
  return equations.some(({ dependencies }) => dependencies.includes(variable));
}

/** Returns the derivative of `equation` by a new variable, when the system's variables adjust to keep it solved. */
function createSensitivity(system: EquationSystem, equation: Equation): (variable: Variable) => number {
  const { equations, variables } = system;
  let multipliers: number[] | undefined;
  return (variable) => {
    const derivative = getDerivative(equation, variable);
    if (!isCoupled(system, variable)) return derivative;
    multipliers ??=
      solveLinearSystem(
        variables.map((other) => equations.map((held) => getDerivative(held, other))),
        variables.map((other) => getDerivative(equation, other)),
        MIN_PIVOT,
      ) ?? [];
    return multipliers.reduce(
      (sum, multiplier, index) => sum - multiplier * getDerivative(equations[index], variable),
      derivative,
    );
  };
}

function getDerivative({ getResidual, dependencies }: Equation, variable: Variable): number {
  if (!dependencies.includes(variable)) return 0;
  const { value } = variable;
  const residual = getResidual();
  variable.value = value + DIFFERENCE_STEP;
  const shiftedResidual = getResidual();
  variable.value = value;
  return (shiftedResidual - residual) / DIFFERENCE_STEP;
}

/** Newton's method. Moving walls parallel to themselves is linear, and converges at once. */
function solveSystem(system: EquationSystem): boolean {
  const { equations, variables } = system;
  const initialValues = variables.map(({ value }) => value);
  let residuals: number[] | null = getResiduals(equations);
  for (let iteration = 0; residuals && iteration < MAX_ITERATION_COUNT; iteration++) {
    if (Math.hypot(...residuals) < RESIDUAL_TOLERANCE) {
      if (system.isValid()) return true;
      break;
    }
    const jacobian = equations.map((equation) =>
      variables.map((variable) => getDerivative(equation, variable)),
    );
    const step = solveLinearSystem(jacobian, residuals, MIN_PIVOT);
    residuals = step && takeStep(system, step, Math.hypot(...residuals));
  }
  variables.forEach((variable, index) => (variable.value = initialValues[index]));
  return false;
}

function getResiduals(equations: Equation[]): number[] {
  return equations.map((equation) => equation.getResidual());
}

/** Halves `step` until it reduces the residuals. Returns them, or null when no fraction of it does. */
function takeStep({ equations, variables }: EquationSystem, step: number[], norm: number): number[] | null {
  const values = variables.map(({ value }) => value);
  for (let halvingCount = 0; halvingCount <= MAX_HALVING_COUNT; halvingCount++) {
    variables.forEach(
      (variable, index) => (variable.value = values[index] - step[index] / 2 ** halvingCount),
    );
    const residuals = getResiduals(equations);
    if (Math.hypot(...residuals) < norm) return residuals;
  }
  return null;
}
