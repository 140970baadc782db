import { afterAll, afterEach, beforeAll } from 'vitest';
import {
  type Deployment,
  startDeployment,
} from '../../dev/simulation/deployment';
import { actorsAt, GARAGE, httpClient } from '../support/client';

const MAX_RELAYS = 40;

/** Gives a test file a database, a broker, a provider and a mail server, but no server yet. */
export function useDeployment() {
  const deployment = {} as Deployment;
  beforeAll(async () => {
    Object.assign(deployment, await startDeployment(MAX_RELAYS));
  });
  afterEach(() => {
    deployment.hyperswitch.pickFault = undefined;
  });
  afterAll(() => deployment.close());

  /** A garage with a relay on its entry and on its exit. */
  async function newGarage(server) {
    const actors = actorsAt(server.url);
    const operator = await actors.newUser();
    await deployment.makeOperator(operator.email);
    const garage = {
      ...(await operator.post('/admin/garages', GARAGE)),
      operator,
    };
    for (const direction of ['entry', 'exit']) {
      const relay = await deployment.addRelay();
      const { controllerId } = relay;
      const gate = await actors.newGate(garage, direction, { controllerId });
      garage[direction] = { ...gate, relay };
    }
    return garage;
  }

  async function arriving(server) {
    const [garage, driver] = await Promise.all([
      newGarage(server),
      actorsAt(server.url).newDriver(),
    ]);
    return { garage, driver };
  }

  /** A driver who has just parked, which costs 500 plus 50 of tax. */
  async function parked(server) {
    const { garage, driver } = await arriving(server);
    return { garage, driver, ...(await driver.enter(garage)) };
  }

  return Object.assign(deployment, {
    newGarage,
    arriving,
    parked,
    chargesFor: session =>
      deployment.hyperswitch.ledger.charges
        .filter(charge => charge.sessionId === session.id)
        .map(charge => charge.amountCents),
    mailTo: user =>
      deployment.inbox.messages
        .filter(message => message.to.includes(user.email))
        .map(message => message.source),
  });
}

/** The same user, calling another server. */
export function through(server, user) {
  return httpClient(server.url, user.accessToken);
}

/** Resolves once the arm has lifted. Its acknowledgement waits for `relay.resume()`. */
export function holdAcknowledgement(relay) {
  return new Promise(resolve => {
    relay.onOpen = () => resolve(relay.stall());
  });
}
