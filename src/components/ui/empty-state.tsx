import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tones';

type EmptyStateProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons of the next action. */
  children?: ReactNode;
};

/** An empty, failed or offline state: what happened and what to do next. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card className="items-center gap-4 px-6 py-7">
      <IconTile icon={icon} tone={tone} isLarge />
      <View className="gap-1 self-stretch">
        <Text role="heading" variant="title" className="text-center font-semibold">
          {title}
        </Text>
        <Text className="text-center text-muted-foreground">{message}</Text>
      </View>
      {children ? <View className="gap-2 self-stretch">{children}</View> : null}
    </Card>
  );
}
