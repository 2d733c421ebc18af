import { Text } from '@/components/ui/Text';
import { formatNumber } from '@berthbook/domain/english-format';
import { createLink } from '@tanstack/react-router';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { twJoin } from 'tailwind-merge';

interface CountAnchorProps extends ComponentProps<'a'> {
  label: string;
  icon: LucideIcon;
  count: number;
  isFeatured?: boolean;
}

function CountAnchor({
  label,
  icon: Icon,
  count,
  isFeatured,
  ...anchorProps
}: CountAnchorProps): ReactElement {
  return (
    <a
      {...anchorProps}
      className={twJoin(
        'flex flex-col justify-between border p-5 hover:border-link',
        isFeatured ? 'navy-block border-navy max-lg:col-span-2' : 'bg-card',
      )}
    >
      <Text variant="label" className={twJoin(isFeatured && 'text-gold')}>
        {label}
      </Text>
      <div className="mt-1 flex items-center justify-between">
        <Text variant="figure">{formatNumber(count)}</Text>
        <Icon className="text-link" />
      </div>
    </a>
  );
}

export const CountTile = createLink(CountAnchor);
