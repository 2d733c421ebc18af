import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { CardRow } from './CardRow';
import { Text } from './Text';

export function LinkRow({
  label,
  detail,
  href,
}: {
  label: string;
  detail?: string;
  href: Href;
}): ReactElement {
  return (
    <CardRow href={href}>
      <Text variant="strong">{label}</Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </CardRow>
  );
}
