import { createRequiredContext } from '../../utils/createRequiredContext';
import type { AccountScope } from './types';

export const [ScopeContext, useScope] =
  createRequiredContext<AccountScope>('ScopeContext');
