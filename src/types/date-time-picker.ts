export type DateTimePickerProps = {
  isOpen: boolean;
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  /** `value` keeps the time of `initialValue` in `date` mode, and its date in `time` mode. */
  onConfirm: (value: Date) => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
  /** Called whenever the picker closes, also after `onConfirm` and `onClear`. */
  onClose: () => void;
};
