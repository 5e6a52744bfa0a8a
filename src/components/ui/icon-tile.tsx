import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { type Tone, TONES } from './tones';

type IconTileProps = { icon: LucideIcon; tone?: Tone; isLarge?: boolean };

export function IconTile({ icon, tone = 'primary', isLarge = false }: IconTileProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center',
        isLarge ? 'size-16 rounded-2xl' : 'size-10 rounded-md',
        TONES[tone].containerClassName,
      )}
    >
      <Icon icon={icon} color={TONES[tone].iconColor} size={isLarge ? 32 : 20} />
    </View>
  );
}
