/** A finger that drags never taps, so a phone needs nothing. */
export function keepDragsFromClicking(): void {}
