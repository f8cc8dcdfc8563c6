import { useKeepAwake } from 'expo-keep-awake';

/** Holds the screen on while it is mounted. */
export default function KeepAwake(): null {
  // A browser may have refused the lock, and releasing one that is not held throws.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
