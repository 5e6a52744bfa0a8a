import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { UnsavedChangesGuard } from '@/components/layout/unsaved-changes-guard';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { parseItemLines, splitLines } from '@/domain/checklist-forms';
import { toErrorKey } from '@/domain/validation';

type AddItemBarProps = {
  autoFocus: boolean;
  /** Whether leaving the screen with a draft asks first. */
  isDraftGuarded: boolean;
  /** Resolves to whether `texts` were saved. */
  onAdd: (texts: string[]) => Promise<boolean>;
  onBlur: () => void;
};

export function AddItemBar({
  autoFocus,
  isDraftGuarded,
  onAdd,
  onBlur,
}: AddItemBarProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<NativeTextInput>(null);
  const [draft, setDraft] = useState('');
  // State lags a render behind, and both taps of a double tap can arrive before that render.
  const draftRef = useRef('');
  const hasOverlongLine = parseItemLines(draft).overlongLines.length > 0;

  function updateDraft(text: string): void {
    draftRef.current = text;
    setDraft(text);
  }

  async function submitDraft(): Promise<void> {
    const { validLines, overlongLines } = parseItemLines(draftRef.current);
    // The field clears before the write, so that the next item can be typed during it.
    updateDraft(overlongLines.join('\n'));
    if (validLines.length > 0 && !(await onAdd(validLines))) {
      updateDraft([...validLines, draftRef.current].filter(Boolean).join('\n'));
    }
  }

  function handleChangeText(text: string): void {
    const hasNewLineBreak = splitLines(text).length > splitLines(draftRef.current).length;
    updateDraft(text);
    if (hasNewLineBreak) void submitDraft();
  }

  return (
    <>
      {hasOverlongLine && <FieldError errorKey={toErrorKey('checklists.errors.textTooLong')} />}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <TextInput
            // A single-line native input replaces the line breaks of pasted text with spaces.
            multiline
            ref={inputRef}
            autoFocus={autoFocus}
            label={t('checklists.item.addLabel')}
            placeholder={t('checklists.item.addLabel')}
            value={draft}
            isInvalid={hasOverlongLine}
            returnKeyType="next"
            submitBehavior="submit"
            className="max-h-32"
            onBlur={onBlur}
            onChangeText={handleChangeText}
            onSubmitEditing={() => void submitDraft()}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t('checklists.item.add')}
          color="primary-foreground"
          className="bg-primary"
          onPress={() => {
            inputRef.current?.focus();
            void submitDraft();
          }}
        />
      </View>
      <UnsavedChangesGuard isActive={isDraftGuarded && draft.trim() !== ''} />
    </>
  );
}
