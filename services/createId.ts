import { v4 } from 'uuid';

/** Needs a global `crypto`, which the phone entry installs on Hermes. */
export function createId(): string {
  return v4();
}
