const knownCarTypes = ['gondola', 'covered', 'tank', 'flat', 'hopper'] as const;

export type KnownCarType = (typeof knownCarTypes)[number];

/** Returns whether the app has a translation and a drawing for `type`. */
export function isKnownCarType(type: string): type is KnownCarType {
  return knownCarTypes.some((knownType) => knownType === type);
}
