import type { Upgrades } from './upgrade';

export const journalUpgrades: Upgrades = {};
