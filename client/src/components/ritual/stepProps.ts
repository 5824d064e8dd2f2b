import type { Morning } from '@morning/core/journal/schemas';
import type { UseFormReturn } from 'react-hook-form';
import type { DateLabel } from '@morning/core/dates';
import type { StillnessControls } from '@/features/ritual/stillnessControls';

export type StepProps = {
  date: DateLabel;
  form: UseFormReturn<Morning>;
  stillness: StillnessControls;
  /** Goes to the next step. */
  onNext: () => void;
};
