import { Actor, type ValhallaConfig } from '@valhallajs/valhallajs';
import { prepareTiles, type RoadDataOptions } from './tiles';

/** A place farther than this from every road is outside the road data. */
export const MAX_OFF_ROAD_METERS = 400;

/** This close to a junction, a driver may leave by any of its roads. */
export const JUNCTION_METERS = 5;

/** Part of every request. Drawbridges are mapped with gates, which Valhalla would otherwise avoid. */
export const COSTING = {
  costing: 'auto',
  costing_options: { auto: { gate_penalty: 0, gate_cost: 0 } },
} as const;

/** Each of Node's four pool threads keeps its own, of up to a gigabyte by default. */
const TILE_CACHE_BYTES = 64_000_000;

/** Valhalla's generator of settings needs Python. It refuses to start without these, used or not. */
const SERVICE_CONFIG: ValhallaConfig = {
  logging: { type: '' },
  loki: {
    actions: ['expansion', 'sources_to_targets'],
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35_000,
      node_snap_tolerance: JUNCTION_METERS,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    source_to_target_algorithm: 'timedistancematrix',
    clear_reserved_memory: true,
  },
  meili: { default: { breakage_distance: 2000 } },
  service_limits: {
    auto: {
      max_distance: 5_000_000,
      max_locations: 20,
      max_matrix_distance: 400_000,
      max_matrix_location_pairs: 2500,
    },
    isochrone: {
      max_contours: 4,
      max_time_contour: 120,
      max_distance: 25_000,
      max_locations: 1,
      max_distance_contour: 200,
    },
    skadi: { max_shape: 750_000, min_resample: 10 },
    trace: {
      max_distance: 200_000,
      max_gps_accuracy: 100,
      max_search_radius: 100,
      max_shape: 16_000,
      max_alternates: 3,
      max_alternates_shape: 100,
    },
    max_exclude_locations: 50,
    max_exclude_polygons_length: 10_000,
    max_reachability: 100,
    max_radius: 200,
    max_alternates: 2,
  },
};

/**
 * Valhalla never frees an actor's state, and finds it by the actor's address. If one were
 * collected, the next at that address would answer from the wrong roads.
 */
const actorsByTileDir = new Map<string, Actor>();

export async function openValhalla(options: RoadDataOptions): Promise<Actor> {
  const tileDir = await prepareTiles(options);
  const actor =
    actorsByTileDir.get(tileDir) ??
    new Actor({
      ...SERVICE_CONFIG,
      mjolnir: { tile_dir: tileDir, max_cache_size: TILE_CACHE_BYTES },
    });
  actorsByTileDir.set(tileDir, actor);
  return actor;
}
