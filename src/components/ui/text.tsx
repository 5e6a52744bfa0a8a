import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

const textVariants = cva('text-foreground', {
  variants: {
    variant: {
      screenTitle: 'font-bold text-3xl tracking-tight',
      title: 'font-bold text-xl',
      section: 'font-bold text-lg',
      emphasis: 'font-semibold text-base',
      body: 'font-normal text-base',
      reading: 'font-normal text-lg leading-[1.6]',
      label: 'font-semibold text-sm',
      secondary: 'font-normal text-sm text-muted-foreground',
      caption: 'font-semibold text-xs',
    },
  },
  defaultVariants: { variant: 'body' },
});

type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

export function Text({ variant, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText className={mergeClassNames(textVariants({ variant }), className)} {...props} />
  );
}
