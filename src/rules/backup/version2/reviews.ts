import type { Upgrades } from './upgrade';

export const reviewUpgrades: Upgrades = {};
