import { setUpTestApi } from '@realtor/server/test/test-api';
import { beforeAll, expect, test } from 'vitest';
import { createEditLog, findDivergences, findViolations } from './invariants.ts';
import { Simulation } from './simulation.ts';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_value, index) => FIRST_SEED + index);

const backend = setUpTestApi();
beforeAll(() => createEditLog(backend.database));

test.each(SEEDS)('seed %i: devices converge, and each change is applied once or listed', async (seed) => {
  const simulation = await Simulation.create(backend, seed);

  await simulation.runSteps();
  await simulation.reconnect();

  expect(await findDivergences(backend, simulation.devices)).toEqual([]);
  expect(await findViolations(backend.database, simulation)).toEqual([]);
});
