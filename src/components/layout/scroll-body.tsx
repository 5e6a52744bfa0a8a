import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export const PAGE_PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

// Keeps the focused field and its error clear of the footer, which sits on the keyboard.
const FOCUSED_FIELD_CLEARANCE = 120;

/** The scrolling body of a screen, with the page padding and gap. */
export function ScrollBody({
  children,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_PADDING}
      {...props}
    >
      <View className="gap-3">{children}</View>
    </KeyboardAwareScrollView>
  );
}
