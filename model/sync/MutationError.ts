import { UserFacingError } from '../common/UserFacingError';
import type { RejectionCode } from './protocol';

/** The reason why one mutation cannot be applied. */
export class MutationError extends UserFacingError {
  readonly code: RejectionCode;
  /** The invalid field, when the error concerns one. */
  readonly fieldName: string | undefined;

  constructor(code: RejectionCode, message: string, fieldName?: string) {
    super(message);
    this.code = code;
    this.fieldName = fieldName;
  }
}
