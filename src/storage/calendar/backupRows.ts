export { countWaitingChanges } from './waitingChanges';
