import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  View,
} from 'react-native';

import { useThemeColor } from '@/hooks/use-theme-color';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';

export type TextInputProps = NativeTextInputProps & {
  ref?: Ref<NativeTextInput>;
  /** The accessible name. */
  label: string;
  icon?: LucideIcon;
  /** An `IconButton` inside the right edge. */
  trailing?: ReactNode;
  isInvalid?: boolean;
};

export function TextInput({
  label,
  icon,
  trailing,
  isInvalid = false,
  className,
  ...props
}: TextInputProps): ReactElement {
  const placeholderColor = useThemeColor('muted-foreground');
  const cursorColor = useThemeColor('primary');

  return (
    <View className="justify-center">
      <NativeTextInput
        aria-label={label}
        placeholderTextColor={placeholderColor}
        cursorColor={cursorColor}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // A line height misaligns single-line input on iOS, so the size utility sets none.
        className={mergeClassNames(
          'min-h-12 rounded-md border border-input bg-card px-3 py-3 font-normal text-[1rem] text-foreground outline-primary focus:border-primary',
          icon && 'pl-10',
          Boolean(trailing) && 'pr-12',
          isInvalid && 'border-2 border-destructive outline-destructive focus:border-destructive',
          className,
        )}
        {...props}
      />
      {icon && (
        <View className="pointer-events-none absolute left-3">
          <Icon icon={icon} color="muted-foreground" />
        </View>
      )}
      {trailing ? <View className="absolute right-0">{trailing}</View> : null}
    </View>
  );
}
