import { Refusal } from '@/lib/errors';

/** A file that cannot be imported. */
export class BadFile extends Refusal {
  readonly fault: string;

  constructor(fault: string) {
    super(`${fault} Choose another file.`);
    this.fault = fault;
  }
}
