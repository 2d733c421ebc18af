import { createContext, use } from 'react';
import type { SessionScope } from './session-scope';

export const SessionScopeContext = createContext<SessionScope | null>(null);

export function useSessionScope(): SessionScope {
  const scope = use(SessionScopeContext);
  if (!scope) throw new Error('useSessionScope was called outside SessionScopeContext.');
  return scope;
}
