import type { Position } from '@liftlane/core/api/fields';
import Flatbush from 'flatbush';
import type { ExpandedEdge } from './expansion';
import { boxAround, boxOf, type Shape } from './shape';

/** A stretch of road between two junctions, in one direction. */
export interface Edge {
  /** Its row in every route tree. */
  row: number;
  shape: Shape;
}

/** Few enough to index without holding up requests. */
const BATCH_SIZE = 1000;

/** Every edge that a route tree has reached. The trees share it, so a shape is held once. */
export class EdgeIndex {
  private readonly rowsById = new Map<number, number>();
  /** A Flatbush cannot grow, so each batch of new edges gets its own. */
  private readonly batches: { edges: Edge[]; boxes: Flatbush }[] = [];
  private unindexed: Edge[] = [];

  get size(): number {
    return this.rowsById.size;
  }

  /** Returns the edge's row. `near` finds a new edge after the next `flush`. */
  add(edge: ExpandedEdge): number {
    let row = this.rowsById.get(edge.id);
    if (row === undefined) {
      row = this.size;
      this.rowsById.set(edge.id, row);
      this.unindexed.push({ row, shape: edge.readShape() });
    }
    if (this.unindexed.length === BATCH_SIZE) {
      this.flush();
    }
    return row;
  }

  flush(): void {
    if (this.unindexed.length === 0) {
      return;
    }
    const boxes = new Flatbush(this.unindexed.length);
    for (const { shape } of this.unindexed) {
      boxes.add(...boxOf(shape));
    }
    boxes.finish();
    this.batches.push({ edges: this.unindexed, boxes });
    this.unindexed = [];
  }

  /** Every edge within the distance, and some a little farther. */
  near(position: Position, meters: number): Edge[] {
    const box = boxAround(position, meters);
    return this.batches.flatMap(({ edges, boxes }) =>
      boxes.search(...box).map(found => edges[found] as Edge),
    );
  }
}
