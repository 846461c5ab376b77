import { base, Faker } from '@faker-js/faker';
import { createStaff } from '@realtor/server/test/factories/staff';
import type { TestBackend } from '@realtor/server/test/test-backend';
import { reaction } from 'mobx';
import type { QueuedMutation } from '../../../src/offline/collection-definition.ts';
import { createRequest } from '../device-actions.ts';
import {
  deliverRequest,
  dropRequest,
  type Interceptor,
  loseResponse,
  replyWithError,
} from '../faulty-network.ts';
import { createSyncedDevice } from '../set-up-devices.ts';
import type { TestDevice } from '../test-device.ts';
import { performRandomAction } from './random-actions.ts';

const STEP_COUNT = 20;
const STEP_DURATION_MS = 120_000;
const MAX_CLOCK_OFFSET_MS = 3 * 3_600_000;

export interface AcceptedChange extends QueuedMutation {
  /** The step in which the user made the change. Changes of one step are simultaneous. */
  stepIndex: number;
}

function createRandom(seed: number[]): Faker {
  const random = new Faker({ locale: base });
  random.seed(seed);
  return random;
}

function createUnreliableInterceptor(random: Faker): Interceptor {
  return (request) =>
    random.helpers.weightedArrayElement([
      { weight: 12, value: deliverRequest },
      { weight: 2, value: dropRequest },
      { weight: 4, value: loseResponse },
      { weight: 1, value: replyWithError(503, 'service_unavailable') },
    ])(request);
}

/**
 * Three devices of two agents act at random over bad networks. The seed fixes each device's random
 * choices. Devices act at the same time, so their requests interleave differently from run to run.
 */
export class Simulation {
  readonly devices: TestDevice[];
  readonly acceptedChanges = new Map<string, AcceptedChange>();
  readonly #backend: TestBackend;
  readonly #seed: number;
  #stepIndex = 0;

  static async create(backend: TestBackend, seed: number): Promise<Simulation> {
    const random = createRandom([seed]);
    const [agent, colleague] = await Promise.all([createStaff(backend), createStaff(backend)]);
    const devices = await Promise.all(
      [agent, agent, colleague].map((user) =>
        createSyncedDevice(
          backend,
          user,
          random.number.int({ min: -MAX_CLOCK_OFFSET_MS, max: MAX_CLOCK_OFFSET_MS }),
        ),
      ),
    );
    return new Simulation(backend, seed, devices);
  }

  constructor(backend: TestBackend, seed: number, devices: TestDevice[]) {
    this.#backend = backend;
    this.#seed = seed;
    this.devices = devices;
    devices.forEach((device) => this.#recordAcceptedChanges(device));
  }

  async runSteps(): Promise<void> {
    await Promise.all(this.devices.map((device) => createRequest(device)));
    await this.reconnect();
    for (this.#stepIndex = 1; this.#stepIndex <= STEP_COUNT; this.#stepIndex += 1) {
      this.#backend.advanceClock(STEP_DURATION_MS);
      await Promise.all(this.devices.map((device, index) => this.#runStep(device, index)));
    }
  }

  /** The first round delivers every queue, and the second pulls the result. */
  async reconnect(): Promise<void> {
    for (const device of this.devices) {
      device.network.interceptor = deliverRequest;
    }
    await Promise.all(this.devices.map((device) => device.sync()));
    await Promise.all(this.devices.map((device) => device.sync()));
  }

  async #runStep(device: TestDevice, deviceIndex: number): Promise<void> {
    const random = createRandom([this.#seed, this.#stepIndex, deviceIndex]);
    if (random.datatype.boolean(0.3)) {
      const unreliableInterceptor = createUnreliableInterceptor(createRandom([random.number.int(2 ** 30)]));
      device.network.interceptor = random.helpers.arrayElement([dropRequest, unreliableInterceptor]);
    }
    const colleague = this.devices.find(({ user }) => user.id !== device.user.id) ?? device;
    const text = `Step ${this.#stepIndex}, device ${deviceIndex}, seed ${this.#seed}`;

    await performRandomAction({ device, random, text, colleagueId: colleague.user.id });
    if (random.datatype.boolean(0.12)) {
      // The push that the action started is in flight or about to be.
      await new Promise((resolve) => setTimeout(resolve, random.number.int(10)));
      await device.restart();
      this.#recordAcceptedChanges(device);
    }
    await (random.datatype.boolean(0.35) ? device.sync() : device.offline.loop.push());
    await device.network.waitUntilIdle();
  }

  #recordAcceptedChanges({ offline }: TestDevice): void {
    reaction(
      () => offline.queue.mutations,
      (mutations) => {
        for (const mutation of mutations.filter(({ id }) => !this.acceptedChanges.has(id))) {
          this.acceptedChanges.set(mutation.id, { ...mutation, stepIndex: this.#stepIndex });
        }
      },
    );
  }
}
