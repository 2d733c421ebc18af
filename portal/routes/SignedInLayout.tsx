import { SideBar } from '@/components/navigation/SideBar';
import { useLiveInbox } from '@/hooks/inbox/useLiveInbox';
import { Outlet } from '@tanstack/react-router';
import type { ReactElement } from 'react';

export default function SignedInLayout(): ReactElement {
  useLiveInbox();
  return (
    <div className="flex h-dvh max-md:flex-col">
      <SideBar />
      <main className="min-h-0 min-w-0 flex-1">
        <Outlet />
      </main>
    </div>
  );
}
