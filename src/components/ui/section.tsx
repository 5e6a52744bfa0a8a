import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="section" className="pt-1 pb-2">
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeading title={title} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
