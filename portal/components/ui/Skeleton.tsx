import type { ReactElement } from 'react';

const ROW_COUNT = 4;

export function Skeleton(): ReactElement {
  return (
    <div role="progressbar" aria-label="Loading" className="divide-y border bg-card">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <div key={index} className="flex gap-6 p-5 motion-safe:animate-pulse">
          <div className="h-4 flex-[2] bg-inset" />
          <div className="h-4 flex-1 bg-inset" />
          <div className="h-4 flex-1 bg-inset" />
        </div>
      ))}
    </div>
  );
}
