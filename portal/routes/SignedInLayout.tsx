import { SideBar } from '@/components/navigation/SideBar';
import { Outlet } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export default function SignedInLayout(): ReactElement {
  return (
    <div className="flex h-dvh max-md:flex-col">
      <SideBar />
      <main className="min-h-0 min-w-0 flex-1">
        <Outlet />
      </main>
    </div>
  );
}
