import { Avatar as RadixAvatar } from 'radix-ui';
import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

interface AvatarProps {
  fullName: string;
  photoUrl?: string | null;
  className?: string;
}

function getInitials(fullName: string): string {
  const [firstInitial = '', ...otherInitials] = fullName.split(/\s+/).map(([initial]) => initial);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ fullName, photoUrl, className }: AvatarProps): ReactElement {
  return (
    <RadixAvatar.Root
      aria-hidden
      className={twMerge(
        'flex size-9 shrink-0 items-center justify-center overflow-hidden rounded-full bg-link/15 text-xs font-bold text-link',
        className,
      )}
    >
      {photoUrl && (
        <RadixAvatar.Image src={`${photoUrl}/thumbnail`} alt="" className="size-full object-cover" />
      )}
      <RadixAvatar.Fallback>{getInitials(fullName)}</RadixAvatar.Fallback>
    </RadixAvatar.Root>
  );
}
