import type { ReactNode } from 'react';

export default function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
