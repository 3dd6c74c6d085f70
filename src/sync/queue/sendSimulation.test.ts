import { listPhotos } from '@/domain/inspection';
import { InMemoryApi } from '@dev/api/InMemoryApi';
import { GRAY_JPEG } from '@dev/gateways/media/grayJpeg';
import { createFakeDevice, restartFakeDevice } from '@dev/testing/createFakeDevice';
import { advanceTime } from '@dev/testing/interactions';
import {
  CAPTIVE_PORTAL_PAGE,
  listRequests,
  OTHER_PHONE,
  readInspection,
  SEND_DETAILS,
  SERVICE_UNAVAILABLE,
  signIn,
  storeReadyInspection,
} from '@dev/testing/sendHelpers';
import { stopTestApps } from '@dev/testing/testAppCleanups';
import { createTestApp, SAMPLE_PHONE, startTestApp } from '@dev/testing/testServices';

const INSPECTION_COUNT = Number(process.env.SIMULATION_INSPECTION_COUNT ?? 40);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const MAX_UNSENT_COUNT = 5;
const MAX_ROUND_COUNT = INSPECTION_COUNT * 20;
const PHONES = [SAMPLE_PHONE, OTHER_PHONE];

const INTERCEPTIONS = {
  droppedRequest: 'dropRequest',
  droppedResponse: 'dropResponse',
  hang: 'hang',
  serverError: SERVICE_UNAVAILABLE,
  captivePortal: CAPTIVE_PORTAL_PAGE,
  proxyError: { status: 502, body: '<html>Bad gateway</html>' },
};

/** Two users share a phone. A kill can come before any SQL statement and during any request. */
class Simulation {
  api = new InMemoryApi();
  app;
  inspections = [];
  faultCounts = {};
  #randomState = SEED;
  #unsentIds = new Set();
  #pendingRestart = null;
  #isKillable = false;

  /** The Park-Miller generator. */
  #getRandom() {
    this.#randomState = (this.#randomState * 48_271) % 2_147_483_647;
    return this.#randomState / 2_147_483_647;
  }

  #pickItem(items) {
    return items[Math.floor(this.#getRandom() * items.length)];
  }

  #shouldInject(fault, probability) {
    if (this.#getRandom() >= probability) return false;
    this.faultCounts[fault] = (this.faultCounts[fault] ?? 0) + 1;
    return true;
  }

  async #startApp(device) {
    const runQuery = device.sql.query.bind(device.sql);
    device.sql.query = (...parameters) => {
      this.#killAtRandom('killAtStatement', 0.01);
      return runQuery(...parameters);
    };
    this.app = await startTestApp(createTestApp(device, this.api), this.#pickItem(PHONES));
  }

  #killAtRandom(fault, probability) {
    if (!this.#isKillable || !this.#shouldInject(fault, probability)) return;
    this.#isKillable = false;
    const device = restartFakeDevice(this.app.device);
    stopTestApps();
    this.#pendingRestart = () => this.#startApp(device);
  }

  #interceptRequest(request) {
    if (request.method !== 'POST') return undefined;
    this.#killAtRandom('killDuringRequest', 0.03);
    if (this.#shouldInject('revokedToken', 0.03)) this.api.revokeTokens();
    const fault = Object.keys(INTERCEPTIONS).find((name) => this.#shouldInject(name, 0.04));
    return INTERCEPTIONS[fault];
  }

  async #listUnsentInspections() {
    const inspections = await Promise.all(
      [...this.#unsentIds].map((id) => readInspection(this.app, id)),
    );
    const unsent = inspections.filter(({ status }) => status === 'ready' || status === 'queued');
    this.#unsentIds = new Set(unsent.map(({ id }) => id));
    return unsent;
  }

  async #addInspection(user) {
    const inspection = await storeReadyInspection(
      { ...this.app, user },
      this.#pickItem([1, 2, 3, 4]),
    );
    for (const photo of listPhotos(inspection))
      this.app.device.files.writeFile(photo.path, buildPhotoBytes(photo));
    this.inspections.push(inspection);
    this.#unsentIds.add(inspection.id);
  }

  async #runRound() {
    const { device, services } = this.app;
    if (!services.session.getState().session || this.#shouldInject('userChange', 0.15)) {
      await signIn(this.app, this.#pickItem(PHONES));
    }
    const user = services.session.getState().session?.user;
    if (
      user &&
      this.inspections.length < INSPECTION_COUNT &&
      this.#unsentIds.size < MAX_UNSENT_COUNT
    ) {
      await this.#addInspection(user);
    }
    const unsent = await this.#listUnsentInspections();

    this.#isKillable = true;
    device.network.setConnected(!this.#shouldInject('offline', 0.1));
    for (const { id, status, userId } of unsent) {
      // A kill can undo Send, which the user then taps again. The call never settles in that case.
      if (status === 'ready' && userId === user?.id)
        void services.sync.sendInspection(id, SEND_DETAILS);
    }
    await advanceTime(this.#pickItem([0, 10_000, 60_000, 600_000]));
    this.#isKillable = false;

    await this.#pendingRestart?.();
    this.#pendingRestart = null;
  }

  async run() {
    await this.#startApp(createFakeDevice({ location: { access: 'denied' } }));
    this.api.interceptRequests((request) => this.#interceptRequest(request));
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
      await this.#runRound();
      if (this.inspections.length === INSPECTION_COUNT && this.#unsentIds.size === 0) return;
    }
  }
}

function buildPhotoBytes({ id }) {
  return Uint8Array.from([...GRAY_JPEG, ...Buffer.from(id)]);
}

test(
  `each of ${INSPECTION_COUNT} inspections arrives exactly once with all its media under random faults`,
  async () => {
    jest.useFakeTimers();
    const simulation = new Simulation();

    await simulation.run();

    const { api, app, inspections, faultCounts } = simulation;
    expect(Object.keys(faultCounts)).toHaveLength(Object.keys(INTERCEPTIONS).length + 5);
    expect(api.conclusions.size).toBe(INSPECTION_COUNT);
    expect(api.media.size).toBe(inspections.flatMap(listPhotos).length);
    for (const { body, headers } of listRequests(api, 'POST /inspections')) {
      expect(body).toEqual(api.conclusions.get(headers['idempotency-key']).conclusion);
    }
    for (const inspection of inspections) {
      const { serverRef } = api.conclusions.get(inspection.id).delivery;
      expect(await readInspection(app, inspection.id)).toMatchObject({ status: 'sent', serverRef });
      for (const photo of listPhotos(inspection)) {
        const { authorId, bytes } = api.media.get(photo.id);
        expect(authorId).toBe(inspection.userId);
        expect(Buffer.compare(bytes, buildPhotoBytes(photo))).toBe(0);
      }
    }
  },
  60_000 + INSPECTION_COUNT * 500,
);
