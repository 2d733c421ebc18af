import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Article({
  sections,
}: {
  sections: Record<string, { heading: string; text: string }>;
}): ReactElement {
  return (
    <Card className="gap-5">
      {Object.entries(sections).map(([name, { heading, text }]) => (
        <View key={name} className="gap-1">
          <Text variant="heading" headingLevel={2}>
            {heading}
          </Text>
          <Text selectable className="text-muted">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
