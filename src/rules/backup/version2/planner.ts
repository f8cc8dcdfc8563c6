import type { Upgrades } from './upgrade';

export const plannerUpgrades: Upgrades = {};
