import { zodResolver } from '@hookform/resolvers/zod';
import { closeOutSchema } from '@morning/core/journal/schemas';
import type { CloseOut } from '@morning/core/journal/schemas';
import { useDraftForm } from '@/features/drafts/useDraftForm';
import type { DraftForm } from '@/features/drafts/useDraftForm';
import type { CloseOutValues, OpenedCloseOut } from './openCloseOut';

// The form may hold an unset energy, which a saved close-out may not.
const { energy } = closeOutSchema.shape;
const resolver = zodResolver(closeOutSchema.extend({ energy: energy.nullable().pipe(energy) }));

export function useCloseOut(
  { draft }: OpenedCloseOut,
  onEnergyMissing: () => void,
): DraftForm<CloseOutValues, CloseOut> {
  return useDraftForm(draft, resolver, (errors, form) =>
    errors.energy ? onEnergyMissing() : form.setFocus('line'),
  );
}
