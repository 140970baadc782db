import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Database, Write } from '../database/connect';
import { getGarage } from '../garages/garages';
import type { ScannedGate } from '../gates/gateCode';
import type { GateAnswer, OpenCommand } from '../gates/GateController';
import { ApiError } from '../http/ApiError';
import { editStay } from './editStay';
import { isInFlight, NOTHING_IN_FLIGHT } from './inFlight';
import { getStay } from './stays';
import type { Stay, StayChange } from './tables';
import { announce } from './views';

export interface Command extends ScannedGate {
  id: string;
}

/** An `overheard` acknowledgement is one that no request on this server was waiting for. */
type Answer = GateAnswer | 'overheard';

/** Commit its record before sending it, so that any server can match an acknowledgement to it. */
export function newCommand(
  { gate, garage }: ScannedGate,
  sessionId: string | null,
  sentAt: Date,
): { command: Command; record: Write } {
  const id = randomUUID();
  return {
    command: { id, gate, garage },
    record: db =>
      db
        .insertInto('gateCommands')
        .values({ id, gateId: gate.id, sessionId, sentAt }),
  };
}

/** The only place that opens a gate. Only a request that someone is making right now may call it. */
export async function sendCommand(
  { gates, timeouts, metrics }: Context,
  { id, gate }: Command,
): Promise<GateAnswer> {
  const answer = await gates.open(
    { commandId: id, controllerId: gate.controllerId },
    AbortSignal.timeout(timeouts.gateMs),
  );
  metrics.gateAnswers.inc({ answer });
  return answer;
}

export function answerTo(
  commandId: string,
  answer: Exclude<Answer, 'silent'>,
): Write {
  return db =>
    db
      .updateTable('gateCommands')
      .set({ status: answer === 'failed' ? 'failed' : 'acked' })
      .where('id', '=', commandId);
}

/** Safe to repeat: with several servers, each one hears the same acknowledgement. */
export async function recordAnswer(
  context: Context,
  lastSeen: Stay,
  command: Command,
  answer: Answer,
): Promise<Stay> {
  const armLifted = answer === 'acked' || answer === 'overheard';
  const stay = await editStay(context.db, lastSeen, edit => {
    if (answer !== 'silent') {
      edit.include(answerTo(command.id, answer));
    }
    const before = edit.stay;
    const isAwaited = before.inFlightId === command.id;
    const inTime = answer === 'acked' || (isAwaited && isInFlight(before));
    return edit.change({
      ...(isAwaited && NOTHING_IN_FLIGHT),
      ...(armLifted && passage(before, command, inTime, context.clock.now())),
    });
  });
  if (armLifted) {
    context.sockets.send(stay.userId, 'gate:ack', {
      commandId: command.id,
      gateId: command.gate.id,
      sessionId: stay.id,
    });
  }
  announce(context, stay, command.garage);
  return stay;
}

/**
 * A late answer leaves us unsure where the car is, so it counts only where that helps the driver:
 * they may have got in, and they may not have got out.
 */
function passage(
  stay: Stay,
  { gate }: Command,
  inTime: boolean,
  now: Date,
): StayChange {
  if (gate.direction === 'entry' && stay.status === 'pending_entry') {
    return { status: 'active', startedAt: now, priceHeldAt: null };
  }
  if (gate.direction === 'exit' && inTime && stay.leftAt === null) {
    return { leftAt: now, exitGateId: gate.id };
  }
  return {};
}

export async function gateFault(
  db: Database,
  commandId: string | null,
): Promise<ApiError> {
  const command = await db
    .selectFrom('gateCommands')
    .select('status')
    .where('id', '=', commandId)
    .executeTakeFirst();
  return new ApiError(
    command?.status === 'failed' ? 'gate_failed' : 'gate_no_ack',
  );
}

export function listenForUnawaitedAcks(context: Context): void {
  context.gates.onUnawaitedAck(ack => {
    recordUnawaitedAck(context, ack).catch((err: unknown) =>
      context.log.error({ err }, 'could not record a gate’s answer'),
    );
  });
}

async function recordUnawaitedAck(
  context: Context,
  { commandId, controllerId }: OpenCommand,
): Promise<void> {
  const { db } = context;
  const sent = await db
    .selectFrom('gateCommands')
    .innerJoin('gates', 'gates.id', 'gateId')
    .selectAll('gates')
    .select('sessionId')
    .where('gateCommands.id', '=', commandId)
    .where('status', '=', 'sent')
    .where('controllerId', '=', controllerId)
    .executeTakeFirst();
  if (!sent) {
    return;
  }
  const { sessionId, ...gate } = sent;
  if (sessionId) {
    await recordAnswer(
      context,
      await getStay(db, sessionId),
      { id: commandId, gate, garage: await getGarage(db, gate.garageId) },
      'overheard',
    );
  } else {
    await answerTo(commandId, 'overheard')(db).execute();
  }
}
