import type { Upgrades } from './upgrade';

export const calendarUpgrades: Upgrades = {};
