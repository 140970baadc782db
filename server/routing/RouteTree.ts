import { setImmediate } from 'node:timers/promises';
import type { Position } from '@liftlane/core/api/fields';
import type { Actor } from '@valhallajs/valhallajs';
import type { EdgeIndex } from './EdgeIndex';
import { expandTowards, type Drive } from './expansion';
import { pointAt } from './shape';
import { leaving, type Start } from './snap';

const MAX_MINUTES = 30;

/** A row is a drive's metres, seconds and cost. Sixteen bits hold 65 km, or half an hour at 130 km/h. */
const ROW_LENGTH = 3;
const UNREACHED = 0xffff;

/** After this much work, a build lets waiting requests go first. */
const TURN_MS = 0.2;

/** Edges this alike in distance from the driver are the same road, as its two directions are. */
const SAME_ROAD_METERS = 0.01;

/** A driver this close to the door, even past it, is at it: a phone's position is no finer. */
export const AT_THE_DOOR_METERS = 15;

/** The best drive to one destination from every edge within half an hour of it. */
export class RouteTree {
  private constructor(
    private readonly index: EdgeIndex,
    private readonly rows: Uint16Array,
  ) {}

  static async build(
    actor: Actor,
    index: EdgeIndex,
    destination: Position,
  ): Promise<RouteTree> {
    const edges = await expandTowards(actor, destination, MAX_MINUTES);
    let rows: Uint16Array = new Uint16Array();
    let used = 0;
    let turnStart = performance.now();
    for (const edge of edges) {
      if (edge.meters < UNREACHED) {
        const offset = index.add(edge) * ROW_LENGTH;
        used = Math.max(used, offset + ROW_LENGTH);
        if (used > rows.length) {
          rows = grow(rows, used * 2);
        }
        rows[offset] = edge.meters;
        rows[offset + 1] = edge.seconds;
        rows[offset + 2] = Math.min(edge.cost, UNREACHED);
      }
      if (performance.now() - turnStart > TURN_MS) {
        await setImmediate();
        turnStart = performance.now();
      }
    }
    index.flush();
    return new RouteTree(index, rows.slice(0, used));
  }

  /** The best drive from the nearest road that leads to the destination at all. */
  driveFrom(starts: Start[]): Drive | undefined {
    let best: Drive | undefined;
    let maxMetersOff = Infinity;
    for (const start of starts) {
      if (start.metersOff > maxMetersOff) {
        break;
      }
      let drive = this.read(start.edge.row, start.metersBehind);
      if (drive && drive.meters < -AT_THE_DOOR_METERS) {
        drive = this.roundTheBlock(start);
      }
      if (drive && (!best || drive.cost < best.cost)) {
        best = drive;
        maxMetersOff = start.metersOff + SAME_ROAD_METERS;
      }
    }
    return best;
  }

  /** A driver who has passed the destination carries on to the next junction. */
  private roundTheBlock({ edge, metersAhead }: Start): Drive | undefined {
    return leaving(this.index, pointAt(edge.shape, -1))
      .flatMap(next => this.read(next.edge.row, -metersAhead) ?? [])
      .sort((a, b) => a.cost - b.cost)[0];
  }

  /** The drive from an edge's beginning, less the part already driven, taken at the drive's average pace. */
  private read(row: number, metersDriven: number): Drive | undefined {
    const offset = row * ROW_LENGTH;
    const meters = this.rows[offset] ?? UNREACHED;
    if (meters === UNREACHED) {
      return undefined;
    }
    const seconds = Number(this.rows[offset + 1]);
    const cost = Number(this.rows[offset + 2]);
    const secondsDriven = (metersDriven * seconds) / Math.max(1, meters);
    return {
      meters: meters - metersDriven,
      seconds: seconds - secondsDriven,
      cost: cost - secondsDriven,
    };
  }
}

function grow(rows: Uint16Array, length: number): Uint16Array {
  const grown = new Uint16Array(length).fill(UNREACHED);
  grown.set(rows);
  return grown;
}
