export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function findRecord<Item>(records: Map<string, Item>, id: string): Item {
  const record = records.get(id);
  if (!record) {
    throw new ApiError(404, 'HE_02', `${id} does not exist in our records`);
  }
  return record;
}

export function refuseDuplicate(
  records: Map<string, unknown>,
  id: string,
): void {
  if (records.has(id)) {
    throw new ApiError(400, 'HE_01', `${id} already exists in our records`);
  }
}
